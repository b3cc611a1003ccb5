import { fetchBackendJson } from '../../net/backend/client';
import { convertBackendError } from '../../runs/backend-failure';
import { RunFailure } from '../../runs/run-failure';
import type { RunContext } from '../../runs/tool';
import { formatCount } from '../../text/numbers';
import { countDaysLeft, formatLocalDay } from '../../text/time';
import {
  WHOIS_LOOKUP_TIMEOUT_MS,
  WHOIS_PATH,
  whoisResponseSchema,
  type WhoisFailure,
  type WhoisRecord,
} from '../../wire/whois';
import type { WhoisParams } from './input';
import type { WhoisResult } from './result';

/** The backend's own limit, plus time to reach it over a slow link. */
const REQUEST_TIMEOUT_MS = WHOIS_LOOKUP_TIMEOUT_MS + 8000;
/** The largest answer that the wire schema allows, at three bytes a character, rounded up. */
const MAX_RESPONSE_BYTES = 384 * 1024;

function createRunFailure({ outcome, retryAfterSeconds }: WhoisFailure, query: string): RunFailure {
  switch (outcome) {
    case 'rate-limited': {
      const delay = retryAfterSeconds
        ? formatCount(Math.ceil(retryAfterSeconds / 60), 'minute')
        : 'a few minutes';
      return new RunFailure(
        'Rate limited by the registry',
        `It has had too many lookups and is refusing more for now. Try again in ${delay}.`,
      );
    }
    case 'unreachable':
      return new RunFailure(
        'Registry unreachable',
        'The registry that holds this record gave no usable answer. Try again later, or search on its own website.',
      );
    case 'no-registry':
      return new RunFailure(
        'No registry publishes this record',
        'Check the spelling. A few country registries can be searched only on their own website.',
      );
    case 'public-suffix':
      return new RunFailure(
        'This is a domain ending, not a domain',
        `Put a name in front of it, like example.${query}.`,
      );
  }
}

function countDaysUntilExpiry(record: WhoisRecord, nowMs: number): number | null {
  if (record.kind !== 'domain' || record.expiresOn === null) return null;
  return countDaysLeft(record.expiresOn, Date.parse(formatLocalDay(nowMs)));
}

export async function runWhois(
  { query }: WhoisParams,
  context: RunContext<WhoisResult>,
): Promise<void> {
  const request = {
    path: WHOIS_PATH,
    json: { query },
    timeoutMs: REQUEST_TIMEOUT_MS,
    maxBodyBytes: MAX_RESPONSE_BYTES,
  };
  const response = await fetchBackendJson(context, request, whoisResponseSchema).catch(
    (error: unknown) => {
      throw convertBackendError(error, 'Lookup service');
    },
  );
  if (response.outcome === 'registered') {
    context.emit({
      answer: response,
      daysLeft: countDaysUntilExpiry(response.record, context.now()),
    });
  } else if (response.outcome === 'not-registered') {
    context.emit({ answer: response, daysLeft: null });
  } else {
    throw createRunFailure(response, query);
  }
}
