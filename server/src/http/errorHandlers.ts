import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { InvalidCredentialError } from '../errors';

/** A `RateLimitError` and the 416 error of `@fastify/static` carry response headers. */
type RouteError = FastifyError & { headers?: Record<string, string> };

export function handleError(
  error: RouteError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const statusCode = error.statusCode ?? 500;
  const isServerError = statusCode >= 500;
  if (isServerError) {
    request.log.error({ err: error }, 'request failed');
  } else if (error instanceof InvalidCredentialError) {
    request.log.info({ reason: error.message }, 'credential refused');
  }
  return reply
    .code(statusCode)
    .headers(error.headers ?? {})
    .send({ message: isServerError ? STATUS_CODES[statusCode] : error.message });
}

/** Replaces Fastify's handler, which logs the requested URL. */
export function handleNotFound(_request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return reply.code(404).send({ message: STATUS_CODES[404] });
}
