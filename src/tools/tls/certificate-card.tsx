import type { ReactElement } from 'react';
import { parseHost } from '../../net/host';
import {
  getShortName,
  type Certificate,
  type CertificateFields,
  type SubjectAltName,
} from '../../net/x509/certificate';
import { rateValidity } from '../../net/x509/validity';
import { formatDateTime } from '../../text/time';
import { Badge } from '../../ui/badge';
import { RowCard } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { TONE_ICONS } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CodeBlock, ValueRow } from '../../ui/values';
import { StyleSheet } from 'react-native-unistyles';
import {
  formatPublicKey,
  formatSan,
  getCertificateRole,
  getCertificateTitle,
  SAN_TYPE_LABELS,
} from './labels';

/** Up to this many names start unfolded. */
const MAX_UNFOLDED_SAN_COUNT = 3;
/** More names than this are shown as one block of text, since each row is a mounted control. */
const MAX_SAN_ROW_COUNT = 50;

function SanList({ sans }: { sans: SubjectAltName[] }): ReactElement {
  if (sans.length > MAX_SAN_ROW_COUNT) return <CodeBlock text={sans.map(formatSan).join('\n')} />;
  return (
    <>
      {sans.map(({ type, value }, index) => {
        const isHost = (type === 'dns' || type === 'ip') && parseHost(value).ok;
        return (
          <ValueRow
            key={index}
            label={SAN_TYPE_LABELS[type]}
            value={value}
            kind={isHost ? 'host' : 'mono'}
          />
        );
      })}
    </>
  );
}

function TechnicalDetails({ fields }: { fields: CertificateFields }): ReactElement {
  return (
    <>
      <ValueRow label="Subject" value={fields.subject.text || null} />
      <ValueRow label="Issuer" value={fields.issuer.text || null} />
      {fields.issuerUrl !== null && (
        <ValueRow label="Issuer’s certificate" value={fields.issuerUrl} kind="mono" />
      )}
      <ValueRow label="Key" value={formatPublicKey(fields.key)} />
      <ValueRow label="Signature" value={fields.signatureAlgorithm} />
      <ValueRow label="Serial number" value={fields.serialNumber} kind="mono" />
    </>
  );
}

interface CertificateCardProps {
  certificate: Certificate;
  /** The position in the chain as sent. */
  index: number;
  checkedAtMs: number;
}

export function CertificateCard({
  certificate,
  index,
  checkedAtMs,
}: CertificateCardProps): ReactElement {
  const { fields } = certificate;
  const validity = fields && rateValidity(fields, checkedAtMs);
  return (
    <RowCard>
      <Column gap="xs" style={styles.header}>
        <Row justify="space-between" isWrapping>
          <Text variant="label" color="muted">
            {`${index + 1} · ${getCertificateRole(certificate, index)}`}
          </Text>
          {validity && (
            <Badge label={validity.label} tone={validity.tone} icon={TONE_ICONS[validity.tone]} />
          )}
        </Row>
        <Text variant="heading" role="heading" aria-level={3}>
          {getCertificateTitle(certificate)}
        </Text>
      </Column>
      {fields && <ValueRow label="Issued by" value={getShortName(fields.issuer) || null} />}
      {fields && <ValueRow label="Valid from" value={formatDateTime(fields.notBefore)} />}
      {fields && <ValueRow label="Valid until" value={formatDateTime(fields.notAfter)} />}
      {fields && fields.sans.length > 0 && (
        <Disclosure
          title={`Alternative names (${fields.sans.length})`}
          isInitiallyOpen={fields.sans.length <= MAX_UNFOLDED_SAN_COUNT}
        >
          <SanList sans={fields.sans} />
        </Disclosure>
      )}
      <Disclosure title="Details and fingerprint" isInitiallyOpen={!fields}>
        {fields && <TechnicalDetails fields={fields} />}
        <ValueRow label="SHA-256 fingerprint" value={certificate.sha256} kind="mono" />
      </Disclosure>
    </RowCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingVertical: theme.space.md },
}));
