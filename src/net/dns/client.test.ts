import { decode, TRUNCATED_RESPONSE, type Answer, type Packet } from '@dnsquery/dns-packet';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import type { CannedConnection, CannedUdpHandler } from '../../../test/canned/network';
import { encodeReply, encodeResponse, RCODES } from '../../../test/support/dns';
import type { ReceivedDatagram } from '../../ports/probe-primitives';
import { sleep } from '../abort';
import { listAnswers, queryDns, type DnsProbes } from './client';
import { decodeMessage } from './message';
import { encodeUint16 } from './query';

const SERVER_IP = '192.0.2.53';
const NAME = 'example.com';
const ANSWER: Packet = { answers: [{ type: 'A', name: NAME, data: '192.0.2.1' }] };
const FORGED_ANSWER: Packet = { answers: [{ type: 'A', name: NAME, data: '192.0.2.66' }] };
const EXPECTED_RESPONSE = { message: { answers: [{ ip: '192.0.2.1' }] } };

function createServer(
  onDatagram: CannedUdpHandler,
  onConnection?: (connection: CannedConnection) => Promise<void>,
) {
  return createCannedPrimitives({
    hosts: { [SERVER_IP]: { udp: { 53: onDatagram }, tcp: { 53: { onConnection } } } },
  });
}

function queryAddress(probes: DnsProbes, signal?: AbortSignal) {
  return queryDns(probes, NAME, 'A', { server: { ip: SERVER_IP }, signal });
}

beforeEach(() => {
  vi.useFakeTimers().setTimerTickMode('nextTimerAsync');
});
afterEach(() => {
  vi.useRealTimers();
});

describe('over UDP', () => {
  test('stops sending and closes its socket at the first valid reply', async () => {
    const probes = createServer(({ bytes }) => [encodeReply(bytes, ANSWER)]);
    expect(await queryAddress(probes)).toMatchObject({
      ...EXPECTED_RESPONSE,
      server: SERVER_IP,
      protocol: 'UDP',
    });
    await sleep(1);
    expect(probes.sentDatagrams).toHaveLength(1);
    expect(probes.getOpenSocketCount()).toBe(0);
  });

  test.each<[string, (id: number) => Packet]>([
    ['another ID', (id) => ({ id: id ^ 1 })],
    ['another name', () => ({ questions: [{ name: 'example.org', type: 'A' }] })],
    ['another type', () => ({ questions: [{ name: NAME, type: 'AAAA' }] })],
    ['another class', () => ({ questions: [{ name: NAME, type: 'A', class: 'CH' }] })],
    ['no question', () => ({ questions: [] })],
    ['no response flag', () => ({ type: 'query' })],
  ])('ignores a reply with %s', async (_description, getOverrides) => {
    const probes = createServer(({ bytes }) => [
      encodeReply(bytes, { ...FORGED_ANSWER, ...getOverrides(decode(bytes).id!) }),
      encodeReply(bytes, ANSWER),
    ]);
    expect(await queryAddress(probes)).toMatchObject(EXPECTED_RESPONSE);
  });

  test.each<Partial<ReceivedDatagram>>([{ ip: '192.0.2.54' }, { port: 5353 }])(
    'ignores a reply from %j',
    async (source) => {
      const server = createServer(({ bytes }) => [encodeReply(bytes, FORGED_ANSWER)]);
      const probes: DnsProbes = {
        ...server,
        exchangeDatagrams: (request, onResults) =>
          server.exchangeDatagrams(request, (results) =>
            onResults(results.map((result) => ({ ...result, ...source }))),
          ),
      };
      await expect(queryAddress(probes)).rejects.toMatchObject({ code: 'timeout' });
    },
  );

  test('accepts a question that is repeated in another letter case', async () => {
    const questions = [{ name: 'EXAMPLE.Com', type: 'A' }];
    const probes = createServer(({ bytes }) => [encodeReply(bytes, { ...ANSWER, questions })]);
    expect(await queryAddress(probes)).toMatchObject(EXPECTED_RESPONSE);
  });

  test('retries after two lost queries', async () => {
    let queryCount = 0;
    const probes = createServer(({ bytes }) =>
      ++queryCount < 3 ? [] : [encodeReply(bytes, ANSWER)],
    );
    expect(await queryAddress(probes)).toMatchObject(EXPECTED_RESPONSE);
  });

  test('times out after three queries', async () => {
    const probes = createServer(() => []);
    await expect(queryAddress(probes)).rejects.toMatchObject({ code: 'timeout' });
    expect(probes.sentDatagrams).toHaveLength(3);
  });

  test('retries without EDNS when the server rejects it', async () => {
    const probes = createServer(({ bytes }) => {
      const hasEdns = decode(bytes).additionals!.length > 0;
      return [encodeReply(bytes, hasEdns ? { flags: RCODES.FORMERR, questions: [] } : ANSWER)];
    });
    expect(await queryAddress(probes)).toMatchObject(EXPECTED_RESPONSE);
  });

  test('rejects with the reason of an abort', async () => {
    const controller = new AbortController();
    const response = queryAddress(
      createServer(() => []),
      controller.signal,
    );
    controller.abort(new Error('stopped'));
    await expect(response).rejects.toThrow('stopped');
  });
});

