import { observer } from 'mobx-react-lite';
import type { FieldBinding, ToolUi } from '../../runs/tool-ui';
import type { ToolSession } from '../../stores/tool-session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Column, Row } from '../../ui/layout';
import { useToolServices } from '../result/use-tool-ui';
import { BlockerBanner } from './blocker-banner';
import { FavouriteButton } from './favourite-button';
import { FreeRunNotice } from './free-run-notice';
import { useRunControl } from './use-run-control';

export const ToolForm = observer(function ToolForm({
  session,
  ui,
}: {
  session: ToolSession;
  ui: ToolUi<object>;
}) {
  const services = useToolServices();
  const { blocker, canRun, prompt, dismissPrompt, toggleRun } = useRunControl(session);
  const { tool, values, typedValues, input, isRunning } = session;

  function bindField(name: string): FieldBinding {
    const value = values[name] ?? '';
    // An empty field that the user has not touched yet is not an error.
    const isPristine = value === '' && typedValues[name] === undefined;
    return {
      value,
      error: input.ok || isPristine ? undefined : input.errors[name],
      note: input.ok ? input.notes?.[name] : undefined,
      isDisabled: isRunning,
      onChange: (nextValue) => session.setValues({ [name]: nextValue }),
      onSubmit: toggleRun,
    };
  }

  return (
    <Column>
      {blocker && <BlockerBanner blocker={blocker} />}
      <Card>
        {ui.Form && (
          <ui.Form
            values={values}
            setValues={(changes) => session.setValues(changes)}
            bindField={bindField}
            isRunning={isRunning}
            services={services}
          />
        )}
        <Row>
          <Column isFlexible>
            <Button
              label={isRunning ? 'Stop' : (tool.runLabel ?? 'Run')}
              icon={isRunning ? 'square' : 'play'}
              isDisabled={!isRunning && !canRun}
              onPress={toggleRun}
            />
          </Column>
          <FavouriteButton session={session} />
        </Row>
        <FreeRunNotice tool={tool} />
      </Card>
      {prompt && <ConfirmSheet {...prompt} isOpen onClose={dismissPrompt} />}
    </Column>
  );
});
