import type { ReactElement } from 'react';
import { parseHttpUrl } from '../../net/http/url';
import type { ResultViewProps } from '../../runs/tool-ui';
import { formatMeasurement, MISSING_VALUE } from '../../text/numbers';
import type { Tone } from '../../text/tone';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ResultPage } from '../../ui/result-parts';
import { StatGrid } from '../../ui/stat-grid';
import { HopCard } from './hop-card';
import { listNotices } from './notices';
import { SECURITY_STATE_LABELS, sumTotalMs } from './report';
import type { HttpResult, SecurityHeader } from './result';
import { SECURITY_HEADER_PURPOSES } from './security-headers';

const SECURITY_STATE_TONES: Record<SecurityHeader['state'], Tone> = {
  present: 'good',
  covered: 'good',
  missing: 'warning',
  'needs-https': 'neutral',
};

function SecuritySection({ headers }: { headers: SecurityHeader[] }): ReactElement {
  const presentCount = headers.filter(({ state }) => SECURITY_STATE_TONES[state] === 'good').length;
  return (
    <Section title="Security headers" caption={`${presentCount} of ${headers.length} in place`}>
      <RowCard>
        {headers.map(({ name, state }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={SECURITY_HEADER_PURPOSES[name]}
            trailing={
              <Badge label={SECURITY_STATE_LABELS[state]} tone={SECURITY_STATE_TONES[state]} />
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function HttpView({ result, services }: ResultViewProps<HttpResult>): ReactElement {
  const { hops, method, outcome, securityHeaders } = result;
  const lastHop = hops.at(-1);
  const rejectedUrl = outcome === 'certificate-rejected' ? parseHttpUrl(lastHop?.url) : null;
  return (
    <ResultPage>
      {listNotices(result).map((notice) => (
        <Banner key={notice.title} {...notice} />
      ))}
      {rejectedUrl?.ok && (
        <Button
          label="Inspect the certificate"
          icon="shield-check"
          variant="secondary"
          onPress={() =>
            services.openTool('tls', {
              target: rejectedUrl.value.host,
              port: String(rejectedUrl.value.port),
            })
          }
        />
      )}
      <StatGrid
        stats={[
          { label: 'Status', value: String(lastHop?.response?.status ?? MISSING_VALUE) },
          { label: 'Total time', value: formatMeasurement(sumTotalMs(hops)), unit: 'ms' },
          { label: 'Redirects', value: String(hops.length - 1) },
        ]}
      />
      {hops.map((hop, index) => (
        <HopCard
          key={`${index} ${hop.url}`}
          hop={hop}
          caption={hops.length > 1 ? `${index + 1} · ${method}` : method}
        />
      ))}
      {securityHeaders.length > 0 && <SecuritySection headers={securityHeaders} />}
    </ResultPage>
  );
}
