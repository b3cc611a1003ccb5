import { fileURLToPath } from 'node:url';
import Fastify from 'fastify';
import { registerErrorHandlers } from './api-error';
import type { StoreNetwork } from './billing/store-network';
import { Budgets } from './budgets/budgets';
import type { ServerContext } from './context';
import { Database } from './db/database';
import { scheduleRowExpiry } from './db/expiry';
import { budgetKeys, budgetUsage } from './db/schema/budgets';
import { createLoggingOptions, type LogStream } from './logging';
import { registerBillingRoutes } from './routes/billing';
import { registerEchoRoutes } from './routes/echo';
import { registerHealthRoutes } from './routes/health';
import { registerSpeedRoutes } from './routes/speed';
import { registerWhoisRoutes } from './routes/whois';
import type { Settings } from './settings';
import type { RegistryNetwork } from './whois/transport/registry-network';

/** Resolves to the same directory from `src/server.ts` and from the bundle `dist/main.js`. */
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
/** Frees the socket of a peer that vanished in the middle of a request. */
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
/** Bounds a request whose headers or body arrive a few bytes at a time. */
const REQUEST_TIMEOUT_MS = 120_000;
/** The largest JSON body is a signed store notification of a few tens of kilobytes. */
const MAX_JSON_BODY_BYTES = 128 * 1024;
/** Shorter than the ten seconds that container runtimes allow before SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 8000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;

/** The server's links to the outside. Each defaults to the real one. */
export interface ServerDependencies {
  now?: () => number;
  logStream?: LogStream;
  registryNetwork?: RegistryNetwork;
  storeNetwork?: StoreNetwork;
}

export interface RunningServer {
  url: string;
  /** Stops accepting connections, lets requests in progress finish, and closes the database. */
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  dependencies: ServerDependencies = {},
): Promise<RunningServer> {
  const app = Fastify({
    ...createLoggingOptions(settings.logLevel, dependencies.logStream),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: MAX_JSON_BODY_BYTES,
  });
  const now = dependencies.now ?? Date.now;
  const database = new Database(settings.databaseUrl, MIGRATIONS_DIRECTORY, app.log);
  const budgets = new Budgets(database, settings.budgetSecret, now);
  const context: ServerContext = { settings, database, budgets, log: app.log, now };

  app.addHook('onClose', () => database.close());
  scheduleRowExpiry(app, context, budgetKeys);
  scheduleRowExpiry(app, context, budgetUsage);
  registerErrorHandlers(app);

  registerHealthRoutes(app, context);
  registerEchoRoutes(app);
  registerSpeedRoutes(app, context);
  registerWhoisRoutes(app, context, dependencies.registryNetwork);
  await registerBillingRoutes(app, context, dependencies.storeNetwork);

  async function close(): Promise<void> {
    // Node closes only the connections that are idle now, not those whose response ends later.
    const idleTimer = setInterval(
      () => app.server.closeIdleConnections(),
      SHUTDOWN_POLL_INTERVAL_MS,
    );
    const deadlineTimer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await app.close();
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  try {
    await database.connect();
    return { url: await app.listen({ host: settings.host, port: settings.port }), close };
  } catch (error) {
    await close();
    throw error;
  }
}
