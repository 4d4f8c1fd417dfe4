import { ERROR_STATUS, Refusal } from '@dos/core/api/errors';
import { limits } from '@dos/core/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isDanglingReference, isDatabaseDown, isUnwritable } from '../db/errors';

/** What to tell the user about anything that was thrown. */
export function toRefusal(error: Error & { code?: string; statusCode?: number }): Refusal {
  if (error instanceof Refusal) return error;
  switch (error.code ?? '') {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return new Refusal('too_large', `A request can hold ${limits.jsonBytes / 1024} KB at most.`);
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return new Refusal('invalid', 'The request body is not valid JSON.');
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return new Refusal('invalid', 'Send the request body as application/json.');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new Refusal('invalid', 'The request could not be read.');
  }
  if (isDanglingReference(error)) {
    return new Refusal('conflict', 'Something that this needs has just been removed.');
  }
  if (isUnwritable(error)) {
    return new Refusal('unavailable', 'The server cannot save anything just now. Try again later.');
  }
  return isDatabaseDown(error)
    ? new Refusal('unavailable', 'The service is unavailable just now. Try again in a moment.')
    : new Refusal('internal', 'Something went wrong on our side. Try again.');
}

export function replyWithError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, body } = toRefusal(error);
  const status = ERROR_STATUS[code];
  if (status >= 500 && !(error instanceof Refusal)) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  }
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  reply.code(status).send(body);
}
