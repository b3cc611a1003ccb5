import type { Answer } from '@dnsquery/dns-packet';
import { expect, test } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import { createResolver, createZoneResolver, RCODES } from '../../../test/support/dns';
import { WIFI_NETWORK } from '../../../test/support/network';
import { runTool } from '../../../test/support/run-tool';
import { getReverseName } from '../../net/dns/reverse';
import { toTable } from './report';
import { MAX_NAME_COUNT } from './run';
import { rdnsTool } from './tool';

const IP = '192.0.2.10';
const ENVIRONMENT = { network: WIFI_NETWORK, pingIntervalMs: 1000 };

function createPointer(hostname: string, ip = IP): Answer {
  return { type: 'PTR', name: getReverseName(ip), ttl: 60, data: hostname };
}

function runLookup(records: Answer[], target = IP) {
  return runTool(
    rdnsTool,
    { target },
    createCannedPrimitives({ answerSystemDns: createZoneResolver(records) }),
  );
}

test.each([
  ['[2001:DB8:0::1]:443', '2001:db8::1'],
  ['fe80::1%wlan0', 'fe80::1'],
  ['http://192.0.2.10/admin', IP],
])('reads %s as %s', (target, ip) => {
  expect(rdnsTool.parseInput({ target }, ENVIRONMENT)).toMatchObject({ params: { ip } });
});

test.each([
  ['example.com', 'use DNS lookup'],
  ['010.1.1.1', 'leading zero'],
])('refuses %s', (target, expected) => {
  expect(rdnsTool.parseInput({ target }, ENVIRONMENT)).toMatchObject({
    errors: { target: expect.stringContaining(expected) },
  });
});

test('checks whether each name points back', async () => {
  const { result } = await runLookup([
    ...['mail.example', 'moved.example', 'deleted.example'].map((name) => createPointer(name)),
    { type: 'A', name: 'mail.example', data: '192.0.2.9' },
    { type: 'A', name: 'mail.example', data: IP },
    { type: 'A', name: 'moved.example', data: '192.0.2.99' },
  ]);
  expect(toTable(result!).rows).toEqual([
    [IP, 'mail.example', 60, 'Points back', `192.0.2.9 ${IP}`],
    [IP, 'moved.example', 60, 'Points elsewhere', '192.0.2.99'],
    [IP, 'deleted.example', 60, 'No address', ''],
  ]);
});

test('checks an IPv6 address against AAAA records', async () => {
  const ip = '2001:db8::10';
  const { summary } = await runLookup(
    [createPointer('v6.example', ip), { type: 'AAAA', name: 'v6.example', data: ip }],
    ip,
  );
  expect(summary).toEqual({ text: 'v6.example, which points back to this address', tone: 'good' });
});

test('a forward look-up that fails is not reported as a name that does not point back', async () => {
  const answerSystemDns = createResolver((_name, type) =>
    type === 'PTR' ? { answers: [createPointer('mail.example')] } : { flags: RCODES.SERVFAIL },
  );
  expect(
    await runTool(rdnsTool, { target: IP }, createCannedPrimitives({ answerSystemDns })),
  ).toMatchObject({
    status: 'success',
    result: { names: [{ forwardCheck: 'failed' }] },
  });
});

test('fails for an address with no reverse name', async () => {
  expect(await runLookup([])).toMatchObject({
    status: 'failed',
    failure: { message: 'This address has no name' },
  });
});

test('bounds the queries that one answer causes', async () => {
  const pointers = Array.from({ length: MAX_NAME_COUNT + 3 }, (_, index) =>
    createPointer(`host${index}.example`),
  );
  const probes = createCannedPrimitives({ answerSystemDns: createZoneResolver(pointers) });
  const { result } = await runTool(rdnsTool, { target: IP }, probes);
  expect(probes.calls).toHaveLength(1 + MAX_NAME_COUNT);
  expect(result!.response?.omittedNameCount).toBe(3);
});
