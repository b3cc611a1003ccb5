/** Apple's status response has about 12 KB for each subscription. */
const MAX_RESPONSE_BYTES = 512 * 1024;

/** Carries every request to a store's API, token endpoint and signing keys. */
export interface StoreNetwork {
  fetch: typeof fetch;
  timeoutMs: number;
}

/** The timeout is shorter than the app's 15 seconds, so the app still gets an answer. */
export const systemStoreNetwork: StoreNetwork = { fetch, timeoutMs: 10_000 };

/** Limits each request in time and response size, and follows no redirect. */
export function createBoundedFetch(network: StoreNetwork): typeof fetch {
  return async (url, options) => {
    const response = await network.fetch(url, {
      ...options,
      redirect: 'error',
      signal: AbortSignal.timeout(network.timeoutMs),
    });
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of response.body ?? []) {
      byteCount += chunk.length;
      if (byteCount > MAX_RESPONSE_BYTES) {
        throw new Error(`The response exceeds ${MAX_RESPONSE_BYTES} bytes`);
      }
      chunks.push(chunk);
    }
    return new Response(byteCount > 0 ? Buffer.concat(chunks) : null, response);
  };
}

/** Bounds a task of several requests. The libraries' OCSP checks and retries take no signal. */
export async function limitDuration<Value>(
  task: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No answer within ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([task, deadline]);
  } finally {
    clearTimeout(timer);
  }
}
