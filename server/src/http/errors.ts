import { Refusal, refusals } from '@island-ride/core/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

type Failure = Error & Partial<Pick<FastifyError, 'code' | 'statusCode'>>;

/** Socket errors, and PostgreSQL's classes for lost connections, exhaustion and shutdown. */
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENOTFOUND|08|53|57P|25P03)/;
/** pg gives its own connection errors no code. */
const OUTAGE_MESSAGE = /^Connection terminated|trying to connect|is not queryable/;

function toRefusal(error: Failure, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code = '', message } = error;
  if (statusCode === 413) return refusals.TOO_LARGE({ maxBytes: request.routeOptions.bodyLimit });
  if (statusCode < 500) return refusals.INVALID_INPUT({ cause: message });
  const isOutage = OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
  return isOutage ? refusals.UNAVAILABLE() : refusals.INTERNAL();
}

export function answerError(err: Failure, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, data } = toRefusal(err, request);
  if (status >= 500)
    request.log.error({ err, route: request.routeOptions.url }, 'A request failed');
  reply.status(status).send({ code, message, data });
}
