import { describe, expect, it } from 'vitest';
import { createAuthority } from '../../../test/support/certificates';
import type { CertificateFields } from './certificate';
import { findChainFaults } from './chain-faults';
import { parseCertificate } from './parse-certificate';
import { judgeChain } from './verdicts';

const { root, intermediate } = createAuthority();

function listFaultKinds(der: Uint8Array, overrides: Partial<CertificateFields>): string[] {
  const certificate = parseCertificate(der);
  const evidence = {
    host: 'example.com',
    certificates: [{ ...certificate, fields: { ...certificate.fields!, ...overrides } }],
    system: { isChainTrusted: true, isAccepted: true, trustError: null },
    nowMs: Date.now(),
  };
  return findChainFaults(evidence, judgeChain(evidence).trust).map(({ kind }) => kind);
}

describe('findChainFaults', () => {
  it.each([
    [1024, ['weak']],
    [2048, []],
  ])('rates an RSA key of %i bits', (bitCount, expected) => {
    expect(
      listFaultKinds(intermediate.der, { key: { algorithm: 'RSA', bitCount, curve: null } }),
    ).toEqual(expected);
  });

  it('calls a SHA-1 signature weak', () => {
    expect(listFaultKinds(intermediate.der, { signatureAlgorithm: 'RSA with SHA-1' })).toEqual([
      'weak',
    ]);
  });

  it('ignores the hash of a root’s signature over itself', () => {
    expect(listFaultKinds(root.der, { signatureAlgorithm: 'RSA with SHA-1' })).toEqual([]);
  });
});
