import { router, useIsFocused } from 'expo-router';
import { reaction } from 'mobx';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  findNetworkBlocker,
  needsLocalNetworkPermission,
  type RunBlocker,
} from '../../runs/run-blocker';
import type { Confirmation } from '../../runs/tool';
import type { ToolSession } from '../../stores/tool-session';
import { showErrorToast } from '../../ui/toast';
import { PERMISSION_REASONS } from '../onboarding/permission-reasons';
import { useApp } from '../use-app';

/** A second tap this soon belongs to a double tap. It must not stop the run or start another. */
const DOUBLE_TAP_WINDOW_MS = 300;

export interface RunPrompt extends Confirmation {
  onConfirm: () => void;
}

export interface RunControl {
  blocker: RunBlocker | null;
  canRun: boolean;
  /** A question to show before the run can start. */
  prompt: RunPrompt | null;
  dismissPrompt: () => void;
  toggleRun: () => void;
}

/** What the Run button does. Call it from an observer component. */
export function useRunControl(session: ToolSession): RunControl {
  const { network, ports } = useApp();
  const [prompt, setPrompt] = useState<RunPrompt | null>(null);
  const lastTapAtMs = useRef(-Infinity);
  const { tool, input } = session;
  const needsPermission = needsLocalNetworkPermission(
    tool,
    input.ok ? input.hosts : [],
    network.state,
  );
  const permission = needsPermission ? network.localNetworkPermission : 'granted';
  const blocker =
    findNetworkBlocker(tool, network.state) ??
    (permission === 'denied' ? 'permission-denied' : null);
  const canRun = input.ok && blocker === null;

  async function startSession(isConfirmed: boolean): Promise<void> {
    const outcome = await session.start({ isConfirmed });
    if (outcome?.kind === 'needs-premium') {
      router.navigate({ pathname: '/paywall', params: { toolId: tool.id } });
    } else if (outcome?.kind === 'needs-confirmation') {
      setPrompt({ ...outcome.confirmation, onConfirm: () => void startSession(true) });
    } else if (outcome?.kind === 'storage-failed') {
      showErrorToast(
        'Could not start, because the run cannot be saved. Free up some storage and try again.',
      );
    }
  }

  function requestRun(): void {
    if (!canRun) return;
    Keyboard.dismiss();
    if (permission === 'undetermined') {
      setPrompt({
        ...PERMISSION_REASONS.localNetwork,
        confirmLabel: 'Continue',
        onConfirm: () => void startSession(false),
      });
    } else {
      void startSession(false);
    }
  }

  function toggleRun(): void {
    if (performance.now() - lastTapAtMs.current < DOUBLE_TAP_WINDOW_MS) return;
    lastTapAtMs.current = performance.now();
    ports.device.playHaptic('selection');
    if (session.isRunning) void session.stop();
    else requestRun();
  }

  const handleRunRequest = useEffectEvent(() => {
    // The same tool can be in the stack twice, and only one screen may take the request.
    if (!session.isRunRequested) return;
    session.setRunRequested(false);
    requestRun();
  });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    return reaction(
      () => session.isRunRequested,
      () => handleRunRequest(),
      { fireImmediately: true },
    );
  }, [isFocused, session]);

  return { blocker, canRun, prompt, dismissPrompt: () => setPrompt(null), toggleRun };
}
