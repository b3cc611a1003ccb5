import type { ConnectRequest, ReceivedDatagram } from '../../src/ports/probe-primitives';
import {
  assertAbortable,
  assertEqual,
  assertErrorCode,
  assertTrue,
  catchRejection,
  CHECK_TIMEOUT_MS,
  collectResults,
  decodeText,
  defineCheck,
  encodeText,
  GREETING,
  LOOPBACK_IP,
} from './contract';

const timeoutMs = CHECK_TIMEOUT_MS;

export function createConnectRequest(ports: number[]): ConnectRequest {
  return { endpoints: ports.map((port) => ({ ip: LOOPBACK_IP, port })), timeoutMs, maxSockets: 8 };
}

function createDatagram(port: number, text: string, delayMs = 0) {
  return { ip: LOOPBACK_IP, port, bytes: encodeText(text), delayMs };
}

const ECHO_CHECKS = [
  defineCheck(
    'Echo reports the responder and a round trip',
    ['echoIps'],
    async (primitives, { echoIps }) => {
      for (const ip of echoIps) {
        const [result] = await collectResults(primitives.sendEchoes, {
          probes: [{ ip }],
          timeoutMs,
        });
        assertEqual([result?.outcome, result?.ip], ['reply', ip]);
        assertTrue(Number(result?.rttMs) > 0, 'rttMs above 0');
      }
    },
  ),
  defineCheck(
    'Echo sends every probe of every round, none early',
    ['echoIps'],
    async (primitives, { echoIps: [ip = ''] }) => {
      const request = {
        probes: [{ ip }, { ip }],
        roundCount: 2,
        probeIntervalMs: 10,
        roundIntervalMs: 40,
        timeoutMs,
      };
      const results = await collectResults(primitives.sendEchoes, request);
      assertEqual(
        results.map((result) => `${result.roundIndex}.${result.probeIndex}`),
        ['0.0', '0.1', '1.0', '1.1'],
      );
      for (const { roundIndex, probeIndex, sentAtMs } of results) {
        assertTrue(
          sentAtMs >= roundIndex * 40 + probeIndex * 10,
          `a later sentAtMs than ${sentAtMs}`,
        );
      }
    },
  ),
  defineCheck(
    'Concurrent echoes on one flow are all answered',
    ['echoIps'],
    async (primitives, { echoIps: [ip = ''] }) => {
      const request = {
        probes: [{ ip }],
        roundCount: 3,
        roundIntervalMs: 10,
        timeoutMs,
        flowId: 4242,
      };
      const calls = Array.from({ length: 5 }, () => collectResults(primitives.sendEchoes, request));
      const outcomes = (await Promise.all(calls)).flat().map(({ outcome }) => outcome);
      assertEqual(outcomes, new Array(15).fill('reply'));
    },
  ),
  defineCheck('Endless echo can be aborted', ['echoIps'], (primitives, { echoIps: [ip = ''] }) =>
    assertAbortable((signal) =>
      collectResults(primitives.sendEchoes, {
        probes: [{ ip }],
        roundCount: 0,
        roundIntervalMs: 5,
        timeoutMs,
        signal,
      }),
    ),
  ),
];

const CONNECT_CHECKS = [
  defineCheck(
    'Connect reports each refused endpoint as closed',
    ['closedPort'],
    async (primitives, { closedPort }) => {
      const results = await collectResults(
        primitives.connectEndpoints,
        createConnectRequest(new Array(50).fill(closedPort)),
      );
      assertEqual(
        results.map(({ state }) => state),
        new Array(50).fill('closed'),
      );
      assertEqual(new Set(results.map(({ endpointIndex }) => endpointIndex)).size, 50);
    },
  ),
  defineCheck(
    'Connect reports a silent listener as open',
    ['silentPort'],
    async (primitives, { silentPort }) => {
      const request = { ...createConnectRequest([silentPort]), greetingTimeoutMs: 30 };
      const results = await collectResults(primitives.connectEndpoints, request);
      assertEqual(
        results.map(({ state, greeting }) => [state, greeting]),
        [['open', null]],
      );
    },
  ),
  defineCheck(
    'Connect reports a greeting in a second result',
    ['greetingPort'],
    async (primitives, { greetingPort }) => {
      const request = { ...createConnectRequest([greetingPort]), greetingTimeoutMs: timeoutMs };
      const results = await collectResults(primitives.connectEndpoints, request);
      assertEqual(
        results.map(({ greeting }) => decodeText(greeting)),
        [null, GREETING],
      );
    },
  ),
  defineCheck('Connect refuses a host name', ['closedPort'], async (primitives, { closedPort }) => {
    const request = {
      endpoints: [{ ip: 'localhost', port: closedPort }],
      timeoutMs,
      maxSockets: 1,
    };
    await assertErrorCode(collectResults(primitives.connectEndpoints, request), 'invalid-argument');
  }),
];

const UDP_CHECKS = [
  defineCheck(
    'UDP sends in order of delay and reports each source',
    ['udpEchoPort'],
    async (primitives, { udpEchoPort }) => {
      const datagrams = [
        createDatagram(udpEchoPort, 'second', 20),
        createDatagram(udpEchoPort, 'first'),
      ];
      const controller = new AbortController();
      const replies: ReceivedDatagram[] = [];
      await catchRejection(
        primitives.exchangeDatagrams(
          { datagrams, listenMs: timeoutMs, signal: controller.signal },
          (batch) => {
            if (replies.push(...batch) === datagrams.length) controller.abort();
          },
        ),
      );
      assertEqual(
        replies.map(({ ip, port, bytes }) => [ip, port, decodeText(bytes)]),
        ['first', 'second'].map((text) => [LOOPBACK_IP, udpEchoPort, text]),
      );
      assertTrue(Number(replies[1]?.receivedAtMs) >= 20, 'receivedAtMs to include delayMs');
    },
  ),
  defineCheck(
    'UDP treats a closed port as silence',
    ['closedPort'],
    async (primitives, { closedPort }) => {
      const datagrams = [createDatagram(closedPort, 'first'), createDatagram(closedPort, 'second')];
      assertEqual(
        await collectResults(primitives.exchangeDatagrams, { datagrams, listenMs: 20 }),
        [],
      );
    },
  ),
  defineCheck('UDP can be aborted', ['closedPort'], (primitives, { closedPort }) =>
    assertAbortable((signal) =>
      collectResults(primitives.exchangeDatagrams, {
        datagrams: [createDatagram(closedPort, 'query')],
        listenMs: timeoutMs,
        signal,
      }),
    ),
  ),
];

export const PROBE_CHECKS = [...ECHO_CHECKS, ...CONNECT_CHECKS, ...UDP_CHECKS];
