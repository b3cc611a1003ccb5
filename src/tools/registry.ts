import type { AnyTool } from '../runs/tool';

/** Every tool, in display order within its group. */
export const TOOLS: readonly AnyTool[] = [];

export function findTool(id: string): AnyTool | undefined {
  return TOOLS.find((tool) => tool.id === id);
}
