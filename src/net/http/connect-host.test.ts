import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createCannedPrimitives } from '../../../test/canned/create-canned-primitives';
import type { CannedHost } from '../../../test/canned/network';
import { ProbeError } from '../../ports/probe-error';
import {
  connectHost,
  interleaveFamilies,
  type ConnectOptions,
  type StreamPrimitives,
} from './connect-host';

const IPV6 = '2001:db8::1';
const IPV4 = '192.0.2.1';
const OPEN_HOST: CannedHost = { tcp: { 80: {} } };

function createDualStackPrimitives(hosts: Record<string, CannedHost>) {
  return createCannedPrimitives({ names: { 'example.com': [IPV6, IPV4] }, hosts });
}

async function connect(primitives: StreamPrimitives, options: Partial<ConnectOptions> = {}) {
  const [connection] = await Promise.all([
    connectHost(primitives, { host: 'example.com', port: 80 }, { timeoutMs: 5000, ...options }),
    vi.runAllTimersAsync(),
  ]);
  return connection;
}

describe('connectHost', () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  it('opens only the preferred address when it answers', async () => {
    const primitives = createDualStackPrimitives({ [IPV6]: OPEN_HOST, [IPV4]: OPEN_HOST });
    expect(await connect(primitives)).toMatchObject({ ip: IPV6, fallbackMs: 0 });
    expect(primitives.getPeakSocketCount()).toBe(1);
  });

  it('falls back after 250 ms when the IPv6 path is silent, and closes that attempt', async () => {
    const primitives = createDualStackPrimitives({ [IPV4]: OPEN_HOST });
    const startedAtMs = Date.now();
    expect(await connect(primitives)).toMatchObject({ ip: IPV4, fallbackMs: 250 });
    expect(Date.now() - startedAtMs).toBeLessThan(300);
    expect(primitives.getOpenSocketCount()).toBe(1);
  });

  it('falls back at once when the first address refuses', async () => {
    const primitives = createDualStackPrimitives({ [IPV6]: { rttMs: 5 }, [IPV4]: OPEN_HOST });
    expect(await connect(primitives)).toMatchObject({ ip: IPV4, fallbackMs: 5 });
  });

  it('keeps a slow first attempt alive when the second fails', async () => {
    const primitives = createDualStackPrimitives({
      [IPV6]: { ...OPEN_HOST, rttMs: 900 },
      [IPV4]: {},
    });
    expect(await connect(primitives)).toMatchObject({ ip: IPV6, fallbackMs: 0 });
  });

  it('never leaves a fixed family', async () => {
    const primitives = createDualStackPrimitives({ [IPV4]: OPEN_HOST });
    await expect(connect(primitives, { family: 6 })).rejects.toMatchObject({ code: 'timeout' });
  });

  it('reports a refusal rather than the missing route of the other family', async () => {
    const primitives = createDualStackPrimitives({ [IPV4]: {} });
    const openStream: StreamPrimitives['openStream'] = (request) =>
      request.ip === IPV6
        ? Promise.reject(new ProbeError('no-route', 'ENETUNREACH'))
        : primitives.openStream(request);
    await expect(connect({ ...primitives, openStream })).rejects.toMatchObject({
      code: 'connection-refused',
    });
  });

  it('rejects with the abort reason and closes every attempt', async () => {
    const primitives = createDualStackPrimitives({});
    const controller = new AbortController();
    const reason = new Error('stopped');
    setTimeout(() => controller.abort(reason), 400);
    await expect(connect(primitives, { signal: controller.signal })).rejects.toBe(reason);
    expect(primitives.getOpenSocketCount()).toBe(0);
  });
});

describe('interleaveFamilies', () => {
  it('alternates the families, starting with the preferred one', () => {
    expect(interleaveFamilies([IPV6, '2001:db8::2', '2001:db8::3', IPV4])).toEqual([
      IPV6,
      IPV4,
      '2001:db8::2',
      '2001:db8::3',
    ]);
  });
});
