import { getIpFamily } from '../../src/net/address';
import { decodeMessage } from '../../src/net/dns/message';
import { RECORD_TYPE_CODES } from '../../src/net/dns/record-types';
import {
  assertDuration,
  assertEqual,
  assertErrorCode,
  assertTrue,
  catchRejection,
  CHECK_TIMEOUT_MS,
  collectResults,
  defineCheck,
  LOOPBACK_IP,
} from './contract';
import { createConnectRequest } from './probe-checks';

const timeoutMs = CHECK_TIMEOUT_MS;

export const CALL_CHECKS = [
  defineCheck('Empty requests resolve with no results', [], async (primitives) => {
    assertEqual(await collectResults(primitives.sendEchoes, { probes: [], timeoutMs }), []);
    assertEqual(await collectResults(primitives.connectEndpoints, createConnectRequest([])), []);
    assertEqual(
      await collectResults(primitives.exchangeDatagrams, { datagrams: [], listenMs: 0 }),
      [],
    );
  }),
  defineCheck('An aborted signal rejects a new call', [], async (primitives) => {
    const controller = new AbortController();
    const { signal } = controller;
    controller.abort(new Error('Aborted before the call'));
    const error = await catchRejection(primitives.resolveHost(LOOPBACK_IP, { signal }));
    assertTrue(error === signal.reason, `signal.reason, got ${String(error)}`);
  }),
  defineCheck(
    'An exception in a listener rejects its call',
    ['closedPort'],
    async (primitives, { closedPort }) => {
      const exception = new Error('Thrown by the listener');
      const call = primitives.connectEndpoints(createConnectRequest([closedPort]), () => {
        throw exception;
      });
      assertTrue((await catchRejection(call)) === exception, "the listener's exception");
    },
  ),
  defineCheck('Optional methods agree with the capabilities', [], async (primitives) => {
    const { canProbeNeighbors, hasSystemServiceBrowser } = primitives.capabilities;
    const probe = collectResults(primitives.probeNeighbors, {
      ips: [],
      probeIntervalMs: 2,
      maxSockets: 1,
      timeoutMs,
    });
    await (canProbeNeighbors ? probe : assertErrorCode(probe, 'unsupported'));
    const browse = collectResults(primitives.browseSystemServices, { types: [], durationMs: 20 });
    await (hasSystemServiceBrowser ? browse : assertErrorCode(browse, 'unsupported'));
  }),
];

export const SYSTEM_CHECKS = [
  defineCheck('The interfaces include loopback', [], async (primitives) => {
    const loopback = (await primitives.interfaces()).find(({ isLoopback }) => isLoopback);
    const address = loopback?.addresses.find(({ ip }) => ip === LOOPBACK_IP);
    assertEqual([loopback?.isUp, address?.prefixLength, address?.family], [true, 8, 4]);
  }),
  defineCheck('An IP literal resolves to itself', [], async (primitives) => {
    for (const ip of [LOOPBACK_IP, '::1']) {
      assertEqual(await primitives.resolveHost(ip, { family: getIpFamily(ip) }), [ip]);
    }
  }),
  defineCheck('Name resolution reports its duration', [], async (primitives) => {
    let durationMs: number | null = null;
    await primitives.resolveHost(LOOPBACK_IP, {
      onTiming: (elapsedMs) => (durationMs = elapsedMs),
    });
    assertDuration(durationMs);
  }),
  defineCheck(
    'System DNS returns records in wire format',
    ['dnsName'],
    async (primitives, { dnsName }) => {
      const { message } = await primitives.querySystemDns({
        name: dnsName,
        recordType: RECORD_TYPE_CODES.A,
        timeoutMs,
      });
      assertTrue(
        decodeMessage(message)?.answers.some(({ type }) => type === 'A'),
        `an A record for ${dnsName}`,
      );
    },
  ),
  defineCheck(
    'System DNS returns a negative answer as a response',
    ['dnsName'],
    async (primitives) => {
      const { message } = await primitives.querySystemDns({
        name: 'missing.invalid',
        recordType: RECORD_TYPE_CODES.A,
        timeoutMs,
      });
      assertEqual(decodeMessage(message)?.answers, []);
    },
  ),
];
