import type { FastifyBaseLogger } from 'fastify';
import type { WhoisSettings } from './settings';
import { RegistryError, type Transport } from './transport/connection';

/** What the steps of one lookup share. */
export interface LookupContext {
  settings: WhoisSettings;
  transport: Transport;
  log: FastifyBaseLogger;
}

/** Logs a `RegistryError` and returns null in its place, so that the lookup can fall back. */
export async function catchRegistryError<Value>(
  { log }: LookupContext,
  request: Promise<Value>,
): Promise<Value | null> {
  try {
    return await request;
  } catch (error) {
    if (!(error instanceof RegistryError)) throw error;
    log.info({ reason: error.message }, 'Registry request failed');
    return null;
  }
}
