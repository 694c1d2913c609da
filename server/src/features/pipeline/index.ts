import { PassThrough } from 'node:stream';
import type { Outcome, StreamLine } from '@reply-coach/core';
import { outcomeOf } from '@reply-coach/core/schemas';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { toApiError } from '../../http/errors.ts';
import type { Api } from '../../http/feature.ts';
import { sha256 } from '../../secrets.ts';
import type { Action } from './action.ts';
import { type Caller, perform } from './perform.ts';

export type { Action, Workbench } from './action.ts';

const NDJSON = 'application/x-ndjson';

const headers = z.looseObject({
  'idempotency-key': z.string().min(1).max(255).optional().describe('The same key gives the same result'),
});

/** Spread into the schema of every route that runs an action. */
export function actionSchema<Result>(result: z.ZodType<Result>): {
  headers: typeof headers;
  response: { 200: z.ZodType<Outcome<Result>> };
} {
  return { headers, response: { 200: outcomeOf(result) } };
}

export type RunAction = <Draft, Result extends { id: string }, Part>(
  request: FastifyRequest,
  reply: FastifyReply,
  action: Action<Draft, Result, Part>,
) => Promise<void>;

function idempotencyOf({ headers, url, body }: FastifyRequest): Caller<never>['idempotency'] {
  const key = headers['idempotency-key'];
  if (typeof key !== 'string') return undefined;
  return { keyHash: sha256(key), requestHash: sha256(JSON.stringify([key, url, body])) };
}

async function respond<Draft, Result extends { id: string }, Part>(
  dependencies: Dependencies,
  request: FastifyRequest,
  reply: FastifyReply,
  action: Action<Draft, Result, Part>,
): Promise<void> {
  let lines: PassThrough | undefined;
  // The stream opens with its first line, so a failure before that keeps its HTTP status.
  const write = (line: StreamLine<Part, Result>): PassThrough => {
    if (!lines)
      void reply
        .type(NDJSON)
        .header('x-accel-buffering', 'no')
        .send((lines = new PassThrough()));
    lines.write(`${JSON.stringify(line)}\n`);
    return lines;
  };
  const send = request.headers.accept?.includes(NDJSON) ? write : undefined;
  const log = request.log.child({ action: request.routeOptions.url });

  try {
    const caller = { userId: request.userId, idempotency: idempotencyOf(request), log, send };
    const outcome = await perform(dependencies, action, caller);
    if (send) write({ type: 'result', ...outcome }).end();
    else void reply.send(outcome);
  } catch (error) {
    if (!lines) throw error;
    write({ type: 'error', ...toApiError(error, log).body }).end();
  }
}

/** An action runs to its end even if the client leaves, and the server waits for it before closing. */
export function actionRunner(api: Api, dependencies: Dependencies): RunAction {
  const running = new Set<Promise<void>>();
  api.addHook('onClose', async () => void (await Promise.allSettled(running)));

  return async (request, reply, action) => {
    const responding = respond(dependencies, request, reply, action);
    running.add(responding);
    await responding.finally(() => running.delete(responding));
    await reply;
  };
}
