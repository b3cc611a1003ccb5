import type { ReactElement } from 'react';
import { TRANSPORT_LABELS } from '../../net/links';
import type { NetworkLink } from '../../ports/network';
import type { ResultViewProps } from '../../runs/tool-ui';
import { rateLatency } from '../../text/tone';
import { Badge } from '../../ui/badge';
import { RowCard, Section } from '../../ui/card';
import { ResultPage } from '../../ui/result-parts';
import { ValueRow } from '../../ui/values';
import { describeGatewayPing, listLinkFields } from './report';
import { listLinks, type GatewayPing, type NetinfoResult } from './result';

function GatewayPingRow({ ping }: { ping: GatewayPing }): ReactElement {
  const rating = ping.rttMs === null ? undefined : rateLatency(ping.rttMs);
  return <ValueRow label="Ping to gateway" value={describeGatewayPing(ping)} rating={rating} />;
}

interface LinkSectionProps {
  link: NetworkLink;
  wifiLabel: string | null;
  gatewayPing: GatewayPing | null;
}

function LinkSection({ link, wifiLabel, gatewayPing }: LinkSectionProps): ReactElement {
  return (
    <Section
      title={TRANSPORT_LABELS[link.transport]}
      accessory={link.isDefault && <Badge label="Used for internet" />}
    >
      <RowCard>
        {link.transport === 'wifi' && wifiLabel !== null && (
          <ValueRow label="Wi-Fi name" value={wifiLabel} />
        )}
        {gatewayPing && link.gateways.includes(gatewayPing.ip) && (
          <GatewayPingRow ping={gatewayPing} />
        )}
        {listLinkFields(link).map((field, index) => (
          <ValueRow key={index} {...field} />
        ))}
        <ValueRow label="Interface" kind="mono" value={link.interfaceName} />
      </RowCard>
    </Section>
  );
}

export function NetinfoView({
  result,
  isStored,
  services,
}: ResultViewProps<NetinfoResult>): ReactElement {
  // Today's SSID would mislabel a stored result, which may be from another network.
  const wifiLabel = isStored ? null : services.wifiLabel;
  const links = isStored ? result.links : listLinks(services.network);
  return (
    <ResultPage>
      {links.map((link) => (
        <LinkSection
          key={link.interfaceName}
          link={link}
          wifiLabel={wifiLabel}
          gatewayPing={result.gatewayPing}
        />
      ))}
    </ResultPage>
  );
}
