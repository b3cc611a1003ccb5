import type { FastifyInstance } from 'fastify';
import { ECHO_PATH } from '../../../src/wire/echo';
import { getCallerAddress } from '../caller-address';

export function registerEchoRoutes(app: FastifyInstance): void {
  app.get(ECHO_PATH, (request, reply) => {
    reply.header('cache-control', 'no-store');
    return getCallerAddress(request);
  });
}
