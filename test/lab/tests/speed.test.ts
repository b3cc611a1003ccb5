import { writeFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import {
  ADDRESSES,
  limitRate,
  PROJECT_ROOT,
  runProbe,
  startBackend,
  startLab,
  startProbe,
  type Lab,
  type RunningBackend,
} from '..';
import type { SpeedResult } from '../../../src/tools/speed/result';
import { PKI_DIRECTORY } from '../topology/certificates';

const PROXY_PORT = 8443;

let lab: Lab;
let backend: RunningBackend;

beforeAll(async () => {
  lab = await startLab({ parts: ['dns', 'web', 'backend'] });
  backend = await startBackend(lab);
});
afterAll(() => lab.stop());

async function shapeLink(options: Parameters<typeof limitRate>[2]): Promise<void> {
  const fault = await limitRate(lab, 'provider', options);
  onTestFinished(() => fault.remove());
}

/** Starts nginx on the web host with the shipped proxy settings, and returns its URL. */
async function startTlsProxy(): Promise<string> {
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (module) => `${module}_temp_path /run/nginx/${module};`,
  );
  const configuration = `daemon off; user root root; pid /run/nginx/api.pid; error_log stderr notice;
    events {}
    http {
      access_log off;
      ${temporaryPaths.join(' ')}
      upstream backend { server ${ADDRESSES.backend.ipv4}:${new URL(backend.url).port}; keepalive 64; }
      server {
        listen [::]:${PROXY_PORT} ssl ipv6only=off;
        ssl_certificate ${PKI_DIRECTORY}/valid+intermediate.chain;
        ssl_certificate_key ${PKI_DIRECTORY}/leaf.key;
        location / {
          proxy_pass http://backend;
          include "${PROJECT_ROOT}/server/deploy/nginx-proxy.conf";
        }
      }
    }`;
  writeFileSync(lab.resolveRunPath('web', 'nginx/api.conf'), configuration);
  await lab
    .spawn('web', ['nginx', '-e', 'stderr', '-c', '/run/nginx/api.conf'])
    .waitForOutput(/start worker process \d/);
  return `https://example.com:${PROXY_PORT}`;
}

/** Headers take about 6% of a shaped rate. The benchmark holds the figure to a tighter range. */
function expectRates({ downloadMbps, uploadMbps }: SpeedResult, shapedMbps: number): void {
  for (const mbps of [downloadMbps, uploadMbps]) {
    expect(mbps).toBeGreaterThan(shapedMbps * 0.75);
    expect(mbps).toBeLessThan(shapedMbps * 1.05);
  }
}

it('measures a shaped link through nginx and TLS', async () => {
  await shapeLink({ megabitsPerSecond: 20 });
  const env = { API_URL: await startTlsProxy() };

  const { entry } = await runProbe<SpeedResult>(lab, 'speed', '', {}, { env });

  expectRates(entry.resultJson, 20);
});

it('sees latency rise behind a long queue in each direction', async () => {
  await shapeLink({ megabitsPerSecond: 3, queueMs: 300 });

  const { entry } = await runProbe<SpeedResult>(
    lab,
    'speed',
    '',
    {},
    { env: { API_URL: backend.url } },
  );

  const { latencyMs, downloadLatencyMs, uploadLatencyMs } = entry.resultJson;
  expect(downloadLatencyMs).toBeGreaterThan(latencyMs! + 30);
  expect(uploadLatencyMs).toBeGreaterThan(latencyMs! + 30);
});

it('fails, and keeps the latency, when the server dies during the download', async () => {
  await shapeLink({ megabitsPerSecond: 20 });
  onTestFinished(async () => void (backend = await startBackend(lab)));
  const probe = startProbe<SpeedResult | null>(
    lab,
    'speed',
    '',
    {},
    { env: { API_URL: backend.url } },
  );
  await probe.waitForEntry(({ resultJson }) => resultJson?.phase === 'download');

  await backend.process.stop('SIGKILL');

  const { entry } = await probe.waitForExit();
  expect(entry.status).toBe('failed');
  expect(entry.resultSummary).toBe('Test server unreachable');
  expect(entry.resultJson?.latencyMs).toBeGreaterThan(0);
});
