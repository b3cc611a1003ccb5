import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import type { PurchaseState } from '../../../src/wire/billing';
import { createIntegerSchema, parseEnvironment, type Environment } from '../environment';

export type ProductIds = Record<PurchaseState['plan'], string>;

export interface AppleSettings {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
}

export interface GoogleSettings {
  packageName: string;
  serviceAccount: { email: string; privateKey: string };
  /** The `aud` and `email` claims of the ID token that Pub/Sub sends with a notification. */
  pushAudience: string;
  pushEmail: string;
}

export interface BillingSettings {
  /** Null when none of the store's variables is set. */
  apple: AppleSettings | null;
  google: GoogleSettings | null;
  productIds: ProductIds;
  checksPerHour: number;
  notificationsPerHour: number;
}

const serviceAccountSchema = v.object({
  type: v.literal('service_account'),
  client_email: v.string(),
  private_key: v.string(),
});

/** Throws unless `pem` is a private key of `keyType`. */
function validatePrivateKey(pem: string, keyType: 'ec' | 'rsa'): string {
  if (createPrivateKey(pem).asymmetricKeyType !== keyType) throw new Error(`Not an ${keyType} key`);
  return pem;
}

function readApplePrivateKey(path: string): string {
  return validatePrivateKey(readFileSync(path, 'utf8'), 'ec');
}

function readRootCertificates(paths: string): Buffer[] {
  return paths.split(',').map((path) => new X509Certificate(readFileSync(path.trim())).raw);
}

function readServiceAccount(path: string): GoogleSettings['serviceAccount'] {
  const account = v.parse(serviceAccountSchema, JSON.parse(readFileSync(path, 'utf8')));
  return {
    email: account.client_email,
    privateKey: validatePrivateKey(account.private_key, 'rsa'),
  };
}

/** Reports `message` instead of the error of `readFile`, which can quote a secret. */
function createFileSchema<Output>(
  readFile: (path: string) => Output,
  message: string,
): v.GenericSchema<string, Output> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return readFile(dataset.value);
      } catch {
        addIssue({ message });
        return NEVER;
      }
    }),
  );
}

const appleSchema = v.object(
  {
    APPLE_BUNDLE_ID: v.string(),
    APPLE_APP_ID: v.pipe(v.string(), v.digits('must be a number'), v.transform(Number)),
    APPLE_ISSUER_ID: v.string(),
    APPLE_KEY_ID: v.string(),
    APPLE_PRIVATE_KEY_FILE: createFileSchema(readApplePrivateKey, 'must name a readable .p8 key'),
    APPLE_ROOT_CERTIFICATE_FILES: createFileSchema(
      readRootCertificates,
      'must name readable certificates, separated by commas',
    ),
  },
  'is required with the other App Store settings',
);

const googleSchema = v.object(
  {
    GOOGLE_PACKAGE_NAME: v.string(),
    GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema(
      readServiceAccount,
      'must name a readable JSON key of a service account',
    ),
    GOOGLE_PUSH_AUDIENCE: v.string(),
    GOOGLE_PUSH_EMAIL: v.string(),
  },
  'is required with the other Google Play settings',
);

const commonSchema = v.object({
  PRODUCT_ID_MONTHLY: v.optional(v.string(), 'premium_monthly'),
  PRODUCT_ID_YEARLY: v.optional(v.string(), 'premium_yearly'),
  PRODUCT_ID_LIFETIME: v.optional(v.string(), 'premium_lifetime'),
  // A subscriber checks about once a day, so the default admits thousands behind one carrier NAT.
  BILLING_CHECKS_PER_HOUR: createIntegerSchema({ min: 1, max: 1e9, defaultValue: 300 }),
  BILLING_NOTIFICATIONS_PER_HOUR: createIntegerSchema({ min: 1, max: 1e9, defaultValue: 10_000 }),
});

/** Returns null when none of the schema's variables is set. A partial set is an error. */
function parseStoreVariables<Output>(
  schema: v.GenericSchema<unknown, Output> & { entries: v.ObjectEntries },
  environment: Environment,
): Output | null {
  const isConfigured = Object.keys(schema.entries).some((name) => environment[name]);
  return isConfigured ? parseEnvironment(schema, environment) : null;
}

export function parseBillingSettings(environment: Environment): BillingSettings {
  const apple = parseStoreVariables(appleSchema, environment);
  const google = parseStoreVariables(googleSchema, environment);
  const common = parseEnvironment(commonSchema, environment);
  return {
    apple: apple && {
      bundleId: apple.APPLE_BUNDLE_ID,
      appId: apple.APPLE_APP_ID,
      issuerId: apple.APPLE_ISSUER_ID,
      keyId: apple.APPLE_KEY_ID,
      privateKey: apple.APPLE_PRIVATE_KEY_FILE,
      rootCertificates: apple.APPLE_ROOT_CERTIFICATE_FILES,
    },
    google: google && {
      packageName: google.GOOGLE_PACKAGE_NAME,
      serviceAccount: google.GOOGLE_SERVICE_ACCOUNT_FILE,
      pushAudience: google.GOOGLE_PUSH_AUDIENCE,
      pushEmail: google.GOOGLE_PUSH_EMAIL,
    },
    productIds: {
      monthly: common.PRODUCT_ID_MONTHLY,
      yearly: common.PRODUCT_ID_YEARLY,
      lifetime: common.PRODUCT_ID_LIFETIME,
    },
    checksPerHour: common.BILLING_CHECKS_PER_HOUR,
    notificationsPerHour: common.BILLING_NOTIFICATIONS_PER_HOUR,
  };
}
