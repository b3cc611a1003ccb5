import { vi } from 'vitest';
import { openMemoryConnection, openMemoryDatabase } from '../../dev/node-sqlite';
// The tools load these on demand, which takes real time and would let simulated timeouts expire.
import '../../src/net/oui/oui-table.generated';
import '../../src/net/ports/service-names.generated';
import '../../src/net/ssdp/parse-description';
import '../../src/net/x509/parse-certificate';
import { findHistoryRow } from '../../src/db/history';
import type { NetworkState } from '../../src/ports/network';
import type { RunEnd } from '../../src/runs/active-run';
import { decodeHistoryEntry, type HistoryEntry } from '../../src/runs/history-entry';
import { startRun } from '../../src/runs/start-run';
import type { AnyTool, FormValues } from '../../src/runs/tool';
import { createCannedPrimitives } from '../canned/create-canned-primitives';
import { OFFLINE_NETWORK } from '../support/network';
import { createRunEnvironment } from '../support/run-tool';
import { API_URL, createHealthyNetwork } from './healthy-network';
import { createStreamFailure, injectPeerFault, type PeerFault } from './peer-faults';

/** Simulated time. The longest run is Wake-on-LAN's, which waits two minutes for the device. */
const MAX_RUN_MS = 150_000;
const STEP_MS = 100;

export interface SimulatedRun extends RunEnd {
  /** Every entry that the screen received. */
  updates: HistoryEntry[];
}

interface ScheduledFault {
  /** From the start of the run. At 0 it begins before the tool's first step. */
  delayMs: number;
  begin: () => void;
}

export type SimulatedPhone = Awaited<ReturnType<typeof createSimulatedPhone>>;

function scheduleFault({ delayMs, begin }: ScheduledFault): void {
  if (delayMs === 0) begin();
  else setTimeout(begin, delayMs);
}

/** The run life cycle and a real database on the healthy canned network. Needs fake timers. */
export async function createSimulatedPhone() {
  const primitives = createCannedPrimitives(createHealthyNetwork());
  const connection = openMemoryConnection();
  const networkListeners = new Set<(network: NetworkState) => void>();
  let peerFault: PeerFault | null = null;
  const environment = await createRunEnvironment(
    injectPeerFault(primitives, () => peerFault),
    {
      apiUrl: API_URL,
      database: await openMemoryDatabase(connection),
      subscribeToNetwork(listener) {
        networkListeners.add(listener);
        return () => void networkListeners.delete(listener);
      },
    },
  );

  /** Advances the timers until the run ends. */
  async function runTool(
    tool: AnyTool,
    values: FormValues,
    fault?: ScheduledFault,
  ): Promise<SimulatedRun> {
    const updates: HistoryEntry[] = [];
    function onUpdate(entry: HistoryEntry) {
      if (fault && updates.length === 0) scheduleFault(fault);
      updates.push(entry);
    }
    const outcome = await startRun({ tool, values, isConfirmed: true, onUpdate }, environment);
    if (outcome.kind !== 'started') throw new Error(`Run refused: ${JSON.stringify(outcome)}`);
    for (let elapsedMs = 0; updates.at(-1)?.status === 'running'; elapsedMs += STEP_MS) {
      if (elapsedMs > MAX_RUN_MS) throw new Error(`tool=${tool.id} ran over ${MAX_RUN_MS} ms`);
      await vi.advanceTimersByTimeAsync(STEP_MS);
    }
    return { ...(await outcome.run.ended), updates };
  }

  return {
    runTool,
    database: environment.database,
    getOpenSocketCount: primitives.getOpenSocketCount,
    setPeerFault(fault: PeerFault) {
      peerFault = fault;
    },
    /** Makes every socket fail, as when the link is gone and the OS has not said so yet. */
    removeRoutes() {
      peerFault = createStreamFailure('no-route');
      primitives.network.errors = {
        sendEchoes: 'no-route',
        connectEndpoints: 'no-route',
        exchangeDatagrams: 'no-route',
        probeNeighbors: 'no-route',
        querySystemDns: 'no-route',
        openStream: 'no-route',
      };
    },
    reportOffline: () => networkListeners.forEach((listener) => listener(OFFLINE_NETWORK)),
    refuseWrites: () => connection.execute('PRAGMA query_only = ON', []),
    async readEntry(tool: AnyTool, id: string) {
      const row = await findHistoryRow(environment.database, id);
      return row && decodeHistoryEntry(tool, row);
    },
  };
}
