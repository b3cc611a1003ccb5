import type { ReactElement } from 'react';
import type { ResultViewProps } from '../../runs/tool-ui';
import { formatMeasurement } from '../../text/numbers';
import { Card, RowCard, Section } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ResultPage } from '../../ui/result-parts';
import { StatGrid } from '../../ui/stat-grid';
import { Text } from '../../ui/text';
import { ValueRow } from '../../ui/values';
import { listEvidenceRows, type EvidenceRow } from './evidence-rows';
import { PathPicture, StatusBadge } from './path-picture';
import type { WifiResult } from './result';
import { describeVerdict, listNotes } from './wording';

function EvidenceCard({ rows, result }: { rows: EvidenceRow[]; result: WifiResult }): ReactElement {
  const addressedRows = rows.filter(({ ip }) => ip !== null);
  return (
    <RowCard>
      {rows.map(({ part, title, facts }) => {
        const status = result.verdict?.statuses[part];
        const isBlamed = status === 'weak' || status === 'down';
        return (
          <ListRow key={part} title={title}>
            <Column gap="xs">
              <Text variant="caption" color="muted">
                {facts.join('\n')}
              </Text>
              {isBlamed && (
                <Row>
                  <StatusBadge status={status} />
                </Row>
              )}
            </Column>
          </ListRow>
        );
      })}
      {addressedRows.length > 0 && (
        <Disclosure title="Addresses">
          {addressedRows.map(({ part, title, ip }) => (
            <ValueRow key={part} label={title} value={ip} kind="host" />
          ))}
        </Disclosure>
      )}
    </RowCard>
  );
}

export function WifiView({ result }: ResultViewProps<WifiResult>): ReactElement {
  const { verdict, downloadMbps, uploadMbps } = result;
  const rows = listEvidenceRows(result);
  const notes = listNotes(verdict, result);
  return (
    <ResultPage>
      <PathPicture result={result} />
      {verdict && (
        <Card>
          <Column gap="xs">
            <Text variant="heading" role="heading" aria-level={2}>
              Try this
            </Text>
            <Text>{describeVerdict(verdict, result).advice}</Text>
          </Column>
        </Card>
      )}
      {rows.length > 0 && (
        <Section title="Evidence">
          <EvidenceCard rows={rows} result={result} />
        </Section>
      )}
      {downloadMbps !== null && (
        <StatGrid
          stats={[
            { label: 'Rough download', value: formatMeasurement(downloadMbps), unit: 'Mbps' },
            { label: 'Rough upload', value: formatMeasurement(uploadMbps), unit: 'Mbps' },
          ]}
        />
      )}
      {notes.length > 0 && (
        <Section title="Also worth knowing">
          <Card>
            {notes.map((note) => (
              <Text key={note}>{note}</Text>
            ))}
          </Card>
        </Section>
      )}
    </ResultPage>
  );
}
