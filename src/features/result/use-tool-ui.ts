import { useMemo } from 'react';
import type { AnyTool } from '../../runs/tool';
import type { ToolServices, ToolUi } from '../../runs/tool-ui';
import { findTool } from '../../tools/registry';
import { openTool } from '../navigation';
import { useApp } from '../use-app';
import { useAsyncValue } from '../use-async-value';

/** Null for the moment that the tool's components take to load. */
export function useToolUi(tool: AnyTool): ToolUi<object> | null {
  const ui = useAsyncValue<ToolUi<object>>(tool.loadUi);
  if (ui.status === 'failed') throw ui.error;
  return ui.value ?? null;
}

/** Call it from an observer component. */
export function useToolServices(): ToolServices {
  const app = useApp();
  const { state: network, wifiLabel } = app.network;
  const { nowMs } = app.clock;
  return useMemo(
    () => ({
      database: app.database,
      capabilities: app.ports.probes.capabilities,
      network,
      wifiLabel,
      nowMs,
      openTool: (toolId, values) => {
        const tool = findTool(toolId);
        if (!tool) throw new Error(`Tool "${toolId}" is not in the registry`);
        void openTool(app, tool, values);
      },
    }),
    [app, network, wifiLabel, nowMs],
  );
}