describe('after a truncated reply', () => {
  const replyTruncated: CannedUdpHandler = ({ bytes }) => [
    encodeReply(bytes, { flags: TRUNCATED_RESPONSE }),
  ];

  async function createFrame(connection: CannedConnection, packet: Packet): Promise<number[]> {
    const reply = encodeReply((await connection.read())!.subarray(2), packet);
    return [...encodeUint16(reply.length), ...reply];
  }

  test('reads a TCP reply that arrives one byte at a time', async () => {
    const probes = createServer(replyTruncated, async (connection) => {
      for (const byte of await createFrame(connection, ANSWER)) {
        connection.write(Uint8Array.of(byte));
        await sleep(1);
      }
    });
    expect(await queryAddress(probes)).toMatchObject({ ...EXPECTED_RESPONSE, protocol: 'TCP' });
  });

  test('rejects a TCP reply to another question', async () => {
    const probes = createServer(replyTruncated, async (connection) => {
      const questions = [{ name: 'example.org', type: 'A' }];
      connection.write(Uint8Array.from(await createFrame(connection, { questions })));
    });
    await expect(queryAddress(probes)).rejects.toMatchObject({ code: 'resolver-failed' });
  });

  test('rejects a TCP reply that ends early', async () => {
    const probes = createServer(replyTruncated, async (connection) => {
      connection.write(Uint8Array.from(await createFrame(connection, ANSWER)).subarray(0, -1));
      connection.end();
    });
    await expect(queryAddress(probes)).rejects.toMatchObject({ code: 'connection-reset' });
  });

  test('times out and closes the stream when the server stalls', async () => {
    const probes = createServer(replyTruncated);
    await expect(queryAddress(probes)).rejects.toMatchObject({ code: 'timeout' });
    expect(probes.getOpenSocketCount()).toBe(0);
  });
});

describe('listAnswers', () => {
  function listAddresses(answers: Answer[]): string[] {
    return listAnswers(decodeMessage(encodeResponse({ answers }))!, NAME, 'A').map(({ ip }) => ip);
  }

  test('follows aliases in any order and ignores other owners', () => {
    const addresses = listAddresses([
      { type: 'A', name: 'unrelated.example', data: '192.0.2.66' },
      { type: 'A', name: 'CDN.example.net', data: '192.0.2.1' },
      { type: 'CNAME', name: NAME, data: 'cdn.example.net' },
    ]);
    expect(addresses).toEqual(['192.0.2.1']);
  });

  test('returns nothing for an alias loop', () => {
    expect(listAddresses([{ type: 'CNAME', name: NAME, data: NAME }])).toEqual([]);
  });
});
