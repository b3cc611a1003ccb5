import type { ReactElement } from 'react';
import { formatPem } from '../../net/x509/pem';
import type { ResultViewProps } from '../../runs/tool-ui';
import { formatCount, formatMs } from '../../text/numbers';
import { Banner } from '../../ui/banner';
import { RowCard, Section } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { TONE_ICONS } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ResultPage } from '../../ui/result-parts';
import { CodeBlock, ValueRow } from '../../ui/values';
import { CertificateCard } from './certificate-card';
import { describeNegotiation, VERDICT_TOPICS } from './labels';
import type { TlsConnection, TlsResult } from './result';

function ConnectionSection({ connection }: { connection: TlsConnection }): ReactElement {
  const negotiation = describeNegotiation(connection);
  return (
    <Section title="Connection">
      <RowCard>
        <ValueRow label="Address" value={connection.ip} kind="host" />
        <ValueRow label="Version" value={negotiation.tlsVersion} />
        <ValueRow
          label="Cipher"
          value={negotiation.cipher}
          kind={connection.cipher === null ? 'text' : 'mono'}
        />
        <ValueRow label="Protocol (ALPN)" value={negotiation.alpn} />
        <ValueRow label="Connect" value={formatMs(connection.connectMs)} />
        <ValueRow label="Handshake" value={formatMs(connection.handshakeMs)} />
      </RowCard>
      {connection.tlsVersion === null && (
        <Banner
          tone="neutral"
          title="Version and cipher unknown"
          message="This device ends the connection as soon as it rejects a certificate, before it reports them."
        />
      )}
    </Section>
  );
}

export function TlsView({ result }: ResultViewProps<TlsResult>): ReactElement | null {
  if (!result.inspection) return null;
  const { verdicts, faults, chain, connection, checkedAtMs, sentCertificateCount } =
    result.inspection;
  const countText = formatCount(sentCertificateCount, 'certificate');
  return (
    <ResultPage>
      <RowCard>
        {VERDICT_TOPICS.map(({ key }) => {
          const { label, reason, tone } = verdicts[key];
          return (
            <ListRow
              key={key}
              title={label}
              subtitle={reason}
              icon={TONE_ICONS[tone]}
              iconTone={tone}
            />
          );
        })}
      </RowCard>
      {faults.map(({ label, reason }) => (
        <Banner key={reason} tone="warning" title={label} message={reason} />
      ))}
      <Section
        title="Chain as sent"
        caption={
          chain.length < sentCertificateCount ? `First ${chain.length} of ${countText}` : countText
        }
      >
        {chain.map((certificate, index) => (
          <CertificateCard
            key={`${index} ${certificate.sha256}`}
            certificate={certificate}
            index={index}
            checkedAtMs={checkedAtMs}
          />
        ))}
      </Section>
      <ConnectionSection connection={connection} />
      <RowCard>
        <Disclosure title="PEM text">
          <CodeBlock text={formatPem(chain)} />
        </Disclosure>
      </RowCard>
    </ResultPage>
  );
}
