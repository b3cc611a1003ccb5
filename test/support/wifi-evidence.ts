import {
  createWifiResult,
  type Evidence,
  type Point,
  type WifiResult,
} from '../../src/tools/wifi/result';
import { decideVerdict } from '../../src/tools/wifi/verdict/decide-verdict';

const BACKEND_IP = '198.51.100.10';

type PointChanges = Partial<Point> | null;

export type EvidenceChanges = Partial<Omit<Evidence, 'router' | 'provider' | 'internet'>> &
  Partial<Record<'router' | 'provider' | 'internet', PointChanges>>;

function createPoint(ip: string, defaultMs: number, changes: PointChanges = {}): Point | null {
  if (changes === null) return null;
  const { idleMs = defaultMs } = changes;
  const times = { idleMs, idleP90Ms: idleMs, downloadMs: idleMs, uploadMs: idleMs };
  return { ip, sentCount: 400, lostCount: 0, ...times, ...changes };
}

/** A finished Wi-Fi check of a network that is healthy except for `changes`. */
export function createCheckResult({
  router,
  provider,
  internet,
  ...changes
}: EvidenceChanges = {}) {
  const result: WifiResult = {
    ...createWifiResult(),
    phase: 'done',
    progress: 1,
    router: createPoint('192.168.1.1', 4, router),
    provider: createPoint('203.0.113.1', 14, provider),
    internet: createPoint(BACKEND_IP, 30, internet),
    backend: 'reachable',
    backendIp: BACKEND_IP,
    outsideHopCount: 5,
    dns: { sentCount: 5, lostCount: 0, minMs: 40, medianMs: 50 },
    downloadMbps: 80,
    uploadMbps: 20,
    ...changes,
  };
  return { ...result, verdict: decideVerdict(result) };
}
