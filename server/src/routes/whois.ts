import type { FastifyInstance } from 'fastify';
import { WHOIS_PATH, whoisRequestSchema, type WhoisResponse } from '../../../src/wire/whois';
import { parseRequest } from '../api-error';
import { HOUR_MS, type Budget } from '../budgets/budgets';
import type { ServerContext } from '../context';
import { scheduleRowExpiry } from '../db/expiry';
import { whoisCache } from '../db/schema/whois';
import { systemNetwork, type RegistryNetwork } from '../whois/transport/registry-network';
import { WhoisService } from '../whois/whois-service';

export function registerWhoisRoutes(
  app: FastifyInstance,
  context: ServerContext,
  network: RegistryNetwork = systemNetwork,
): void {
  const service = new WhoisService(context, network);
  const budget: Budget = {
    name: 'whois',
    limit: context.settings.whois.lookupsPerHour,
    windowMs: HOUR_MS,
  };
  scheduleRowExpiry(app, context, whoisCache);

  // A registry's refusal is an outcome in a 200, so that a 429 always means the caller's own budget.
  app.post(WHOIS_PATH, async (request): Promise<WhoisResponse> => {
    const { query } = parseRequest(whoisRequestSchema, request.body);
    await context.budgets.charge(request, budget);
    return service.lookUpQuery(query);
  });
}
