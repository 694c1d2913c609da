import type { ServerResponse } from 'node:http';

/** Reported in every answer, whatever model was asked for, so that no answer passes for an AI's. */
export const MODEL = 'stand-in';

export const UPSTREAM_ERROR = { error: { message: 'The stand-in was told to fail.', type: 'server_error' } };

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}
