import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { HistoryEntry } from '../../runs/history-entry';
import { RUN_STATUS_LABELS } from '../../runs/run-status';
import type { AnyTool } from '../../runs/tool';
import type { ToolUi } from '../../runs/tool-ui';
import { formatDateTime, formatDuration } from '../../text/time';
import { Banner } from '../../ui/banner';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { ChangesCard } from './changes-card';
import { ExportActions } from './export-actions';
import { ResultBody } from './result-body';
import { SummaryCard } from './summary-card';
import { useDeferredEntry } from './use-deferred-entry';

interface EntryResultProps {
  tool: AnyTool;
  ui: ToolUi<object>;
  entry: HistoryEntry;
  isStored: boolean;
}

/** A run's result, live or stored. Key it by the entry's ID. */
export function EntryResult({ tool, ui, entry, isStored }: EntryResultProps): ReactElement {
  const { status, failure, summary } = entry;
  const isRunning = status === 'running';
  const isFailureTheSummary = failure?.message === summary.text;
  const progress = isRunning && entry.result ? (tool.getProgress?.(entry.result) ?? null) : null;
  const bodyEntry = useDeferredEntry(entry);
  const facts = [RUN_STATUS_LABELS[status]];
  if (!isRunning) facts.push(formatDuration(entry.durationMs));
  if (isStored) facts.push(formatDateTime(entry.startedAt));

  return (
    <>
      <SummaryCard
        summary={summary}
        advice={isFailureTheSummary ? failure.advice : undefined}
        isRunning={isRunning}
      >
        {progress !== null && <ProgressBar fraction={progress} label="Progress" />}
        <Row style={styles.footer}>
          <Column gap="none" isFlexible>
            {entry.target !== '' && (
              <Text variant="monoSmall" color="muted" numberOfLines={3}>
                {entry.target}
              </Text>
            )}
            <Text variant="caption" color="muted" testID="run-status">
              {facts.join(' · ')}
            </Text>
          </Column>
          <ExportActions tool={tool} entry={entry} />
        </Row>
      </SummaryCard>
      {failure && !isFailureTheSummary && (
        <Banner tone="warning" title={failure.message} message={failure.advice} />
      )}
      {!isRunning && <ChangesCard tool={tool} entry={entry} />}
      {bodyEntry.result && (
        <ResultBody
          tool={tool}
          ui={ui}
          result={bodyEntry.result}
          status={bodyEntry.status}
          isStored={isStored}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The icon buttons bring their own padding.
  footer: { marginBottom: -theme.space.xs },
}));
