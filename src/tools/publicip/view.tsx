import type { ReactElement } from 'react';
import type { ResultViewProps } from '../../runs/tool-ui';
import { Banner } from '../../ui/banner';
import { Card, RowCard, Section } from '../../ui/card';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { ResultPage } from '../../ui/result-parts';
import { Text } from '../../ui/text';
import { ValueRow } from '../../ui/values';
import { isPrivateIp } from './classify';
import { ABSENCE_TEXTS, describeVpn, explainNat, NAT_LABELS } from './report';
import { FAMILIES, type FamilyResult, type PublicIpResult } from './result';

interface FamilyCardProps {
  familyResult: FamilyResult;
  isRunning: boolean;
}

function FamilyCard({ familyResult, isRunning }: FamilyCardProps): ReactElement {
  const uncheckedText = isRunning ? 'Checking…' : ABSENCE_TEXTS.unchecked;
  if (familyResult.status !== 'found') {
    return (
      <Card>
        <Text color="muted">
          {familyResult.status === 'unchecked' ? uncheckedText : ABSENCE_TEXTS[familyResult.status]}
        </Text>
      </Card>
    );
  }
  const { ip, localIp, hostname, isHostnameChecked, nat } = familyResult;
  return (
    <RowCard>
      <ValueRow
        label={isPrivateIp(ip) ? 'Address seen' : 'Public address'}
        value={ip}
        kind="host"
      />
      {hostname === null ? (
        <ValueRow label="Reverse DNS" value={isHostnameChecked ? 'No name found' : uncheckedText} />
      ) : (
        <ValueRow label="Reverse DNS" value={hostname} kind="host" />
      )}
      <ValueRow label="This device" value={localIp} kind="mono" />
      <ListRow
        title="NAT"
        subtitle={explainNat(familyResult)}
        trailing={<Badge label={NAT_LABELS[nat]} />}
      />
    </RowCard>
  );
}

export function PublicIpView({ result, status }: ResultViewProps<PublicIpResult>): ReactElement {
  const vpnNotice = describeVpn(result);
  return (
    <ResultPage>
      {vpnNotice && <Banner {...vpnNotice} />}
      {FAMILIES.map((family) => (
        <Section key={family} title={`IPv${family}`}>
          <FamilyCard familyResult={result[`ipv${family}`]} isRunning={status === 'running'} />
        </Section>
      ))}
    </ResultPage>
  );
}
