import { DrizzleQueryError } from 'drizzle-orm';
import { LogController, type FastifyServerOptions } from 'fastify';
import type { Settings } from './settings';

export interface LogStream {
  write(line: string): void;
}

/** Drops an error's extra properties, which can hold addresses, headers or query parameters. */
function serializeError(error: Error): { type: string; message: string; stack: string } {
  if (error instanceof DrizzleQueryError) {
    return serializeError(error.cause ?? new Error('Query failed'));
  }
  return { type: error.name, message: error.message, stack: error.stack ?? '' };
}

/** Fastify's defaults log each caller's address and URL. These options log neither. */
export function createLoggingOptions(
  level: Settings['logLevel'],
  stream: LogStream | undefined,
): Pick<FastifyServerOptions, 'logger' | 'logController' | 'childLoggerFactory'> {
  return {
    logController: new LogController({ disableRequestLogging: true }),
    // Requests are not logged, so they need no logger of their own.
    childLoggerFactory: (logger) => logger,
    logger: {
      level,
      stream,
      serializers: { req: ({ method }) => ({ method }), err: serializeError },
    },
  };
}
