import { addDelay, addLoss, limitPingReplies } from '..';
import { addPortal, dropInput } from './faults';
import type { Scenario } from './run-scenario';

/** One fault each. The lab test runs each once, and the benchmark ten times. */
export const SCENARIOS: Scenario[] = [
  { name: 'a healthy network', faults: [], expectedKind: 'healthy', faultyParts: [] },
  {
    name: '2% loss each way on Wi-Fi',
    faults: [(lab) => addLoss(lab, 'wifi', 2)],
    expectedKind: 'wifi-loss',
    faultyParts: ['wifi'],
  },
  {
    name: '45 ms on Wi-Fi',
    faults: [(lab) => addDelay(lab, 'wifi', { roundTripMs: 45, jitterMs: 10 })],
    expectedKind: 'wifi-delay',
    faultyParts: ['wifi'],
  },
  {
    name: '2% loss each way at the provider',
    faults: [(lab) => addLoss(lab, 'provider', 2)],
    expectedKind: 'provider-loss',
    faultyParts: ['provider'],
  },
  {
    name: '100 ms at the provider',
    faults: [(lab) => addDelay(lab, 'provider', { roundTripMs: 100, jitterMs: 10 })],
    expectedKind: 'provider-delay',
    faultyParts: ['provider'],
  },
  {
    name: 'a full queue under load',
    line: { megabitsPerSecond: 20, queueMs: 400 },
    faults: [],
    expectedKind: 'provider-queue',
    faultyParts: ['provider'],
  },
  {
    name: 'slow DNS',
    faults: [(lab) => addDelay(lab, 'dns', { roundTripMs: 300 })],
    expectedKind: 'dns-slow',
    faultyParts: ['dns'],
  },
  {
    name: 'dead DNS',
    backend: 'absent',
    faults: [(lab) => dropInput(lab, 'dns')],
    expectedKind: 'dns-dead',
    faultyParts: ['dns'],
  },
  {
    name: 'no internet',
    backend: 'absent',
    faults: [(lab) => addLoss(lab, 'provider', 100)],
    expectedKind: 'no-internet',
    faultyParts: ['provider'],
  },
  {
    name: 'a sign-in portal',
    backend: 'absent',
    faults: [addPortal],
    expectedKind: 'portal',
    faultyParts: [],
  },
  {
    name: 'a router that rate-limits ping',
    faults: [(lab) => limitPingReplies(lab, 'router', 2)],
    expectedKind: 'healthy',
    faultyParts: [],
  },
  {
    name: 'only the backend down',
    backend: 'absent',
    faults: [(lab) => dropInput(lab, 'backend')],
    expectedKind: 'backend-down',
    faultyParts: [],
  },
];
