import { parseFormValues } from '../../runs/start-run';
import type { AppStore } from '../../stores/app-store';
import { TOOLS } from '../../tools/registry';
import { showErrorToast, showToast } from '../../ui/toast';
import type { ValueActions } from '../../ui/value-actions';
import { openTool } from '../navigation';

export function createValueActions(app: AppStore): ValueActions {
  return {
    copyText(text) {
      app.ports.device.playHaptic('selection');
      app.ports.device.copyText(text).then(
        () => showToast('Copied'),
        () => showErrorToast('Could not copy. Try again.'),
      );
    },

    listHostActions(host) {
      const values = { target: host };
      const environment = app.runEnvironment.getFormEnvironment();
      return TOOLS.filter(
        (tool) => tool.opensHosts && parseFormValues(tool, values, environment).ok,
      ).map((tool) => ({
        label: tool.title,
        icon: tool.icon,
        onPress: () => void openTool(app, tool, values),
      }));
    },
  };
}
