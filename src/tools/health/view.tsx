import { useCallback, useState, type ReactElement } from 'react';
import type { ResultViewProps } from '../../runs/tool-ui';
import type { Tone } from '../../text/tone';
import { RowCard, Section } from '../../ui/card';
import { TONE_ICONS } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { DetailPane, ResultPage } from '../../ui/result-parts';
import { Text } from '../../ui/text';
import { FindingDetail } from './finding-detail';
import { TOPIC_LABELS } from './findings';
import { TONE_LABELS } from './report';
import { getFindingKey, type Finding, type HealthResult } from './result';

const SECTIONS: { title: string; tones: Tone[] }[] = [
  { title: 'Needs attention', tones: ['bad', 'warning'] },
  { title: 'Notes', tones: ['neutral'] },
  { title: 'Passed', tones: ['good'] },
];

interface FindingRowProps {
  finding: Finding;
  isSelected: boolean;
  onSelect: () => void;
}

function FindingRow({ finding, isSelected, onSelect }: FindingRowProps): ReactElement {
  const { tone, title, advice, ip, evidence } = finding;
  return (
    <ListRow
      title={title}
      icon={TONE_ICONS[tone]}
      iconTone={tone}
      accessibilityLabel={[TONE_LABELS[tone], title, ip, advice].filter(Boolean).join(', ')}
      hasChevron={evidence !== null}
      isSelected={isSelected}
      onPress={evidence ? onSelect : undefined}
    >
      {ip !== null && <Text variant="monoSmall">{ip}</Text>}
      {advice !== null && (
        <Text variant="caption" color="muted">
          {advice}
        </Text>
      )}
    </ListRow>
  );
}

export function HealthView({
  result,
  isStored,
  services,
}: ResultViewProps<HealthResult>): ReactElement {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const clearSelection = useCallback(() => setSelectedKey(null), []);
  const selectedFinding = result.findings.find((finding) => getFindingKey(finding) === selectedKey);
  const sections = SECTIONS.map(({ title, tones }) => ({
    title,
    findings: result.findings.filter(({ tone }) => tones.includes(tone)),
  })).filter(({ findings }) => findings.length > 0);

  return (
    <ResultPage>
      {sections.map(({ title, findings }) => (
        <Section key={title} title={title}>
          <RowCard>
            {findings.map((finding) => (
              <FindingRow
                key={getFindingKey(finding)}
                finding={finding}
                isSelected={finding === selectedFinding}
                onSelect={() => setSelectedKey(getFindingKey(finding))}
              />
            ))}
          </RowCard>
        </Section>
      ))}
      {selectedFinding && (
        <DetailPane title={TOPIC_LABELS[selectedFinding.topic]} onClose={clearSelection}>
          <FindingDetail
            key={selectedKey}
            finding={selectedFinding}
            isStored={isStored}
            services={services}
          />
        </DetailPane>
      )}
    </ResultPage>
  );
}
