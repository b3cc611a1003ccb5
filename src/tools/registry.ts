import type { AnyTool } from '../runs/tool';
import { httpTool } from './http/tool';
import { publicipTool } from './publicip/tool';
import { speedTool } from './speed/tool';
import { tlsTool } from './tls/tool';

/** Every tool, in display order within its group. */
export const TOOLS: readonly AnyTool[] = [publicipTool, speedTool, tlsTool, httpTool];

export function findTool(id: string): AnyTool | undefined {
  return TOOLS.find((tool) => tool.id === id);
}
