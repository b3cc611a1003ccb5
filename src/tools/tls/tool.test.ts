import { describe, expect, it } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import { describeHandshake } from '../../../test/support/canned-web';
import {
  createAuthority,
  createCertificate,
  getDateInDays,
  type CertificateOptions,
} from '../../../test/support/certificates';
import { runTool } from '../../../test/support/run-tool';
import type { TlsHandshake } from '../../ports/stream';
import { DAY_MS } from '../../text/time';
import { compareTlsRuns } from './changes';
import { tlsTool } from './tool';

const EXPIRED_ERROR = 'certificate has expired';
const UNKNOWN_ISSUER_ERROR = 'Trust anchor for certification path not found.';

const { root, intermediate } = createAuthority();

function createLeaf(options: CertificateOptions = {}) {
  return createCertificate({ sans: ['example.com'], issuer: intermediate, ...options });
}

const leaf = createLeaf();
const expiredLeaf = createLeaf({ notAfter: getDateInDays(-3.5) });

function createPrimitives(tls: Partial<TlsHandshake> | undefined) {
  return createCannedPrimitives({
    names: { 'example.com': ['192.0.2.1'] },
    hosts: { '192.0.2.1': { tcp: { 443: { tls } } } },
  });
}

async function inspectServer(
  tls: Partial<TlsHandshake>,
  { target = 'example.com', nowMs = Date.now() } = {},
) {
  const entry = await runTool(tlsTool, { target }, createPrimitives(tls), { now: () => nowMs });
  expect(entry.status).toBe('success');
  const result = entry.result!;
  const { verdicts, faults, chain } = result.inspection!;
  return {
    result,
    verdicts,
    faults,
    chain,
    summary: entry.summary,
    statuses: [verdicts.trust.status, verdicts.name.status, verdicts.dates.status],
    faultKinds: faults.map(({ kind }) => kind),
  };
}

describe('verdicts', () => {
  it('passes a good chain', async () => {
    expect(await inspectServer(describeHandshake([leaf, intermediate]))).toMatchObject({
      summary: { text: 'Trusted, expires in 60 days', tone: 'good' },
      statuses: ['trusted', 'match', 'valid'],
      faults: [],
    });
  });

  it('fails only the name of a good certificate for another name', async () => {
    const handshake = describeHandshake([createLeaf({ sans: ['example.org'] }), intermediate]);
    const { statuses, verdicts } = await inspectServer({ ...handshake, isAccepted: false });
    expect(statuses).toEqual(['trusted', 'mismatch', 'valid']);
    expect(verdicts.name.reason).toBe('The certificate is for example.org, not example.com.');
  });

  it('matches an address against IP SANs', async () => {
    const handshake = describeHandshake([
      createLeaf({ commonName: null, sans: ['192.0.2.1'] }),
      intermediate,
    ]);
    expect((await inspectServer(handshake, { target: '192.0.2.1' })).verdicts.name.status).toBe(
      'match',
    );
  });

  it('does not accept a name that appears only as the common name', async () => {
    const handshake = describeHandshake([
      createLeaf({ commonName: 'example.com', sans: [] }),
      intermediate,
    ]);
    expect((await inspectServer(handshake)).verdicts.name).toMatchObject({
      status: 'mismatch',
      reason: expect.stringContaining('common name'),
    });
  });

  it('leaves trust unknown when the system complains only of the dates', async () => {
    expect(
      await inspectServer(describeHandshake([expiredLeaf, intermediate], EXPIRED_ERROR)),
    ).toMatchObject({
      summary: { text: 'Expired 3 days ago', tone: 'bad' },
      statuses: ['unknown', 'match', 'expired'],
    });
  });

  it('fails trust as well as dates when the system names the issuer', async () => {
    const { summary } = await inspectServer(
      describeHandshake([expiredLeaf, intermediate], UNKNOWN_ISSUER_ERROR),
    );
    expect(summary.text).toBe('Not trusted, expired 3 days ago');
  });

  it('names a self-signed certificate', async () => {
    const handshake = describeHandshake([createLeaf({ issuer: undefined })], UNKNOWN_ISSUER_ERROR);
    expect(await inspectServer(handshake)).toMatchObject({
      statuses: ['self-signed', 'match', 'valid'],
      faults: [],
    });
  });

  it('does not say “Trusted” of a certificate that the system refuses for this name', async () => {
    const { summary } = await inspectServer({
      ...describeHandshake([leaf, intermediate]),
      isAccepted: false,
    });
    expect(summary).toEqual({ text: 'Not trusted', tone: 'bad' });
  });

  it('warns when expiry is near', async () => {
    const { summary } = await inspectServer(describeHandshake([leaf, intermediate]), {
      nowMs: Date.now() + 55 * DAY_MS,
    });
    expect(summary).toEqual({ text: 'Trusted, expires in 5 days', tone: 'warning' });
  });
});

