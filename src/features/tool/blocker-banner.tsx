import type { ReactElement } from 'react';
import { BLOCKER_TEXTS, type RunBlocker } from '../../runs/run-blocker';
import { Banner } from '../../ui/banner';
import { useApp } from '../use-app';

export function BlockerBanner({ blocker }: { blocker: RunBlocker }): ReactElement {
  const { permissions } = useApp().ports;
  const { message, advice } = BLOCKER_TEXTS[blocker];
  const isPermission = blocker === 'permission-denied';
  return (
    <Banner
      tone="warning"
      icon={isPermission ? 'lock' : 'wifi-off'}
      title={message}
      message={advice}
      action={
        isPermission
          ? { label: 'Open Settings', onPress: () => void permissions.openSystemSettings() }
          : undefined
      }
    />
  );
}
