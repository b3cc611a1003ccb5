import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  DOWNLOAD_PATH,
  downloadQuerySchema,
  LATENCY_PATH,
  MAX_PAYLOAD_BYTES,
  PAYLOAD_CONTENT_TYPE,
  RECEIVED_BYTES_HEADER,
  UPLOAD_PATH,
} from '../../../src/wire/speed';
import { ApiError, parseRequest } from '../api-error';
import { HOUR_MS } from '../budgets/budgets';
import type { ServerContext } from '../context';
import { ignoreDatabaseOutage } from '../db/database';
import { countStreamBytes, createPayloadStream } from '../speed/payload';

/** The least that a payload costs, so that the byte budget also bounds the request rate. */
const MIN_CHARGE_BYTES = 50_000;

function getUploadLength(request: FastifyRequest): number {
  const contentLength = request.headers['content-length'];
  if (contentLength === undefined) {
    throw new ApiError(411, 'invalid-request', 'Content-Length is required');
  }
  if (Number(contentLength) > MAX_PAYLOAD_BYTES) {
    throw new ApiError(413, 'payload-too-large', `Content-Length exceeds ${MAX_PAYLOAD_BYTES}`);
  }
  return Number(contentLength);
}

export function registerSpeedRoutes(app: FastifyInstance, context: ServerContext): void {
  const budget = { name: 'speed', limit: context.settings.speedBytesPerHour, windowMs: HOUR_MS };

  async function chargeBytes(request: FastifyRequest, byteCount: number): Promise<void> {
    const amount = Math.max(byteCount, MIN_CHARGE_BYTES);
    await context.budgets.charge(request, budget, amount).catch(ignoreDatabaseOutage);
  }

  app.get(LATENCY_PATH, (_request, reply) => {
    reply.code(204).header('cache-control', 'no-store').send();
  });

  app.get(DOWNLOAD_PATH, { exposeHeadRoute: false }, async (request, reply) => {
    const { bytes } = parseRequest(downloadQuerySchema, request.query);
    await chargeBytes(request, bytes);
    return reply
      .headers({
        'content-type': PAYLOAD_CONTENT_TYPE,
        'content-length': bytes,
        'cache-control': 'no-store, no-transform',
        'x-accel-buffering': 'no',
      })
      .send(createPayloadStream(bytes));
  });

  // The upload has its own scope, in which bodies are left unparsed for the handler to count.
  app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
    // Without this header Node would drain the body of a refused upload, outside any budget.
    scope.addHook('onError', async (_request, reply) => void reply.header('connection', 'close'));
    scope.post(UPLOAD_PATH, async (request, reply) => {
      const declaredBytes = getUploadLength(request);
      // The body is read during the charge, so that a slow database does not lower the rate.
      const [receivedBytes] = await Promise.all([
        countStreamBytes(request.raw),
        chargeBytes(request, declaredBytes),
      ]);
      return reply.code(204).header(RECEIVED_BYTES_HEADER, receivedBytes).send();
    });
  });
}
