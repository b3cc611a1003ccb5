import { router } from 'expo-router';
import type { AnyTool, FormValues } from '../runs/tool';
import type { AppStore } from '../stores/app-store';

/** Opens a tool. Without `values`, its form and result stay as the user left them. */
export async function openTool(app: AppStore, tool: AnyTool, values?: FormValues): Promise<void> {
  if (values) await app.getSession(tool).prefill(values);
  router.navigate(`/tool/${tool.id}`);
}

/** Opens a tool and presses Run. The request travels in the store, so no link can make one. */
export async function repeatRun(app: AppStore, tool: AnyTool, values: FormValues): Promise<void> {
  await openTool(app, tool, values);
  app.getSession(tool).setRunRequested(true);
}

/** Goes back, or to Home when a link opened this screen. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
