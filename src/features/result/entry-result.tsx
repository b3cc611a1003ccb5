import type { ReactElement } from 'react';
import type { HistoryEntry } from '../../runs/history-entry';
import { RUN_STATUS_LABELS } from '../../runs/run-status';
import type { AnyTool } from '../../runs/tool';
import type { ToolUi } from '../../runs/tool-ui';
import { formatDateTime, formatDuration } from '../../text/time';
import { Banner } from '../../ui/banner';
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

  return (
    <>
      <SummaryCard
        summary={summary}
        advice={isFailureTheSummary ? failure.advice : undefined}
        isRunning={isRunning}
        progress={progress}
        actions={<ExportActions tool={tool} entry={entry} />}
      >
        {entry.target !== '' && (
          <Text variant="monoSmall" color="muted" numberOfLines={3}>
            {entry.target}
          </Text>
        )}
        <Text variant="caption" color="muted" testID="run-status">
          {facts.join(' · ')}
        </Text>
        {isStored && (
          <Text variant="caption" color="muted">
            {formatDateTime(entry.startedAt)}
          </Text>
        )}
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
