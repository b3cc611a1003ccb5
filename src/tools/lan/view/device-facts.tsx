import type { ReactElement } from 'react';
import { formatDateTime } from '../../../text/time';
import { Badge } from '../../../ui/badge';
import { RowCard, Section } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { useValueActions } from '../../../ui/value-actions';
import { LatencyRow, ValueRow } from '../../../ui/values';
import { describeVendor, getServiceLabel, KIND_LABELS, MISSING_MAC_EXPLANATION } from '../labels';
import type { LanDevice } from '../result';

function renderOptionalRow(
  label: string,
  value: string | null,
  kind?: 'mono' | 'host',
): ReactElement | null {
  return value === null ? null : (
    <ValueRow key={label + value} label={label} value={value} kind={kind} />
  );
}

function ServiceRow({ type, name, port }: LanDevice['serviceDetails'][number]): ReactElement {
  const label = getServiceLabel(type);
  const { copyText } = useValueActions();
  return (
    <ListRow
      title={label}
      subtitle={name}
      trailing={<Badge label={`Port ${port}`} />}
      accessibilityHint="Copies the value"
      onPress={() => copyText(`${name} (${type}, port ${port})`)}
    >
      <Text variant="monoSmall" color="muted">
        {type}
      </Text>
    </ListRow>
  );
}

export function DeviceFacts({
  device,
  scannedAt,
}: {
  device: LanDevice;
  scannedAt: number | null;
}): ReactElement {
  const { kind, mac, rttMs, firstSeenAt, serviceDetails } = device;
  const isKnownByAddressOnly = device.identities.length === 0 && device.hostname === null;
  return (
    <>
      <RowCard>
        <ValueRow label="IP address" value={device.ip} kind="host" />
        {renderOptionalRow('Previous address', device.previousIp, 'mono')}
        {renderOptionalRow('Host name', device.hostname, 'host')}
        {device.otherHostnames.map((hostname) =>
          renderOptionalRow('Also known as', hostname, 'mono'),
        )}
        {renderOptionalRow('Calls itself', device.customName === null ? null : device.name)}
        {renderOptionalRow('Kind', kind === 'unknown' ? null : KIND_LABELS[kind])}
        {renderOptionalRow('Manufacturer', device.manufacturer)}
        {renderOptionalRow('Model', device.model)}
        {renderOptionalRow('MAC address', mac, 'mono')}
        {renderOptionalRow('MAC vendor', describeVendor(device))}
        {rttMs !== null && <LatencyRow label="Response time" latencyMs={rttMs} />}
        {firstSeenAt !== null && (
          <ValueRow
            label={isKnownByAddressOnly ? 'Address first seen' : 'First seen'}
            value={formatDateTime(firstSeenAt)}
          />
        )}
        {scannedAt !== null && <ValueRow label="Last seen" value={formatDateTime(scannedAt)} />}
        {mac === null && device.role !== 'self' && (
          <ListRow title="No MAC address" subtitle={MISSING_MAC_EXPLANATION} />
        )}
      </RowCard>
      {serviceDetails.length > 0 && (
        <Section title="Services">
          <RowCard>
            {serviceDetails.map((service, index) => (
              <ServiceRow key={index} {...service} />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}
