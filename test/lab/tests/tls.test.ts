import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ADDRESSES, requirePrograms, runProbe, STALLING_PORT, startLab, type Lab } from '..';
import { formatPem } from '../../../src/net/x509/pem';
import type { HealthResult } from '../../../src/tools/health/result';
import type { TlsResult } from '../../../src/tools/tls/result';
import { runOpensslClient } from '../openssl';

const WEB_IPS = Object.values(ADDRESSES.web);

/** The failed verdict that each of OpenSSL's errors stands for. */
const VERDICTS_BY_OPENSSL_ERROR: Record<string, string> = {
  'certificate has expired': 'expired',
  'certificate is not yet valid': 'not-yet-valid',
  'certificate is not yet valid or the system clock is incorrect': 'not-yet-valid',
  'self-signed certificate': 'self-signed',
  'hostname mismatch': 'mismatch',
  'unable to get local issuer certificate': 'untrusted',
  'unable to verify the first certificate': 'untrusted',
};

let lab: Lab;

beforeAll(async () => {
  requirePrograms(['openssl']);
  lab = await startLab({ parts: ['dns', 'web'] });
});
afterAll(() => lab.stop());

function listFailedVerdicts({ inspection }: TlsResult): string[] {
  return Object.values(inspection!.verdicts)
    .filter(({ tone }) => tone === 'bad')
    .map(({ status }) => status);
}

async function expectSameAsOpenssl(result: TlsResult): Promise<void> {
  const { chain, connection } = result.inspection!;
  const { pem, verifyErrors, ...negotiation } = await runOpensslClient(
    lab,
    result.host,
    connection.ip,
  );
  expect(formatPem(chain)).toBe(pem);
  expect(connection).toMatchObject(negotiation);
  expect(new Set(listFailedVerdicts(result))).toEqual(
    new Set(verifyErrors.map((error) => VERDICTS_BY_OPENSSL_ERROR[error] ?? error)),
  );
}

/** The server check is the one caller that aims the inspector at each address of a name. */
async function inspectEachAddress(host: string): Promise<TlsResult[]> {
  const { entry } = await runProbe<HealthResult>(lab, 'health', host);
  return entry.resultJson.findings.flatMap(({ evidence }) =>
    evidence?.kind === 'tls' ? [evidence.result] : [],
  );
}

describe.concurrent('the TLS inspector', () => {
  it.each([
    ['a server that stalls', STALLING_PORT, 'No certificate arrived in time'],
    ['a port that speaks no TLS', 80, 'No secure connection could be set up'],
    ['a closed port', 444, 'Connection refused'],
  ])('fails for %s', async (_, port, resultSummary) => {
    const { entry } = await runProbe(lab, 'tls', 'example.com', { port });
    expect(entry).toMatchObject({ status: 'failed', resultSummary });
  });

  it.each(['mañana.example', ...WEB_IPS])('trusts %s, as openssl does', async (target) => {
    const { entry } = await runProbe<TlsResult>(lab, 'tls', target);
    expect(entry.resultSummary).toBe('Trusted, expires in 59 days');
    await expectSameAsOpenssl(entry.resultJson);
  });

  it.each([
    ['expired', ['expired'], []],
    ['not-yet-valid', ['not-yet-valid'], []],
    ['self-signed', ['self-signed'], []],
    ['wrong-name', ['mismatch'], []],
    ['a.wildcard', [], []],
    ['b.a.wildcard', ['mismatch'], []],
    ['incomplete-chain', ['untrusted'], ['missing-issuer']],
    ['out-of-order', [], ['out-of-order']],
  ])(
    'agrees with openssl on %s.example.com over IPv4 and IPv6',
    async (label, expectedVerdicts, expectedFaults) => {
      const results = await inspectEachAddress(`${label}.example.com`);
      expect(results.map(({ inspection }) => inspection?.connection.ip)).toEqual(WEB_IPS);
      for (const result of results) {
        expect(listFailedVerdicts(result)).toEqual(expectedVerdicts);
        expect(result.inspection?.faults.map(({ kind }) => kind)).toEqual(expectedFaults);
        await expectSameAsOpenssl(result);
      }
    },
  );
});
