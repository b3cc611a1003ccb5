import type { Goal } from '../db/schema/profile';
import type { ToolGroup } from '../runs/tool';
import type { IconName } from '../ui/icon-set';

export const GOAL_DETAILS: Record<
  Goal,
  { title: string; caption: string; icon: IconName; group: ToolGroup }
> = {
  'fix-wifi': {
    title: 'Fix Wi-Fi',
    caption: 'Find out why it is slow or drops',
    icon: 'wifi',
    group: 'diagnose',
  },
  'map-devices': {
    title: 'Map my devices',
    caption: 'See what is on the network',
    icon: 'radar',
    group: 'discover',
  },
  'inspect-servers': {
    title: 'Inspect servers',
    caption: 'Check DNS, certificates and sites',
    icon: 'server',
    group: 'inspect',
  },
  'plan-networks': {
    title: 'Plan networks',
    caption: 'Work out subnets and wake machines',
    icon: 'network',
    group: 'utilities',
  },
};

export const GROUP_TITLES: Record<ToolGroup, string> = {
  discover: 'Discover',
  diagnose: 'Diagnose',
  inspect: 'Inspect',
  utilities: 'Utilities',
};

const DEFAULT_GROUP_ORDER: ToolGroup[] = ['discover', 'diagnose', 'inspect', 'utilities'];

/** The goals' groups come first, in the order that the goals were picked. */
export function orderGroups(goals: readonly Goal[]): ToolGroup[] {
  return [...new Set([...goals.map((goal) => GOAL_DETAILS[goal].group), ...DEFAULT_GROUP_ORDER])];
}
