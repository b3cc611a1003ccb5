import * as v from 'valibot';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { WHOIS_PATH, whoisResponseSchema, type WhoisResponse } from '../../src/wire/whois';
import type { RunningServer } from '../src/server';
import { startBackend, type ReplicaOptions, type TestBackend } from './backend';
import { startRegistry, type TestRegistry } from './registry';

export interface WhoisReplica {
  url: string;
  postQuery(query: unknown): Promise<Response>;
  /** Also checks the response against the wire schema. */
  lookUpQuery(query: string): Promise<WhoisResponse>;
}

export interface WhoisFixture {
  backend: TestBackend;
  registry: TestRegistry;
  startReplica(options?: ReplicaOptions): Promise<WhoisReplica>;
}

/** Gives each test of a file a new registry and empty tables. The database is created once. */
export function setUpWhoisFixture(): WhoisFixture {
  const servers: RunningServer[] = [];

  async function startReplica({
    environment,
    dependencies,
  }: ReplicaOptions = {}): Promise<WhoisReplica> {
    const server = await fixture.backend.startReplica({
      environment: { ...fixture.registry.environment, ...environment },
      dependencies: { registryNetwork: fixture.registry.network, ...dependencies },
    });
    servers.push(server);
    const postQuery = (query: unknown) =>
      fetch(server.url + WHOIS_PATH, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ query }),
      });
    return {
      url: server.url,
      postQuery,
      lookUpQuery: async (query) =>
        v.parse(whoisResponseSchema, await (await postQuery(query)).json()),
    };
  }

  const fixture = { startReplica } as WhoisFixture;
  beforeAll(async () => {
    fixture.backend = await startBackend();
  });
  beforeEach(async () => {
    fixture.registry = await startRegistry();
    await fixture.backend.database.query('DELETE FROM whois_cache');
    await fixture.backend.database.query('DELETE FROM budget_usage');
  });
  afterEach(async () => {
    await Promise.all(servers.splice(0).map((server) => server.close()));
    fixture.registry.close();
  });
  afterAll(() => fixture.backend.close());
  return fixture;
}
