import { memo, type ReactElement } from 'react';
import { formatAge, formatDate } from '../../../text/time';
import { Badge, LatencyBadge } from '../../../ui/badge';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import {
  CHANGE_LABELS,
  describeProduct,
  getDeviceTitle,
  listServiceLabels,
  NOT_ANSWERING_LABEL,
  ROLE_LABELS,
} from '../labels';
import type { AbsentDevice, LanDevice } from '../result';
import { KIND_ICONS } from './kind-icons';

/** The device view lists them all. */
const MAX_ROW_SERVICES = 3;

function describeDetails(device: LanDevice): string {
  const serviceLabels = listServiceLabels(device);
  const hiddenCount = serviceLabels.length - MAX_ROW_SERVICES;
  const services =
    serviceLabels.slice(0, MAX_ROW_SERVICES).join(', ') +
    (hiddenCount > 0 ? ` and ${hiddenCount} more` : '');
  const parts = [
    device.isAnswering ? null : NOT_ANSWERING_LABEL,
    device.hostname,
    describeProduct(device),
    services,
  ];
  return parts.filter((part) => part && part !== getDeviceTitle(device)).join(' · ');
}

interface DeviceRowProps {
  device: LanDevice;
  isSelected: boolean;
  onSelect: (ip: string) => void;
}

export const DeviceRow = memo(function DeviceRow({
  device,
  isSelected,
  onSelect,
}: DeviceRowProps): ReactElement {
  const { ip, kind, role, change, rttMs } = device;
  const title = getDeviceTitle(device);
  const details = describeDetails(device);
  const marks = [role && ROLE_LABELS[role], change && CHANGE_LABELS[change]].flatMap((mark) =>
    mark && mark !== title ? mark : [],
  );
  return (
    <ListRow
      title={title}
      icon={KIND_ICONS[kind]}
      iconTone={kind === 'unknown' ? 'neutral' : 'accent'}
      isSelected={isSelected}
      onPress={() => onSelect(ip)}
    >
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="mono" color="muted">
          {ip}
        </Text>
        <Row gap="xs" isWrapping>
          {marks.map((mark) => (
            <Badge key={mark} tone="accent" label={mark} />
          ))}
          {rttMs !== null && role !== 'self' && <LatencyBadge rttMs={rttMs} />}
        </Row>
      </Row>
      {details !== '' && (
        <Text variant="caption" color="muted">
          {details}
        </Text>
      )}
    </ListRow>
  );
});

export function AbsentDeviceRow({
  device,
  nowMs,
}: {
  device: AbsentDevice;
  nowMs: number;
}): ReactElement {
  return (
    <ListRow
      title={getDeviceTitle(device)}
      icon={KIND_ICONS[device.kind]}
      iconTone="neutral"
      trailing={device.isNewlyGone && <Badge label="Gone" />}
    >
      <Text variant="mono" color="muted">
        {device.ip}
      </Text>
      <Text variant="caption" color="muted">
        {`Last seen ${formatAge(device.lastSeenAt, nowMs)}, first seen ${formatDate(device.firstSeenAt)}`}
      </Text>
    </ListRow>
  );
}
