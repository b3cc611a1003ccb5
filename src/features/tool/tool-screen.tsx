import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { listFormFieldNames } from '../../runs/start-run';
import type { AnyTool } from '../../runs/tool';
import { findTool } from '../../tools/registry';
import { useToolUi } from '../result/use-tool-ui';
import { NotFoundScreen } from '../shell/not-found-screen';
import { StackScreen } from '../shell/stack-screen';
import { useApp } from '../use-app';
import { pickLinkValues } from './link-values';
import { ToolLayout } from './tool-layout';

function ToolContent({ tool }: { tool: AnyTool }): ReactElement | null {
  const app = useApp();
  const session = app.getSession(tool);
  const query = useLocalSearchParams();
  const ui = useToolUi(tool);

  // A link may fill in the form. It never starts a run.
  const prefillFromLink = useEffectEvent(() => {
    const values = pickLinkValues(
      query,
      listFormFieldNames(tool, app.runEnvironment.getFormEnvironment()),
    );
    if (values) void session.prefill(values);
  });
  const queryKey = JSON.stringify(query);
  useEffect(() => prefillFromLink(), [queryKey]);

  return ui && <ToolLayout session={session} ui={ui} />;
}

export function ToolScreen(): ReactElement {
  const { toolId } = useLocalSearchParams<{ toolId: string }>();
  const tool = findTool(toolId);
  if (!tool) return <NotFoundScreen />;
  return (
    <StackScreen title={tool.title}>
      <ToolContent key={tool.id} tool={tool} />
    </StackScreen>
  );
}
