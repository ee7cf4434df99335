import { PhotoError, UnknownAnswerError } from '@potato/diagnosis';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorCode, errorMessage, notFound, Refusal, rootCause, storageFull } from '../errors.ts';

const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
const PARENT_ROW_GONE = '23503';
/** The network's errors, then PostgreSQL's: connection, rollback, resources, shutdown, I/O, read-only. */
const PASSING_FAULT =
  /^(ECONN\w+|E\w+UNREACH|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|(08|40|53|57|58)\w{3}|25006)$/;
/** The driver gives these no code. */
const LOST_CONNECTION = /connection terminated|timeout exceeded when trying to connect/i;

function isPassingFault(error: unknown): boolean {
  const code = errorCode(error);
  if (code) return PASSING_FAULT.test(code);
  return error instanceof DrizzleQueryError || LOST_CONNECTION.test(errorMessage(rootCause(error)));
}

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof PhotoError) return new Refusal(error.code, error.message);
  if (error instanceof UnknownAnswerError) {
    return new Refusal('invalid_input', 'There is no such question, or no such answer to it.');
  }
  if (error.validationContext === 'params') return notFound('record');
  if (error.validation) {
    const problems = error.validation.map(({ instancePath, message }) =>
      [instancePath.slice(1), message].filter(Boolean).join(': '),
    );
    return new Refusal('invalid_input', problems.slice(0, 5).join('; '));
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('invalid_input', error.message);
  }
  if (errorCode(error) === PARENT_ROW_GONE) return notFound('record');
  if (DISK_FULL.test(errorCode(error) ?? '')) return storageFull();
  if (isPassingFault(error)) {
    return new Refusal('unavailable', 'The database is not answering. Try again shortly.', 5);
  }
  return new Refusal('internal', 'Something went wrong on the server.');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, retryAfterSeconds } = toRefusal(error);
  if (status >= 500) request.log.error({ err: error }, 'A request failed');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply.status(status).type('application/json').send({ code, message });
}

export function handleUnknownRoute({ server, url }: FastifyRequest, reply: FastifyReply): never {
  const allowed = (['GET', 'POST', 'PATCH', 'DELETE'] as const).filter((method) => {
    const route = server.findRoute({ method, url });
    return route && !('*' in route.params);
  });
  if (allowed.length === 0) throw notFound('route');
  reply.header('allow', allowed.join(', '));
  throw new Refusal('method_not_allowed', `This route takes ${allowed.join(', ')}.`);
}
