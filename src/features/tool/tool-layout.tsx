import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ToolUi } from '../../runs/tool-ui';
import type { ToolSession } from '../../stores/tool-session';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Column } from '../../ui/layout';
import { ResultLayout } from '../../ui/result-layout';
import { useWindowLayout } from '../../ui/use-window-layout';
import { BlockerBanner } from './blocker-banner';
import { FavouriteButton } from './favourite-button';
import { FreeRunNotice } from './free-run-notice';
import { SessionResult } from './session-result';
import { ToolForm } from './tool-form';
import { useRunControl } from './use-run-control';

/** A tool's form, its result, and the Run button. */
export const ToolLayout = observer(function ToolLayout({
  session,
  ui,
}: {
  session: ToolSession;
  ui: ToolUi<object>;
}) {
  const { width } = useWindowLayout();
  const { blocker, canRun, prompt, dismissPrompt, toggleRun } = useRunControl(session);
  const { tool, isRunning } = session;
  // Reading `entry` directly would render this component at every redraw of the run.
  const runId = computed(() => session.entry?.id).get();
  const hasResult = computed(() => Boolean(session.entry?.result)).get();

  const inputs = (
    <>
      {blocker && <BlockerBanner blocker={blocker} />}
      {ui.Form && <ToolForm session={session} Form={ui.Form} onSubmit={toggleRun} />}
      <FreeRunNotice tool={tool} />
    </>
  );
  const actions = (
    <>
      <Column isFlexible>
        <Button
          label={isRunning ? 'Stop' : (tool.runLabel ?? 'Run')}
          icon={isRunning ? 'square' : 'play'}
          variant={isRunning ? 'inverse' : 'primary'}
          isDisabled={!isRunning && !canRun}
          onPress={toggleRun}
        />
      </Column>
      <FavouriteButton session={session} />
    </>
  );

  return (
    <>
      <ResultLayout
        width={width}
        form={ui.Form && <Column>{inputs}</Column>}
        actions={actions}
        run={runId === undefined ? undefined : { id: runId, isRunning, hasResult }}
      >
        {!ui.Form && inputs}
        <SessionResult session={session} ui={ui} />
      </ResultLayout>
      {prompt && <ConfirmSheet {...prompt} isOpen onClose={dismissPrompt} />}
    </>
  );
});
