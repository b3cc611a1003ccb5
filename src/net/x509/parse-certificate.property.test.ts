import * as fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { createAuthority, createCertificate } from '../../../test/support/certificates';
import { certificateSchema } from './certificate';
import { findChainFaults } from './chain-faults';
import { parseCertificate } from './parse-certificate';
import { judgeChain } from './verdicts';

const { intermediate } = createAuthority();
const { der } = createCertificate({
  sans: ['example.com', '2001:db8::1'],
  issuer: intermediate,
  issuerUrl: 'http://ca.example/issuer',
});

const corruptedDerArbitrary = fc
  .array(fc.tuple(fc.nat(der.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 })
  .map((mutations) => {
    const bytes = der.slice();
    for (const [index, byte] of mutations) bytes[index] = byte;
    return bytes;
  });

describe('a corrupted certificate', () => {
  it('parses to a storable value, and is never trusted against the system’s verdict', async () => {
    const system = { isChainTrusted: false, isAccepted: false, trustError: null };
    await fc.assert(
      fc.property(
        fc.oneof(corruptedDerArbitrary, fc.uint8Array()),
        fc.constantFrom('example.com', '2001:db8::1'),
        (bytes, host) => {
          const certificate = parseCertificate(bytes);
          expect(v.parse(certificateSchema, JSON.parse(JSON.stringify(certificate)))).toEqual(
            certificate,
          );
          const evidence = { host, certificates: [certificate], system, nowMs: Date.now() };
          const { trust } = judgeChain(evidence);
          expect(trust.status).not.toBe('trusted');
          expect(() => findChainFaults(evidence, trust)).not.toThrow();
        },
      ),
    );
  });
});
