import type { ReactElement } from 'react';
import { formatInteger } from '../../../text/numbers';
import { formatDateTime } from '../../../text/time';
import { Badge } from '../../../ui/badge';
import { RowCard, Section } from '../../../ui/card';
import { Disclosure } from '../../../ui/disclosure';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { CHANGE_LABELS, getDeviceTitle } from '../labels';
import { listGoneDevices } from '../report';
import type { LanResult } from '../result';
import { AbsentDeviceRow } from './device-row';
import { KIND_ICONS } from './kind-icons';

const MAX_UNFOLDED_ROWS = 5;
/** These rows are not virtualized. The device list marks every change in any case. */
const MAX_CHANGED_DEVICE_ROWS = 100;

interface ChangesSectionProps {
  result: LanResult;
  nowMs: number;
  onSelect: (ip: string) => void;
}

export function ChangesSection({
  result,
  nowMs,
  onSelect,
}: ChangesSectionProps): ReactElement | null {
  const { comparison } = result;
  if (comparison?.state !== 'compared') return null;

  const since = `Since ${formatDateTime(comparison.previousScanAt)}`;
  const changedRows = result.devices.flatMap((device) => {
    const { ip, kind, change, previousIp } = device;
    if (change === null) return [];
    return (
      <ListRow
        key={ip}
        title={getDeviceTitle(device)}
        icon={KIND_ICONS[kind]}
        trailing={<Badge tone="accent" label={CHANGE_LABELS[change]} />}
        onPress={() => onSelect(ip)}
      >
        <Text variant="mono" color="muted">
          {ip}
        </Text>
        {previousIp !== null && <Text variant="caption" color="muted">{`Was ${previousIp}`}</Text>}
      </ListRow>
    );
  });
  const rows = [
    ...changedRows.slice(0, MAX_CHANGED_DEVICE_ROWS),
    ...listGoneDevices(result).map((device, index) => (
      <AbsentDeviceRow key={index} device={device} nowMs={nowMs} />
    )),
  ];
  if (rows.length === 0) {
    return (
      <RowCard>
        <ListRow icon="check" iconTone="neutral" title="No changes found" subtitle={since} />
      </RowCard>
    );
  }

  const foldedRows = rows.slice(MAX_UNFOLDED_ROWS);
  return (
    <Section title="What changed" caption={since}>
      <RowCard>
        {rows.slice(0, MAX_UNFOLDED_ROWS)}
        {foldedRows.length > 0 && (
          <Disclosure title={`${formatInteger(foldedRows.length)} more`}>{foldedRows}</Disclosure>
        )}
      </RowCard>
    </Section>
  );
}