describe('chain faults', () => {
  const expiredIssuer = createCertificate({
    commonName: 'Old CA',
    isCa: true,
    issuer: root,
    notAfter: getDateInDays(-2.5),
  });
  const chainWithExpiredIssuer = [createLeaf({ issuer: expiredIssuer }), expiredIssuer];

  it('names a missing intermediate', async () => {
    const { summary, faults } = await inspectServer(
      describeHandshake([leaf], UNKNOWN_ISSUER_ERROR),
    );
    expect(summary.text).toBe('Not trusted, intermediate missing');
    expect(faults[0]?.reason).toContain('Example Issuing CA');
  });

  it('names a missing intermediate that the system fetched by itself', async () => {
    const { summary } = await inspectServer(
      describeHandshake([createLeaf({ issuerUrl: 'http://ca.example/issuer' })]),
    );
    expect(summary).toEqual({
      text: 'Trusted, expires in 60 days, intermediate missing',
      tone: 'warning',
    });
  });

  it('finds no fault in a lone certificate that a trusted root signed', async () => {
    expect((await inspectServer(describeHandshake([createLeaf({ issuer: root })]))).faults).toEqual(
      [],
    );
  });

  it('shows a chain that is out of order as sent, with the right order', async () => {
    const { chain, faults } = await inspectServer(describeHandshake([leaf, root, intermediate]));
    expect(chain.map(({ fields }) => fields?.subject.commonName)).toEqual([
      'example.com',
      'Example Root CA',
      'Example Issuing CA',
    ]);
    expect(faults).toMatchObject([
      { kind: 'out-of-order', reason: expect.stringContaining('1, 3, 2') },
    ]);
  });

  it('names repeated and unrelated certificates', async () => {
    const chain = [leaf, leaf, intermediate, createAuthority().intermediate];
    expect((await inspectServer(describeHandshake(chain))).faultKinds).toEqual([
      'duplicate',
      'unrelated',
    ]);
  });

  it('fails the dates of a chain that an expired intermediate breaks', async () => {
    const { summary } = await inspectServer(
      describeHandshake(chainWithExpiredIssuer, EXPIRED_ERROR),
    );
    expect(summary).toEqual({ text: 'Issuer expired 2 days ago', tone: 'bad' });
  });

  it('only warns of an expired intermediate that the system did without', async () => {
    expect(await inspectServer(describeHandshake(chainWithExpiredIssuer))).toMatchObject({
      statuses: ['trusted', 'match', 'valid'],
      faultKinds: ['outdated-issuer'],
    });
  });

  it.each([0, 1])(
    'shows the rest of the chain when certificate %i cannot be parsed',
    async (index) => {
      const ders = [leaf.der, intermediate.der, root.der].with(index, Uint8Array.of(0x30, 0x80));
      const { chain, faultKinds } = await inspectServer({ chain: ders });
      expect(chain.map(({ fields }) => fields !== null)).toEqual(
        [true, true, true].with(index, false),
      );
      expect(faultKinds).toEqual(['unreadable']);
    },
  );
});

describe('the run', () => {
  it('reports version, cipher and ALPN as unknown when the system withholds them', async () => {
    const handshake = describeHandshake([expiredLeaf, intermediate], 'Chain validation failed');
    const { result } = await inspectServer({ ...handshake, version: null, cipher: null });
    expect(tlsTool.formatText(result)).toContain(
      'Version: Unknown\nCipher: Unknown\nALPN: Unknown',
    );
  });

  it.each([
    ['example.com', 'No secure connection could be set up'],
    ['example.com:444', 'Connection refused'],
    ['missing.example', 'No such name'],
  ])('fails for %s with “%s”', async (target, message) => {
    expect(await runTool(tlsTool, { target }, createPrimitives(undefined))).toMatchObject({
      status: 'failed',
      failure: { message },
    });
  });

  it('exports the chain as PEM in the order sent', async () => {
    const { result } = await inspectServer(describeHandshake([leaf, root, intermediate]));
    expect(tlsTool.toFile?.(result)).toMatchObject({
      name: 'example.com-chain.pem',
      content: leaf.pem + root.pem + intermediate.pem,
    });
  });

  it('exports one table row for each certificate', async () => {
    const { result } = await inspectServer(describeHandshake([leaf, intermediate]));
    expect(tlsTool.toTable?.(result).rows.map((row) => row.slice(0, 3))).toEqual([
      [1, 'Server', 'O=Example, CN=example.com'],
      [2, 'Intermediate', 'O=Example, CN=Example Issuing CA'],
    ]);
  });
});

describe('what changed', () => {
  async function listChanges(handshake: Partial<TlsHandshake>, nowMs = Date.now()) {
    const previous = await inspectServer(describeHandshake([leaf, intermediate, root]));
    return compareTlsRuns(previous, await inspectServer(handshake, { nowMs }))?.map(
      ({ text }) => text,
    );
  }

  it('ignores the countdown of days and the order of issuers', async () => {
    expect(
      await listChanges(describeHandshake([leaf, root, intermediate]), Date.now() + 5 * DAY_MS),
    ).toEqual([]);
  });

  it('describes a replaced certificate', async () => {
    const renewedLeaf = createLeaf({
      sans: ['www.example.com', 'example.com'],
      notAfter: getDateInDays(90),
    });
    expect(await listChanges(describeHandshake([renewedLeaf, intermediate]))).toEqual([
      'A different certificate',
      expect.stringMatching(/^Valid until: .+ \(was .+\)$/),
      'Now covers www.example.com',
      'The chain no longer includes “Example Root CA”',
    ]);
  });

  it('reports expiry, but not the values that it makes unknown', async () => {
    const handshake = {
      ...describeHandshake([leaf, intermediate, root], EXPIRED_ERROR),
      version: null,
      cipher: null,
    };
    expect(await listChanges(handshake, Date.now() + 63 * DAY_MS)).toEqual([
      'Dates: now “Expired 2 days ago”',
    ]);
  });
});
