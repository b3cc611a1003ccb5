import { useCallback, type ReactElement } from 'react';
import type { ListedRun } from '../../stores/history-store';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ResultLayout } from '../../ui/result-layout';
import { openTool, repeatRun } from '../navigation';
import { EntryResult } from '../result/entry-result';
import { useToolUi } from '../result/use-tool-ui';
import { useApp } from '../use-app';
import { useAsyncValue } from '../use-async-value';

/** Shows a saved run. It sends nothing and never counts as a run. */
export function StoredResult({ run, width }: { run: ListedRun; width: number }): ReactElement {
  const app = useApp();
  const { id, tool, params } = run;
  const ui = useToolUi(tool);
  const entry = useAsyncValue(useCallback(() => app.history.loadEntry(tool, id), [app, tool, id]));
  return (
    <ResultLayout width={width}>
      <Row isWrapping>
        <Button
          label="Run again"
          icon="play"
          variant="secondary"
          onPress={() => void repeatRun(app, tool, params)}
        />
        <Button
          label="Open tool"
          icon="pencil"
          variant="secondary"
          onPress={() => void openTool(app, tool, params)}
        />
      </Row>
      {entry.status === 'failed' && (
        <Banner
          tone="bad"
          title="This result could not be read"
          message="Go back and open it again."
        />
      )}
      {ui && entry.value && <EntryResult tool={tool} ui={ui} entry={entry.value} isStored />}
    </ResultLayout>
  );
}
