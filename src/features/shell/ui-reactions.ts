import { reaction } from 'mobx';
import { UnistylesRuntime } from 'react-native-unistyles';
import type { AppStore } from '../../stores/app-store';
import type { ToolSession } from '../../stores/tool-session';
import { TOOLS } from '../../tools/registry';
import { announceMessage } from '../../ui/announce-message';
import { showToast } from '../../ui/toast';
import { announceRunEnds } from './announce-run-ends';

function watchSession(session: ToolSession): void {
  const { tool } = session;
  announceRunEnds(session, announceMessage);
  reaction(
    () => (session.entry?.result ? tool.getToast?.(session.entry.result) : null),
    (message) => {
      if (message) showToast(message);
    },
  );
}

/** Effects that must happen once for the whole app, however many screens show a tool. */
export function startUiReactions(app: AppStore): void {
  reaction(
    () => app.profile.theme,
    (theme) => {
      UnistylesRuntime.setAdaptiveThemes(theme === 'system');
      if (theme !== 'system') UnistylesRuntime.setTheme(theme);
    },
  );
  for (const tool of TOOLS) watchSession(app.getSession(tool));
}
