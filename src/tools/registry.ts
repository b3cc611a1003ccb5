import type { AnyTool } from '../runs/tool';
import { dnsTool } from './dns/tool';
import { healthTool } from './health/tool';
import { httpTool } from './http/tool';
import { lanTool } from './lan/tool';
import { netinfoTool } from './netinfo/tool';
import { pingTool } from './ping/tool';
import { portTool } from './port/tool';
import { publicipTool } from './publicip/tool';
import { rdnsTool } from './rdns/tool';
import { speedTool } from './speed/tool';
import { subnetTool } from './subnet/tool';
import { tlsTool } from './tls/tool';
import { traceTool } from './trace/tool';
import { whoisTool } from './whois/tool';
import { wifiTool } from './wifi/tool';
import { wolTool } from './wol/tool';

/** Every tool, in display order within its group. */
export const TOOLS: readonly AnyTool[] = [
  lanTool,
  portTool,
  netinfoTool,
  publicipTool,
  wifiTool,
  pingTool,
  traceTool,
  speedTool,
  healthTool,
  dnsTool,
  rdnsTool,
  whoisTool,
  tlsTool,
  httpTool,
  subnetTool,
  wolTool,
];

export function findTool(id: string): AnyTool | undefined {
  return TOOLS.find((tool) => tool.id === id);
}
