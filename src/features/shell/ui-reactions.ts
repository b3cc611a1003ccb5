import { reaction } from 'mobx';
import { AccessibilityInfo } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';
import { RUN_STATUS_LABELS } from '../../runs/run-status';
import type { AppStore } from '../../stores/app-store';
import type { ToolSession } from '../../stores/tool-session';
import { TOOLS } from '../../tools/registry';
import { showToast } from '../../ui/toast';

function watchSession(session: ToolSession): void {
  const { tool } = session;
  reaction(
    () => (session.isRunning ? null : session.entry),
    (endedEntry) => {
      if (!endedEntry) return;
      const { status, summary } = endedEntry;
      AccessibilityInfo.announceForAccessibility(
        `${tool.title}: ${RUN_STATUS_LABELS[status]}. ${summary.text}`,
      );
    },
  );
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
