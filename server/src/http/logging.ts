import type { FastifyServerOptions } from 'fastify';

export const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

export interface LogOptions {
  level: (typeof LOG_LEVELS)[number];
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

/** The serializers are allowlists: client addresses, URLs, headers and bodies are never logged. */
export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: (error) => ({ type: error.name, message: error.message, stack: error.stack ?? '' }),
    },
  };
}
