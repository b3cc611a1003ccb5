import type { WolTarget } from '../../db/schema/wol-targets';
import { getIpFamily, parseIp } from '../../net/address';
import { findIpv4Address, findLanLink } from '../../net/links';
import { parseMac } from '../../net/mac';
import {
  acceptValue,
  normalizeTypedText,
  parsePort,
  rejectValue,
  type Parsed,
} from '../../net/parsed';
import { getBroadcastIp } from '../../net/subnet';
import type { NetworkState } from '../../ports/network';
import type { FieldErrors, FormEnvironment, FormValues, ParsedInput } from '../../runs/tool';
import { sanitizeLine } from '../../text/strings';
import { findOutgoingLink, LIMITED_BROADCAST_IP } from './destination';

/** The discard port, which wake packets use by convention. */
export const DEFAULT_PORT = 9;
export const MAX_NAME_LENGTH = 64;

export type WolParams = Omit<WolTarget, 'id'>;

export function getDefaultBroadcastIp(network: NetworkState): string {
  const address = findIpv4Address(findLanLink(network));
  return (address && getBroadcastIp(address)) ?? LIMITED_BROADCAST_IP;
}

export function convertToValues({ mac, name, broadcastIp, port, deviceIp }: WolParams): FormValues {
  return { target: mac, name, broadcastIp, port: String(port), deviceIp: deviceIp ?? '' };
}

export function getDefaultValues({ network }: Pick<FormEnvironment, 'network'>): FormValues {
  const broadcastIp = getDefaultBroadcastIp(network);
  return convertToValues({ mac: '', name: '', broadcastIp, port: DEFAULT_PORT, deviceIp: null });
}

function parseOptional<Value>(
  typedText: string | undefined,
  parse: (text: string) => Parsed<Value>,
  defaultValue: Value,
): Parsed<Value> {
  const text = normalizeTypedText(typedText);
  return text === '' ? acceptValue(defaultValue) : parse(text);
}

function parseBroadcastIp(text: string): Parsed<string> {
  return getIpFamily(text) === 4
    ? parseIp(text)
    : rejectValue('Enter an IPv4 address, like 192.168.1.255.');
}

/** Validates a target for saving. Its MAC may be empty, since a LAN scan often cannot learn it. */
export function parseTargetFields(
  values: FormValues,
  network: NetworkState,
): { params: WolParams | null; errors: FieldErrors } {
  const mac = parseOptional(values.target, parseMac, '');
  const broadcastIp = parseOptional(
    values.broadcastIp,
    parseBroadcastIp,
    getDefaultBroadcastIp(network),
  );
  const port = parseOptional(values.port, parsePort, DEFAULT_PORT);
  const deviceIp = parseOptional<string | null>(values.deviceIp, parseIp, null);
  const errors = {
    target: mac.message,
    broadcastIp: broadcastIp.message,
    port: port.message,
    deviceIp: deviceIp.message,
  };
  if (!mac.ok || !broadcastIp.ok || !port.ok || !deviceIp.ok) return { params: null, errors };
  const params = {
    mac: mac.value,
    name: sanitizeLine(values.name ?? '', MAX_NAME_LENGTH),
    broadcastIp: broadcastIp.value,
    port: port.value,
    deviceIp: deviceIp.value,
  };
  return { params, errors };
}

export function parseInput(
  values: FormValues,
  { network }: FormEnvironment,
): ParsedInput<WolParams> {
  const { params, errors } = parseTargetFields(values, network);
  if (normalizeTypedText(values.target) === '') {
    const target =
      'Enter the MAC address. It is in the device’s network settings, and in your router’s device list.';
    return { ok: false, errors: { ...errors, target } };
  }
  if (params === null) return { ok: false, errors };
  return {
    ok: true,
    params,
    target: params.mac,
    values: convertToValues(params),
    notes: {
      target:
        values.target?.trim().toUpperCase() === params.mac ? undefined : `Will use ${params.mac}`,
      broadcastIp: findOutgoingLink(params.broadcastIp, network)
        ? undefined
        : `Not on this network, which uses ${getDefaultBroadcastIp(network)}`,
    },
  };
}
