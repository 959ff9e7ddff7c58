import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '@gym-finder/core/contract/refusals';

/** Socket errors, and the SQLSTATEs for a lost connection, a shutdown and a full house. */
const OUTAGE_CODES = /^(E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH)|08...|57P0.|53300)$/;
/** The `pg` driver gives these no code. */
const OUTAGE_MESSAGES = /^(Connection terminated|timeout exceeded when|Client has encountered)/;

function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message, cause } = error as NodeJS.ErrnoException;
  return OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(message) || isOutage(cause);
}

export function invalidField(field: string, fault: string): Refusal {
  return new Refusal('invalid_request', { field, message: `${field} ${fault}` });
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code = '' } = error;
  if (statusCode === 413) return new Refusal('request_too_large');
  if (statusCode < 500) {
    return code.startsWith('FST_ERR_CTP')
      ? invalidField('body', 'must be valid JSON')
      : invalidField('request', 'is malformed');
  }
  request.log.error({ err: error, req: request }, 'a request failed');
  return new Refusal(isOutage(error) ? 'service_unavailable' : 'internal_error');
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body } = refusalFor(error, request);
  if (body.retryAfterSeconds !== undefined) reply.header('retry-after', body.retryAfterSeconds);
  // Serialized here, so that no route's response schema can strip a refusal's details.
  reply.code(status).type('application/json; charset=utf-8').send(JSON.stringify(body));
}
