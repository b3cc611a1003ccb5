import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';
import { createDevMiddleware } from '../../../dev/dev-middleware';
import type { DevState } from '../../../dev/dev-protocol';
import type { DesktopOptions } from '../../../dev/probe-host/desktop-module';
import { startProbeHost } from '../../../dev/probe-host/start-probe-host';

const NXDOMAIN_RESPONSE_FLAGS = 0x8183;

export interface AppServerOptions extends DesktopOptions {
  apiUrl?: string;
  devState: Partial<DevState>;
}

/** A loopback resolver that knows no names, so that look-ups never leave the machine. */
export async function startEmptyResolver() {
  const socket = createSocket('udp4');
  socket.on('message', (query, client) => {
    query.writeUInt16BE(NXDOMAIN_RESPONSE_FLAGS, 2);
    socket.send(query, client.port, client.address);
  });
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  return { address: { ip: '127.0.0.1', port: socket.address().port }, close: () => socket.close() };
}

/** Serves the web export with a probe host of its own, as `npm run dev` does with Metro. */
export async function startAppServer({ apiUrl, devState, ...desktopOptions }: AppServerOptions) {
  const stateDirectory = await mkdtemp(join(tmpdir(), 'dev-state-'));
  const statePath = join(stateDirectory, 'state.json');
  await writeFile(statePath, JSON.stringify(devState));

  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const probeHost = await startProbeHost({ ...desktopOptions, allowedOrigins: [url] });
  const handleDevRequest = createDevMiddleware(
    { probeHostUrl: probeHost.url, apiUrl: apiUrl ?? null },
    statePath,
  );
  const serveExport = sirv(process.env.WEB_EXPORT_DIRECTORY, { single: true });
  server.on('request', (request, response) =>
    handleDevRequest(request, response, () => serveExport(request, response)),
  );

  async function close() {
    server.close().closeAllConnections();
    await probeHost.close();
    await rm(stateDirectory, { recursive: true });
  }

  return { url, close };
}
