import { useCallback, useState, type ReactElement } from 'react';
import type { ListedRun } from '../../stores/history-store';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Column } from '../../ui/layout';
import { ResultLayout } from '../../ui/result-layout';
import { saveOrShowError } from '../../ui/toast';
import { useWindowLayout } from '../../ui/use-window-layout';
import { openTool, repeatRun } from '../navigation';
import { EntryResult } from '../result/entry-result';
import { useToolUi } from '../result/use-tool-ui';
import { useApp } from '../use-app';
import { useAsyncValue } from '../use-async-value';

interface StoredResultProps {
  run: ListedRun;
  width: number;
  isAboveTabBar?: boolean;
  /** Called just before the run is deleted. */
  onDelete?: () => void;
}

/** Shows a saved run. It sends nothing and never counts as a run. */
export function StoredResult({ run, onDelete, ...layoutProps }: StoredResultProps): ReactElement {
  const app = useApp();
  const { id, tool, params } = run;
  const ui = useToolUi(tool);
  const entry = useAsyncValue(useCallback(() => app.history.loadEntry(tool, id), [app, tool, id]));
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const { hasLargeText } = useWindowLayout();

  function deleteRun(): void {
    onDelete?.();
    void saveOrShowError(app.history.remove(id));
  }

  const actions = (
    <>
      <Column isFlexible>
        <Button
          label={hasLargeText ? 'Run' : 'Run again'}
          icon="play"
          onPress={() => void repeatRun(app, tool, params)}
        />
      </Column>
      <IconButton
        isLarge
        label="Open tool"
        icon="pencil"
        variant="secondary"
        onPress={() => void openTool(app, tool, params)}
      />
      <IconButton
        isLarge
        label="Delete result"
        icon="trash"
        variant="secondary"
        onPress={() => setIsDeleteOpen(true)}
      />
    </>
  );
  return (
    <ResultLayout {...layoutProps} actions={actions}>
      {entry.status === 'failed' && (
        <Banner
          tone="bad"
          title="This result could not be read"
          message="Go back and open it again."
        />
      )}
      {ui && entry.value && <EntryResult tool={tool} ui={ui} entry={entry.value} isStored />}
      <ConfirmSheet
        isDestructive
        isOpen={isDeleteOpen}
        title="Delete this result?"
        message="It is removed from History for good."
        confirmLabel="Delete"
        onConfirm={deleteRun}
        onClose={() => setIsDeleteOpen(false)}
      />
    </ResultLayout>
  );
}
