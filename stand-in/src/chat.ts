import type { ServerResponse } from 'node:http';
import { z } from 'zod';
import { answerTo } from './answers/index.ts';
import type { Behaviour } from './behaviour.ts';
import { MODEL, sendJson, UPSTREAM_ERROR } from './protocol.ts';
import { pace, tokenize } from './tokens.ts';

const contentPart = z.looseObject({ type: z.string(), text: z.string().optional() });

const chatRequestSchema = z.looseObject({
  messages: z
    .array(z.object({ role: z.string(), content: z.union([z.string(), z.array(contentPart)]) }))
    .min(1),
  stream: z.boolean().optional(),
});

const GARBAGE = 'Certainly! Here are some {ideas that are not JSON';
const REFUSAL = { content: null, refusal: 'I cannot help with that.' };
const HEADER = { id: 'chatcmpl-stand-in', created: 0, model: MODEL };

const event = (fields: object): string =>
  `data: ${JSON.stringify({ ...HEADER, object: 'chat.completion.chunk', ...fields })}\n\n`;
const deltaEvent = (delta: object, finishReason: string | null = null): string =>
  event({ choices: [{ index: 0, delta, finish_reason: finishReason }] });

interface Speech {
  tokens: string[];
  usage: object;
}

async function stream(
  response: ServerResponse,
  { tokens, usage }: Speech,
  behaviour: Behaviour,
): Promise<void> {
  const { mode, finishReason } = behaviour;
  const breaksOff = mode === 'drop' || mode === 'error_in_200';
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  response.write(deltaEvent({ role: 'assistant', ...(mode === 'refuse' && REFUSAL) }));

  for await (const due of pace(breaksOff ? tokens.slice(0, tokens.length / 2) : tokens, behaviour)) {
    if (response.destroyed) return;
    response.write(due.map((content) => deltaEvent({ content })).join(''));
  }

  if (mode === 'drop') response.write('\n', () => response.destroy());
  else if (mode === 'error_in_200') response.end(event(UPSTREAM_ERROR));
  else response.end(`${deltaEvent({}, finishReason)}${event({ choices: [], usage })}data: [DONE]\n\n`);
}

async function sendWhole(
  response: ServerResponse,
  { tokens, usage }: Speech,
  behaviour: Behaviour,
): Promise<void> {
  const { mode, finishReason } = behaviour;
  let content = '';
  for await (const due of pace(tokens, behaviour)) content += due.join('');

  if (mode === 'drop') return void response.destroy();
  if (mode === 'error_in_200') return sendJson(response, 200, UPSTREAM_ERROR);
  const message = { role: 'assistant', content, ...(mode === 'refuse' && REFUSAL) };
  const choices = [{ index: 0, message, finish_reason: finishReason }];
  sendJson(response, 200, { ...HEADER, object: 'chat.completion', choices, usage });
}

export function completeChat(response: ServerResponse, body: unknown, behaviour: Behaviour): Promise<void> {
  const request = chatRequestSchema.parse(body);
  const texts = request.messages.map(({ content }) =>
    typeof content === 'string' ? content : content.map(({ text }) => text ?? '').join(''),
  );
  const { mode, content } = behaviour;
  const said = mode === 'garbage' ? GARBAGE : (content ?? answerTo(texts.at(-1) ?? ''));
  const tokens = mode === 'refuse' ? [] : tokenize(said);
  const usage = { prompt_tokens: Math.ceil(texts.join('').length / 4), completion_tokens: tokens.length };
  return (request.stream && behaviour.streams ? stream : sendWhole)(response, { tokens, usage }, behaviour);
}
