import type { ReactElement } from 'react';
import type { AnyTool } from '../../runs/tool';
import type { PremiumStore } from '../../stores/premium-store';
import { Badge } from '../../ui/badge';

export interface FreeRunState {
  label: string;
  isUsedUp: boolean;
}

/** Null when the tool has no daily limit for this user. */
export function getFreeRunState(tool: AnyTool, premium: PremiumStore): FreeRunState | null {
  if (!tool.isPremium || premium.isPremium) return null;
  const isUsedUp = premium.isUsedUp(tool.id);
  return { isUsedUp, label: isUsedUp ? 'Used today' : '1 free run today' };
}

export function FreeRunBadge({ label, isUsedUp }: FreeRunState): ReactElement {
  return <Badge icon="lock" label={label} tone={isUsedUp ? 'neutral' : 'accent'} />;
}
