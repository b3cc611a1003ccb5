import type { RunStatus } from '../../runs/run-status';
import type { Summary, Table } from '../../runs/tool';
import { formatCount, formatInteger, formatMs } from '../../text/numbers';
import { formatFields } from '../../text/strings';
import { formatDateTime } from '../../text/time';
import {
  CHANGE_LABELS,
  describeProduct,
  describeProxy,
  getDeviceTitle,
  KIND_LABELS,
  listServiceLabels,
  NOT_ANSWERING_LABEL,
  ROLE_LABELS,
} from './labels';
import type { AbsentDevice, LanDevice, LanResult } from './result';

export function listGoneDevices({ absentDevices }: LanResult): AbsentDevice[] {
  return absentDevices.filter(({ isNewlyGone }) => isNewlyGone);
}

export function summarizeLanResult(result: LanResult, status: RunStatus): Summary {
  const { devices } = result;
  const count = devices.length === 0 ? 'No devices' : formatCount(devices.length, 'device');
  if (status === 'running') return { text: `${count} found so far`, tone: 'neutral' };
  if (status !== 'success')
    return { text: `${count} found before the scan ended`, tone: 'neutral' };
  if (result.proxiedAddressCount > 0) {
    return { text: `${count} confirmed, and others may be hidden`, tone: 'warning' };
  }
  const changeCounts = {
    new: devices.filter(({ change }) => change === 'new').length,
    gone: listGoneDevices(result).length,
  };
  const changes = Object.entries(changeCounts)
    .filter(([, changeCount]) => changeCount > 0)
    .map(([label, changeCount]) => `${formatInteger(changeCount)} ${label}`);
  if (changes.length > 0) return { text: [count, ...changes].join(', '), tone: 'neutral' };
  return { text: `${count} found`, tone: devices.length > 0 ? 'good' : 'neutral' };
}

function formatDevice(device: LanDevice): string {
  const { ip, role, rttMs, mac, vendor, change, previousIp } = device;
  const fields = formatFields([
    ['Kind', role === 'self' || device.kind === 'unknown' ? null : KIND_LABELS[device.kind]],
    ['Host name', device.hostname],
    ['Model', describeProduct(device)],
    ['MAC', vendor === null ? mac : `${mac} (${vendor})`],
    ['Services', listServiceLabels(device).join(', ')],
    ['Response time', rttMs === null ? null : formatMs(rttMs)],
    ['Status', device.isAnswering ? null : NOT_ANSWERING_LABEL],
    ['Change', change && CHANGE_LABELS[change]],
    ['Previous address', previousIp],
  ]);
  return `${ip}  ${getDeviceTitle(device)}\n${fields}`.trim();
}

function formatGoneDevice(device: AbsentDevice): string {
  return `Gone: ${getDeviceTitle(device)} (${device.ip}), last seen ${formatDateTime(device.lastSeenAt)}`;
}

export function formatLanText(result: LanResult): string {
  const paragraphs = [
    describeProxy(result),
    ...result.devices.map(formatDevice),
    listGoneDevices(result).map(formatGoneDevice).join('\n'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

function formatTimestamp(timeMs: number | null): string | null {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

const TABLE_COLUMNS = [
  'IP address',
  'Name',
  'Host name',
  'Kind',
  'Role',
  'Manufacturer',
  'Model',
  'MAC address',
  'MAC vendor',
  'Services',
  'Response time (ms)',
  'Status',
  'Change',
  'First seen',
  'Last seen',
] as const;

type TableRecord = Partial<Record<(typeof TABLE_COLUMNS)[number], string | number | null>>;

function createSharedRecord(device: LanDevice | AbsentDevice): TableRecord {
  return {
    'IP address': device.ip,
    Name: device.customName ?? device.name,
    Kind: KIND_LABELS[device.kind],
    'First seen': formatTimestamp(device.firstSeenAt),
  };
}

export function createLanTable(result: LanResult): Table {
  const records: TableRecord[] = [
    ...result.devices.map((device) => ({
      ...createSharedRecord(device),
      'Host name': device.hostname,
      Role: device.role && ROLE_LABELS[device.role],
      Manufacturer: device.manufacturer,
      Model: device.model,
      'MAC address': device.mac,
      'MAC vendor': device.vendor,
      Services: device.services.join(' '),
      'Response time (ms)': device.rttMs === null ? null : Number(device.rttMs.toFixed(3)),
      Status: device.isAnswering ? 'Answering' : NOT_ANSWERING_LABEL,
      Change: device.change && CHANGE_LABELS[device.change],
      'Last seen': formatTimestamp(result.scannedAt),
    })),
    ...listGoneDevices(result).map((device) => ({
      ...createSharedRecord(device),
      Status: 'Not found',
      Change: 'Gone',
      'Last seen': formatTimestamp(device.lastSeenAt),
    })),
  ];
  return {
    columns: [...TABLE_COLUMNS],
    rows: records.map((record) => TABLE_COLUMNS.map((column) => record[column] ?? null)),
  };
}
