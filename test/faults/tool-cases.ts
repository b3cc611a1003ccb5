import type { FormValues } from '../../src/runs/tool';
import { ABSENT_DEVICE_IP, WEB_IP } from './healthy-network';
import type { PeerFaultName } from './peer-faults';

export interface ToolCase {
  values: FormValues;
  /** The peer faults that fail the run. With any other, it finishes with what it could learn. */
  fatalFaults: PeerFaultName[];
  /** When a fault in mid-run begins, in simulated time. */
  midRunMs: number;
  /** The entry after the network drops at that time. The healthy network loses no packet. */
  expectedAfterDrop: object;
}

const STREAM_FAULTS: PeerFaultName[] = ['stall', 'reset', 'flood', 'nonsense'];
const DNS_FAULTS: PeerFaultName[] = ['stall', 'nonsense'];
const WEB_SITE = { target: 'example.com' };
const NO_LOSS = { lostCount: 0 };
const NO_RESULT = { status: 'failed', result: null };

function describePartialRun(result: object): object {
  return { status: 'partial', result };
}

export const TOOL_CASES: Record<string, ToolCase> = {
  lan: {
    values: { target: '192.168.1.0/27' },
    fatalFaults: [],
    midRunMs: 500,
    expectedAfterDrop: describePartialRun({ devices: { length: 4 } }),
  },
  port: {
    values: { ...WEB_SITE, ports: '1-1000' },
    fatalFaults: [],
    midRunMs: 200,
    expectedAfterDrop: describePartialRun({ open: [{ port: 22 }, { port: 443 }], filtered: [] }),
  },
  netinfo: {
    values: {},
    fatalFaults: [],
    midRunMs: 4,
    // The link's details are complete without the gateway's round trip.
    expectedAfterDrop: { status: 'success', summary: { tone: 'neutral' } },
  },
  publicip: { values: {}, fatalFaults: STREAM_FAULTS, midRunMs: 100, expectedAfterDrop: NO_RESULT },
  wifi: {
    values: {},
    fatalFaults: [],
    midRunMs: 7000,
    expectedAfterDrop: describePartialRun({ router: NO_LOSS, internet: NO_LOSS, verdict: null }),
  },
  ping: {
    values: { ...WEB_SITE, count: '8' },
    fatalFaults: [],
    midRunMs: 3020,
    expectedAfterDrop: describePartialRun({ statistics: { ...NO_LOSS, answeredCount: 3 } }),
  },
  trace: {
    values: WEB_SITE,
    fatalFaults: [],
    midRunMs: 30,
    expectedAfterDrop: describePartialRun({
      hops: [{ statistics: NO_LOSS }, { statistics: NO_LOSS }],
      ending: null,
    }),
  },
  speed: {
    values: {},
    fatalFaults: STREAM_FAULTS,
    midRunMs: 3000,
    expectedAfterDrop: describePartialRun({ latencyMs: 40, phase: 'download', uploadMbps: null }),
  },
  health: {
    values: WEB_SITE,
    fatalFaults: DNS_FAULTS,
    midRunMs: 200,
    expectedAfterDrop: describePartialRun({
      findings: ['dns', 'connection', 'tls', 'whois'].map((topic) => ({ topic, tone: 'good' })),
    }),
  },
  dns: { values: WEB_SITE, fatalFaults: DNS_FAULTS, midRunMs: 4, expectedAfterDrop: NO_RESULT },
  rdns: {
    values: { target: WEB_IP },
    fatalFaults: DNS_FAULTS,
    midRunMs: 12,
    expectedAfterDrop: describePartialRun({ names: [{ forwardCheck: 'unchecked' }] }),
  },
  whois: {
    values: WEB_SITE,
    fatalFaults: STREAM_FAULTS,
    midRunMs: 100,
    expectedAfterDrop: NO_RESULT,
  },
  tls: {
    values: WEB_SITE,
    fatalFaults: ['stall', 'reset'],
    midRunMs: 60,
    expectedAfterDrop: NO_RESULT,
  },
  http: {
    values: WEB_SITE,
    fatalFaults: STREAM_FAULTS,
    midRunMs: 180,
    expectedAfterDrop: describePartialRun({ hops: [{ url: 'https://example.com/' }] }),
  },
  subnet: {
    values: { target: '192.0.2.10/24' },
    fatalFaults: [],
    midRunMs: 0,
    expectedAfterDrop: { status: 'success' },
  },
  wol: {
    values: { target: '00:00:5e:00:53:01', deviceIp: ABSENT_DEVICE_IP },
    fatalFaults: [],
    midRunMs: 2500,
    expectedAfterDrop: describePartialRun({ watch: { state: 'waiting' } }),
  },
};
