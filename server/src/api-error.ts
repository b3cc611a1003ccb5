import type { FastifyError, FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { CommonErrorCode, ErrorBody } from '../../src/wire/error';
import { DatabaseUnavailableError } from './db/database';

/** Thrown by a route to answer with `statusCode` and an `ErrorBody`. */
export class ApiError<Code extends string = CommonErrorCode> extends Error {
  readonly statusCode: number;
  readonly code: Code;
  /** Sent as the Retry-After header. */
  readonly retryAfterSeconds: number | null;

  constructor(
    statusCode: number,
    code: Code,
    message: string,
    retryAfterSeconds: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
    this.statusCode = statusCode;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Parses a request's query or body, or throws a 400 that names the first invalid field. */
export function parseRequest<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const field = v.getDotPath(result.issues[0]) ?? 'body';
  throw new ApiError(400, 'invalid-request', `${field} is missing or invalid`);
}

function convertKnownError(error: FastifyError): ApiError<string> | null {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError(503, 'database-unavailable', 'The database is unavailable');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = error.statusCode === 413 ? 'payload-too-large' : 'invalid-request';
    return new ApiError(error.statusCode, code, `Request rejected with ${error.code}`);
  }
  return null;
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not-found', 'No route matches this method and path');
  });

  app.setErrorHandler((error: FastifyError, request, reply): ErrorBody => {
    let apiError = convertKnownError(error);
    if (apiError === null) {
      app.log.error({ err: error, route: request.routeOptions.url }, 'Route handler failed');
      apiError = new ApiError(500, 'internal-error', 'Internal server error');
    }
    if (apiError.retryAfterSeconds !== null) {
      reply.header('retry-after', apiError.retryAfterSeconds);
    }
    reply.code(apiError.statusCode);
    return { code: apiError.code, message: apiError.message };
  });
}
