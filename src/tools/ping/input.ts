import { describeHostUse } from '../../net/host';
import { parseFamilyChoice } from '../../net/icmp/family-choice';
import {
  acceptValue,
  normalizeTypedText,
  parseInteger,
  rejectValue,
  type Parsed,
} from '../../net/parsed';
import { parseUnicastHost } from '../../net/unicast-host';
import type { IpFamily } from '../../ports/network';
import type { FormEnvironment, FormValues, ParsedInput } from '../../runs/tool';

/** The screen redraws ten times a second, so a shorter interval would show nothing more. */
const MIN_INTERVAL_SECONDS = 0.1;
const MAX_INTERVAL_SECONDS = 60;
const MAX_PING_COUNT = 1_000_000;

export interface PingParams {
  host: string;
  family: IpFamily | null;
  intervalMs: number;
  /** Null runs until stopped. */
  count: number | null;
}

/** Accepts a decimal comma, which is all that some regions' keypads have. Returns milliseconds. */
function parseIntervalSeconds(text: string | undefined): Parsed<number> {
  const decimalText = normalizeTypedText(text).replace(',', '.');
  const seconds = /^\d*\.?\d*$/.test(decimalText) ? Number(decimalText) : NaN;
  if (seconds >= MIN_INTERVAL_SECONDS && seconds <= MAX_INTERVAL_SECONDS) {
    return acceptValue(Math.round(seconds * 1000));
  }
  return rejectValue(
    `The interval must be from ${MIN_INTERVAL_SECONDS} to ${MAX_INTERVAL_SECONDS} seconds.`,
  );
}

/** The form sets `intervalSeconds`. The `probe` command sets `intervalMs`, which takes precedence. */
function parseInterval({ intervalMs, intervalSeconds }: FormValues): Parsed<number> {
  if (intervalMs === undefined) return parseIntervalSeconds(intervalSeconds);
  return parseInteger(intervalMs, {
    min: 1,
    max: MAX_INTERVAL_SECONDS * 1000,
    subject: 'The interval in milliseconds',
  });
}

function parseCount(text: string | undefined): Parsed<number | null> {
  if (normalizeTypedText(text) === '') return acceptValue(null);
  return parseInteger(text, { min: 1, max: MAX_PING_COUNT, subject: 'The count' });
}

export function parsePingInput(
  values: FormValues,
  { network }: Pick<FormEnvironment, 'network'>,
): ParsedInput<PingParams> {
  const target = parseUnicastHost(values.target, network);
  const family = parseFamilyChoice(values.family, target);
  const intervalMs = parseInterval(values);
  const count = parseCount(values.count);
  if (!target.ok || !family.ok || !intervalMs.ok || !count.ok) {
    return {
      ok: false,
      errors: {
        target: target.message,
        family: family.message,
        intervalSeconds: intervalMs.message,
        count: count.message,
      },
    };
  }

  const { host } = target.value;
  return {
    ok: true,
    params: { host, family: family.value, intervalMs: intervalMs.value, count: count.value },
    target: host,
    hosts: [host],
    values: {
      target: host,
      family: String(family.value ?? 'auto'),
      intervalSeconds: String(intervalMs.value / 1000),
      count: String(count.value ?? ''),
    },
    notes: { target: describeHostUse(values.target, host) },
  };
}
