import { expect, it } from 'vitest';
import {
  createAuthority,
  createCertificate,
  getDateInDays,
} from '../../../test/support/certificates';
import { parseCertificate } from './parse-certificate';
import { judgeChain } from './verdicts';

const EXPIRED_LEAF = createCertificate({
  sans: ['example.com'],
  issuer: createAuthority().intermediate,
  notAfter: getDateInDays(-3),
});

it.each([
  ['UNABLE_TO_VERIFY_LEAF_SIGNATURE', 'untrusted'],
  ['Trust anchor for certification path not found.', 'untrusted'],
  ['„Example CA“ Zertifikat wird nicht vertraut (OSStatus -67843)', 'untrusted'],
  ['„example.com“ Zertifikat ist abgelaufen (OSStatus -67818)', 'unknown'],
])('reads the trust in an expired chain that fails with "%s" as %s', (trustError, expected) => {
  const { trust } = judgeChain({
    host: 'example.com',
    certificates: [parseCertificate(EXPIRED_LEAF.der)],
    system: { isChainTrusted: false, isAccepted: false, trustError },
    nowMs: Date.now(),
  });

  expect(trust.status).toBe(expected);
});
