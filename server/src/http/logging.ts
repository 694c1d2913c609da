import type { FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings.ts';

export interface LogStream {
  write(line: string): void;
}

/** The error and what caused it, outermost first. */
export function causesOf(error: unknown): NodeJS.ErrnoException[] {
  const chain: Error[] = [];
  for (let link = error; link instanceof Error && !chain.includes(link); link = link.cause) chain.push(link);
  return chain;
}

/** Messages can quote a query's parameters, a prompt or an address, so only kinds and code lines are kept. */
function describeError(error: unknown): { type: string; message: string; stack: string } {
  const chain = causesOf(error);
  const { stack = '', message = '' } = chain[0] ?? {};
  const messageAt = stack.indexOf(message);
  return {
    type: chain.map((link) => link.constructor.name).join(' < '),
    message: chain.flatMap((link) => link.code ?? []).join(' < '),
    stack: messageAt < 0 ? '' : stack.slice(messageAt + message.length).trim(),
  };
}

/** Log an error as `log.error({ err }, 'A constant message')`. */
export function loggerOptions(settings: Settings, stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level: settings.LOG_LEVEL,
    stream,
    serializers: {
      err: describeError,
      // The route's pattern stands in for the URL, which is the client's text.
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
    },
  };
}
