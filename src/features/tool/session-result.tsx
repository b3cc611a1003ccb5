import { observer } from 'mobx-react-lite';
import type { ToolUi } from '../../runs/tool-ui';
import type { ToolSession } from '../../stores/tool-session';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { EntryResult } from '../result/entry-result';
import { ResultBody } from '../result/result-body';
import { SummaryCard } from '../result/summary-card';
import { useApp } from '../use-app';

/** The latest run or, before there is one, the live preview or the tool's introduction. */
export const SessionResult = observer(function SessionResult({
  session,
  ui,
}: {
  session: ToolSession;
  ui: ToolUi<object>;
}) {
  const { network } = useApp();
  const { tool, entry } = session;
  if (entry) {
    return (
      <>
        {session.hasSaveFailed && (
          <Banner
            tone="warning"
            title="This result could not be saved"
            message="Copy or share it if you need it, and free up some storage."
          />
        )}
        <EntryResult key={entry.id} tool={tool} ui={ui} entry={entry} isStored={false} />
      </>
    );
  }

  const { input } = session;
  const preview: object | undefined = input.ok
    ? tool.previewResult?.(input.params, network.state)
    : undefined;
  if (!preview || !tool.hasData(preview)) {
    return <EmptyState icon={tool.icon} title={tool.tagline} message={tool.description} />;
  }
  return (
    <>
      <SummaryCard summary={tool.summarizeResult(preview, 'success')} />
      <ResultBody tool={tool} ui={ui} result={preview} status="success" isStored={false} />
    </>
  );
});
