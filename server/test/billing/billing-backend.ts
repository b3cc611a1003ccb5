import { X509Certificate } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { BUNDLE_ID } from '../../../src/config/app-identity';
import { STORE_NOTIFICATIONS_PATH, VERIFY_PURCHASE_PATH } from '../../../src/wire/billing';
import type { Environment } from '../../src/environment';
import { startBackend, type ReplicaOptions } from '../backend';
import { APPLE_APP_ID, APPLE_ISSUER_ID, startFakeAppStore } from './fake-app-store';
import { PUSH_AUDIENCE, PUSH_EMAIL, startFakeGooglePlay } from './fake-google-play';
import type { Fault, LocalServer } from './local-server';

export const INVALID_RECEIPT = { httpStatus: 422, code: 'invalid-receipt' };
export const STORE_UNAVAILABLE = { httpStatus: 503, code: 'store-unavailable' };
export const UNAUTHENTICATED = { httpStatus: 401, code: 'unauthenticated' };
export const ACCEPTED = { httpStatus: 204 };

export type BillingBackend = Awaited<ReturnType<typeof startBillingBackend>>;

interface BillingReplicaOptions {
  environment?: Environment;
  timeoutMs?: number;
  now?: () => number;
}

/** Applies `fault` until the current test ends. */
export function injectFault(server: LocalServer, fault: Fault): void {
  server.fault = fault;
  onTestFinished(() => void (server.fault = null));
}

/** Resolves with the fields of the response body, plus `httpStatus`. */
async function postJson(
  url: string,
  body: unknown,
  headers = {},
): Promise<Record<string, unknown>> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return { httpStatus: response.status, ...JSON.parse((await response.text()) || '{}') };
}

/** Starts the real server with both stores configured, and every store host on loopback. */
export async function startBillingBackend() {
  const [apple, google] = await Promise.all([startFakeAppStore(), startFakeGooglePlay()]);
  const serversByOrigin = new Map([
    ['https://api.storekit.apple.com', apple.productionServer],
    ['https://api.storekit-sandbox.apple.com', apple.sandboxServer],
    ['https://androidpublisher.googleapis.com', google.apiServer],
    ['https://oauth2.googleapis.com', google.tokenServer],
    ['https://www.googleapis.com', google.keyServer],
  ]);

  const fetchFromLoopback: typeof fetch = (url, options) => {
    const { origin, pathname, search } = new URL(String(url));
    const server = serversByOrigin.get(origin);
    if (!server) throw new Error(`No local server replaces ${origin}`);
    return fetch(server.url + pathname + search, options);
  };

  const keyDirectory = mkdtempSync(join(tmpdir(), 'billing-keys-'));
  function writeKeyFile(name: string, content: string | Buffer): string {
    writeFileSync(join(keyDirectory, name), content);
    return join(keyDirectory, name);
  }
  const appleEnvironment = {
    APPLE_BUNDLE_ID: BUNDLE_ID,
    APPLE_APP_ID: String(APPLE_APP_ID),
    APPLE_ISSUER_ID,
    APPLE_KEY_ID: 'TESTKEY001',
    APPLE_PRIVATE_KEY_FILE: writeKeyFile('apple.p8', apple.apiKeyPem),
    APPLE_ROOT_CERTIFICATE_FILES: writeKeyFile(
      'root.cer',
      new X509Certificate(apple.authority.root.pem).raw,
    ),
  };
  const googleEnvironment = {
    GOOGLE_PACKAGE_NAME: BUNDLE_ID,
    GOOGLE_SERVICE_ACCOUNT_FILE: writeKeyFile('google.json', JSON.stringify(google.serviceAccount)),
    GOOGLE_PUSH_AUDIENCE: PUSH_AUDIENCE,
    GOOGLE_PUSH_EMAIL: PUSH_EMAIL,
  };

  function createOptions({
    environment,
    timeoutMs = 20_000,
    now,
  }: BillingReplicaOptions): ReplicaOptions {
    return {
      environment: {
        TRUSTED_PROXIES: '127.0.0.1',
        ...appleEnvironment,
        ...googleEnvironment,
        ...environment,
      },
      dependencies: { now, storeNetwork: { fetch: fetchFromLoopback, timeoutMs } },
    };
  }

  function createClient(url: string) {
    return {
      url,
      verifyReceipt: (receipt: unknown, headers = {}) =>
        postJson(url + VERIFY_PURCHASE_PATH, receipt, headers),
      sendAppleNotification: (body: unknown) =>
        postJson(`${url}${STORE_NOTIFICATIONS_PATH}/apple`, body),
      sendGoogleNotification: (fields: object, idToken: string | null = google.createIdToken()) =>
        postJson(
          `${url}${STORE_NOTIFICATIONS_PATH}/google`,
          google.createPushBody(fields),
          idToken === null ? {} : { authorization: `Bearer ${idToken}` },
        ),
    };
  }

  const backend = await startBackend(createOptions({}));
  return {
    ...backend,
    ...createClient(backend.url),
    apple,
    google,
    appleEnvironment,
    googleEnvironment,

    /** A new replica shares the database, and has cached no OCSP result or access token. */
    async startReplica(options: BillingReplicaOptions = {}) {
      return createClient((await backend.startReplica(createOptions(options))).url);
    },

    async close(): Promise<void> {
      [...serversByOrigin.values(), apple.authority.ocspServer].forEach((server) => server.close());
      rmSync(keyDirectory, { recursive: true });
      await backend.close();
    },
  };
}
