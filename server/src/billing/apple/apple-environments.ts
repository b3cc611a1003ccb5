import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import type { AppleSettings } from '../settings';

/**
 * App Review and TestFlight buy in the sandbox. The library's other environments, Xcode and
 * LocalTesting, skip the signature check and must never be added.
 */
const API_ORIGINS = [
  [Environment.PRODUCTION, 'https://api.storekit.apple.com'],
  [Environment.SANDBOX, 'https://api.storekit-sandbox.apple.com'],
] as const;

export interface AppleEnvironment {
  name: Environment;
  client: AppStoreServerAPIClient;
  /**
   * For receipts and notifications, which only identify a purchase. It validates the chain at the
   * signing date, because a receipt outlives the certificate that signed it.
   */
  offlineVerifier: SignedDataVerifier;
  /** For the API's answers, which grant premium. It validates the chain now, with OCSP. */
  onlineVerifier: SignedDataVerifier;
}

type LibraryResponse = Awaited<ReturnType<AppStoreServerAPIClient['makeFetchRequest']>>;

export function createAppleEnvironments(
  settings: AppleSettings,
  fetchFromStore: typeof fetch,
): AppleEnvironment[] {
  const { privateKey, keyId, issuerId, bundleId, appId, rootCertificates } = settings;
  return API_ORIGINS.map(([name, origin]) => {
    /** Replaces the library's transport, which has no timeout and no size limit. */
    class BoundedApiClient extends AppStoreServerAPIClient {
      protected override async makeFetchRequest(
        path: string,
        query: URLSearchParams,
        method: string,
        body: string | undefined,
        headers: Record<string, string>,
      ): Promise<LibraryResponse> {
        const response = await fetchFromStore(`${origin}${path}?${query}`, {
          method,
          body,
          headers,
        });
        // The library declares node-fetch's Response, and uses only `ok`, `status` and `json`.
        return response as unknown as LibraryResponse;
      }
    }

    return {
      name,
      client: new BoundedApiClient(privateKey, keyId, issuerId, bundleId, name),
      offlineVerifier: new SignedDataVerifier(rootCertificates, false, name, bundleId, appId),
      onlineVerifier: new SignedDataVerifier(rootCertificates, true, name, bundleId, appId),
    };
  });
}
