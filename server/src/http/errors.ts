import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, notFound, unavailable } from '../apiError.ts';
import { causesOf } from './logging.ts';

/** A path outside the web folder, an unknown one, and an id that is too long to route. */
const NO_SUCH_PATH = [403, 404, 414];
const FOREIGN_KEY_VIOLATION = '23503';
/** Socket errors, and PostgreSQL's codes for a lost connection, too many of them, or a shutdown. */
const AWAY_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08|53300|57P)/;
/** The driver's own errors for the same have no code. */
const AWAY_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered a connection error)/;

/** Fastify's and the file server's own. A status on any other error is another service's, not our client's. */
function isHttpRefusal(error: unknown): error is FastifyError & { statusCode: number } {
  const { code = '', statusCode = 500, expose } = Object(error);
  return statusCode < 500 && (expose === true || String(code).startsWith('FST_'));
}

function classify(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  if (isHttpRefusal(error)) {
    const { validation: [issue] = [], statusCode, message } = error;
    if (issue) {
      const field = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
      return new ApiError('invalid_request', `${field}: ${issue.message}`);
    }
    if (statusCode === 413) return new ApiError('too_large', 'That is too large to send.');
    return NO_SUCH_PATH.includes(statusCode)
      ? notFound()
      : new ApiError('invalid_request', message, statusCode);
  }

  const causes = causesOf(error);
  // The row's owner or parent was deleted while the request ran.
  if (causes.some(({ code }) => code === FOREIGN_KEY_VIOLATION)) return notFound();
  if (causes.some(({ code = '', message }) => AWAY_CODE.test(code) || AWAY_MESSAGE.test(message))) {
    return unavailable('The service is not available right now. Try again in a moment.', error);
  }
  return Object.assign(new ApiError('internal', 'Something went wrong on our side. Try again.'), {
    cause: error,
  });
}

/** What to tell the client about any thrown value. Logs whatever is not the client's own mistake. */
export function toApiError(error: unknown, log: FastifyBaseLogger): ApiError {
  const answer = classify(error);
  if (answer.cause) log.error({ err: answer.cause, answer: answer.code }, 'Request failed');
  return answer;
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = toApiError(error, request.log);
  void reply.code(status).type('application/json').send(body);
}
