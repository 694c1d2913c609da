import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { type Behaviour, type BehaviourInput, behaviourSchema } from './behaviour.ts';
import { completeChat } from './chat.ts';
import { generateImage } from './images.ts';
import { sendJson, UPSTREAM_ERROR } from './protocol.ts';

export type { BehaviourInput } from './behaviour.ts';

/** The body of one call, as it arrived. */
export type Prompt = { messages?: { role: string; content: unknown }[] } & Record<string, unknown>;

/** Each control is also a route under `url`, named in its comment. */
export interface StandIn {
  /** The base URL, ending in `/v1`. */
  url: string;
  /** The latest calls, oldest first. `GET /control/prompts` */
  prompts: readonly Prompt[];
  /** Sets how every call is treated from now on. `PUT /control/behaviour` */
  behave(behaviour: BehaviourInput): void;
  /** Changes the behaviour for one call each, in order. `POST /control/queue` with an array */
  queue(...behaviours: BehaviourInput[]): void;
  /** Back to answering at once, with an empty queue and log. `POST /control/reset` */
  reset(): void;
  close(): Promise<void>;
}

const PROMPTS_KEPT = 200;

export async function startStandIn({ port = 0, host = '127.0.0.1' } = {}): Promise<StandIn> {
  const prompts: Prompt[] = [];
  let standing = behaviourSchema.parse({});
  let queued: Behaviour[] = [];

  const behave = (behaviour: unknown): void => {
    standing = behaviourSchema.parse(behaviour);
  };
  const queue = (...behaviours: object[]): void => {
    queued.push(...behaviours.map((change) => behaviourSchema.parse({ ...standing, ...change })));
  };
  const reset = (): void => {
    behave({});
    queued = [];
    prompts.length = 0;
  };

  async function serveModel(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = (await json(request)) as Prompt;
    if (prompts.push(body) > PROMPTS_KEPT) prompts.shift();
    const behaviour = queued.shift() ?? standing;
    if (behaviour.mode === 'timeout') return;
    if (behaviour.mode === 'http_error') {
      response.writeHead(behaviour.status, { 'content-type': 'application/json', ...behaviour.headers });
      return void response.end(behaviour.content ?? JSON.stringify(UPSTREAM_ERROR));
    }
    if (request.url === '/v1/images/generations') return generateImage(response, behaviour);
    return completeChat(response, body, behaviour);
  }

  async function route(request: IncomingMessage, response: ServerResponse): Promise<void> {
    switch (`${request.method} ${request.url}`) {
      case 'POST /v1/chat/completions':
      case 'POST /v1/images/generations':
        return serveModel(request, response);
      case 'GET /v1/control/prompts':
        return sendJson(response, 200, prompts);
      case 'PUT /v1/control/behaviour':
        behave(await json(request));
        break;
      case 'POST /v1/control/queue':
        queue(...z.array(z.looseObject({})).parse(await json(request)));
        break;
      case 'POST /v1/control/reset':
        reset();
        break;
      default:
        return sendJson(response, 404, { error: { message: 'No such route.' } });
    }
    response.writeHead(204).end();
  }

  const server = createServer((request, response) => {
    route(request, response).catch((error: Error) => {
      if (response.headersSent) response.destroy();
      else sendJson(response, 400, { error: { message: error.message } });
    });
  });
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}/v1`,
    prompts,
    behave,
    queue,
    reset,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
