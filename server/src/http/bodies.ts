import { LIMITS } from '@reply-coach/core';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../apiError.ts';

export const MAX_BODY_BYTES = 256 * 1024;
/** The longest valid list is a transcript of one-character turns. */
const MAX_LIST_ITEMS = LIMITS.conversation;

/** A body is JSON or empty: many clients name a content type on every call, with a body or without. */
export function acceptJsonBodies(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
  server.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, body, done) =>
    body.length === 0 || request.is404
      ? done(null)
      : done(new ApiError('invalid_request', 'Send JSON, with Content-Type: application/json.', 415)),
  );

  server.addHook('preValidation', async (request) => {
    // No handler sees a body that no schema has checked.
    if (request.routeOptions.schema?.body) refuseHugeLists(request.body);
    else request.body = undefined;
  });
}

/** Validation describes every bad item, which for a huge list would hold up all other requests. */
function refuseHugeLists(body: unknown): void {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) return;
  for (const [field, value] of Object.entries(body)) {
    if (Array.isArray(value) && value.length > MAX_LIST_ITEMS) {
      throw new ApiError('invalid_request', `${field}: has too many items`);
    }
  }
}
