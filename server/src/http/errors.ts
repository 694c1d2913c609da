import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, notFound } from '../apiError.ts';
import { causesOf } from './logging.ts';

const FOREIGN_KEY_VIOLATION = '23503';
/** Socket errors, and PostgreSQL's codes for a lost connection, too many of them, or a shutdown. */
const DATABASE_AWAY = /^(ECONN|EPIPE|ETIMEDOUT|08|53300|57P)/;

function refusalOfRequest({ validation, statusCode = 500, message }: FastifyError): ApiError | undefined {
  const [issue] = validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
    return new ApiError('invalid_request', `${field}: ${issue.message}`);
  }
  if (statusCode === 404) return notFound();
  if (statusCode === 413) return new ApiError('too_large', 'That is too large to send.');
  if (statusCode >= 400 && statusCode < 500) return new ApiError('invalid_request', message, statusCode);
  return undefined;
}

/** What to tell the client about any thrown value. Logs whatever is not the client's own mistake. */
export function toApiError(error: unknown, log: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;

  const codes = causesOf(error).map(({ code }) => String(code));
  const isFromFastify = codes[0]?.startsWith('FST_');
  const refusal = isFromFastify && refusalOfRequest(error as FastifyError);
  if (refusal) return refusal;
  // The row's owner or parent was deleted while the request ran.
  if (codes.includes(FOREIGN_KEY_VIOLATION)) return notFound();

  log.error({ err: error }, 'Request failed');
  return codes.some((code) => DATABASE_AWAY.test(code))
    ? new ApiError('unavailable', 'The service is not available right now. Try again in a moment.')
    : new ApiError('internal', 'Something went wrong on our side. Try again.');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = toApiError(error, request.log);
  void reply.code(status).type('application/json').send(body);
}
