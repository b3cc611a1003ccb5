// Shared by the scripts in this directory, which run on the lab's phone.
import { openMemoryDatabase } from '../../../dev/node-sqlite';
import {
  createDesktopNetworkMonitor,
  createDesktopPrimitives,
} from '../../../dev/probe-host/desktop-module';
import { deleteAllHistoryRows } from '../../../src/db/history';
import type { FormValues } from '../../../src/runs/tool';
import { findTool } from '../../../src/tools/registry';
import { startTool } from '../../support/run-tool';

export type ValuesByTool = Record<string, FormValues>;

export const ROUND_COUNT = 200;

const primitives = createDesktopPrimitives();
const options = {
  apiUrl: process.env.API_URL ?? null,
  database: await openMemoryDatabase(),
  network: await createDesktopNetworkMonitor().getState(),
};
const valuesByTool = JSON.parse(process.argv[2] ?? '') as ValuesByTool;

/** The tools named in the script's argument, a `ValuesByTool` as JSON. */
export const toolIds = Object.keys(valuesByTool);

export async function startToolById(toolId: string) {
  // Pruning a full history at each start is slow over thousands of runs.
  await deleteAllHistoryRows(options.database);
  return startTool(findTool(toolId)!, valuesByTool[toolId]!, primitives, options);
}
