import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { loadSuccessfulRuns } from '../../runs/past-runs';
import type { AnyTool } from '../../runs/tool';
import type { ResultViewProps, ToolUi } from '../../runs/tool-ui';
import { useApp } from '../use-app';
import { useToolServices } from './use-tool-ui';

interface ResultBodyProps extends Pick<ResultViewProps<object>, 'result' | 'status' | 'isStored'> {
  tool: AnyTool;
  ui: ToolUi<object>;
}

/** Renders the tool's own view of a result. */
export const ResultBody = observer(function ResultBody({
  tool,
  ui,
  ...viewProps
}: ResultBodyProps) {
  const { database, history } = useApp();
  const services = useToolServices();
  const pastRunCount = history.runs.filter(
    (run) => run.tool === tool && run.status === 'success',
  ).length;
  const loadPastRuns = useCallback(
    (limit: number) => loadSuccessfulRuns(database, tool, { limit: Math.min(limit, pastRunCount) }),
    [database, tool, pastRunCount],
  );
  return <ui.ResultView {...viewProps} loadPastRuns={loadPastRuns} services={services} />;
});
