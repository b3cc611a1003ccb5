import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { PRODUCT_IDS } from '../../../src/config/app-identity';
import { AppleVerifier } from '../../src/billing/apple/apple-verifier';
import { InvalidReceiptError, UnauthenticatedError } from '../../src/billing/store-verifier';
import { encodeJwtPart } from './local-server';

const jwtPartArbitrary = fc
  .dictionary(
    fc.constantFrom('alg', 'x5c', 'data', 'environment', 'bundleId', 'signedDate'),
    fc.oneof(fc.jsonValue(), fc.constantFrom('none', 'Xcode', 'LocalTesting', 'org.example.app')),
  )
  .map(encodeJwtPart);
const unsignedJwtArbitrary = fc.oneof(
  fc.string(),
  fc
    .tuple(jwtPartArbitrary, jwtPartArbitrary, fc.constantFrom('', 'AAAA'))
    .map((parts) => parts.join('.')),
);

const verifier = new AppleVerifier(
  {
    bundleId: 'org.example.app',
    appId: 1,
    issuerId: '',
    keyId: '',
    privateKey: '',
    rootCertificates: [],
  },
  PRODUCT_IDS,
  () => Promise.reject(new Error('Unexpected store request')),
);

it('an unsigned token is always an invalid receipt', async () => {
  await fc.assert(
    fc.asyncProperty(unsignedJwtArbitrary, async (token) => {
      const receipt = { store: 'apple', productId: PRODUCT_IDS.monthly, token } as const;
      await expect(verifier.readReceipt(receipt)).rejects.toThrow(InvalidReceiptError);
    }),
  );
});

it('an unsigned notification is always unauthenticated', async () => {
  await fc.assert(
    fc.asyncProperty(unsignedJwtArbitrary, async (signedPayload) => {
      const request = { headers: {}, body: { signedPayload } };
      await expect(verifier.readNotification(request)).rejects.toThrow(UnauthenticatedError);
    }),
  );
});
