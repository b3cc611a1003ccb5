import { once } from 'node:events';
import { parseArgs } from 'node:util';
import getPort, { portNumbers } from 'get-port';
import { startServer } from '../../server/src/server';
import { parseSettings } from '../../server/src/settings';
import { sleep } from '../../src/net/abort';
import { prepareDevDatabase } from '../database/dev-database';
import { DEV_SERVICES_PATH, type DevServices } from '../dev-protocol';
import { spawnExpo } from '../expo-cli';
import { startProbeHost } from '../probe-host/start-probe-host';
import { runCommand } from './run-command';

const METRO_PORTS = portNumbers(8081, 8099);
const READY_POLL_INTERVAL_MS = 250;
const READY_POLL_LIMIT = 480;

async function waitUntilServing(appUrl: string): Promise<void> {
  for (let pollIndex = 0; pollIndex < READY_POLL_LIMIT; pollIndex++) {
    const response = await fetch(appUrl + DEV_SERVICES_PATH).catch(() => null);
    if (response?.ok) return;
    await sleep(READY_POLL_INTERVAL_MS);
  }
  throw new Error(`Metro did not start at ${appUrl}`);
}

await runCommand(async () => {
  // `--lan ADDRESS` names this computer's LAN address, and lets a phone reach Metro and the backend.
  const { lan: lanAddress } = parseArgs({ options: { lan: { type: 'string' } } }).values;
  const metroPort = await getPort({ port: METRO_PORTS });
  const appUrl = `http://localhost:${metroPort}`;

  const probeHost = await startProbeHost({
    allowedOrigins: [appUrl, `http://127.0.0.1:${metroPort}`],
  });
  const databaseUrl = await prepareDevDatabase().catch(
    (error: Error) => void console.warn(error.message),
  );
  const backend = await startServer(
    parseSettings({
      LOG_LEVEL: 'error',
      ...process.env,
      HOST: lanAddress ?? '127.0.0.1',
      PORT: '0',
      DATABASE_URL: databaseUrl,
    }),
  );

  const services: DevServices = {
    probeHostUrl: probeHost.url,
    apiUrl: process.env.API_URL ?? backend.url,
  };
  const metro = spawnExpo(
    [
      'start',
      '--web',
      '--dev-client',
      lanAddress ? '--lan' : '--localhost',
      '--port',
      String(metroPort),
    ],
    { DEV_SERVICES: JSON.stringify(services) },
    ['ignore', 'ignore', 'inherit'],
  );
  const metroExit = once(metro, 'exit');
  const stopMetro = (): void => void metro.kill();
  process.on('SIGINT', stopMetro).on('SIGTERM', stopMetro).on('exit', stopMetro);

  await Promise.race([
    waitUntilServing(appUrl).then(() => console.log(`The app is at ${appUrl}`)),
    metroExit,
  ]);
  const [exitCode] = (await metroExit) as [number | null];
  await Promise.all([probeHost.close(), backend.close()]);
  process.exit(exitCode ?? 0);
});
