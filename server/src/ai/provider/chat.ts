import { createParser } from 'eventsource-parser';
import { badAnswer, ModelFailure, outage } from '../failure.ts';
import { type Endpoint, post, type Response, STAND_IN_MODEL } from './request.ts';

export interface ChatEndpoint extends Endpoint {
  tokenLimitField: 'max_completion_tokens' | 'max_tokens';
  /** Whether to send the answer's JSON Schema. The prompt describes the shape either way. */
  jsonSchema: boolean;
}

export interface ChatRequest {
  system: string;
  user: string;
  jpegs: readonly Buffer[];
  schema: { name: string; schema: object };
  signal: AbortSignal;
}

export interface ChatListener {
  onStandIn(): void;
  onText(text: string): void;
  onTokens(tokensIn: number, tokensOut: number): void;
}

type Message = { content?: string | null; refusal?: string | null };

/** A whole completion or one streamed chunk of it. */
interface Completion {
  model?: string;
  error?: unknown;
  choices?: { delta?: Message; message?: Message; finish_reason?: string | null }[];
  usage?: { prompt_tokens?: number; completion_tokens?: number } | null;
}

// Generous, because a reasoning model spends from the same allowance before it writes.
const TOKEN_LIMIT = 4000;
const MAX_ANSWER_LENGTH = 100_000;

function bodyOf(
  endpoint: ChatEndpoint,
  { system, user, jpegs, schema }: ChatRequest,
): Record<string, unknown> {
  const images = jpegs.map((jpeg) => ({
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` },
  }));
  return {
    messages: [
      { role: 'system', content: system },
      { role: 'user', content: images.length > 0 ? [{ type: 'text', text: user }, ...images] : user },
    ],
    stream: true,
    stream_options: { include_usage: true },
    [endpoint.tokenLimitField]: TOKEN_LIMIT,
    response_format: endpoint.jsonSchema
      ? { type: 'json_schema', json_schema: { ...schema, strict: true } }
      : null,
  };
}

async function readEvents(body: AsyncIterable<Uint8Array>, onData: (data: string) => void): Promise<void> {
  const parser = createParser({ onEvent: ({ data }) => onData(data) });
  const decoder = new TextDecoder();
  for await (const bytes of body) parser.feed(decoder.decode(bytes, { stream: true }));
}

async function readCompletion(response: Response, listener: ChatListener): Promise<void> {
  let ending: string | undefined;
  let length = 0;

  const take = ({ model, error, choices, usage }: Completion): void => {
    if (model === STAND_IN_MODEL) listener.onStandIn();
    if (usage) listener.onTokens(Number(usage.prompt_tokens ?? 0), Number(usage.completion_tokens ?? 0));
    const choice = choices?.[0];
    const message = choice?.delta ?? choice?.message;
    ending = choice?.finish_reason ?? ending ?? (choice?.message && 'stop');
    if (error || ending === 'error') throw outage('an error inside a 200');
    if (message?.refusal || ending === 'content_filter')
      throw new ModelFailure('refused', 'the model refused');
    if (typeof message?.content !== 'string') return;
    length += message.content.length;
    if (length > MAX_ANSWER_LENGTH) throw badAnswer('The answer was far too long.');
    listener.onText(message.content);
  };

  // Some servers ignore `stream` and answer in one piece.
  if (response.headers['content-type']?.includes('text/event-stream')) {
    await readEvents(response.body, (data) => {
      if (data === '[DONE]') ending ??= 'stop';
      else take(JSON.parse(data) as Completion);
    });
  } else {
    take((await response.body.json()) as Completion);
  }

  if (!ending) throw outage('the response ended without a finished answer');
  if (ending === 'length') throw badAnswer('The answer ran past the token limit.');
}

/** One chat-completions call, in the form that every OpenAI-compatible server accepts. */
export function streamChat(
  endpoint: ChatEndpoint,
  request: ChatRequest,
  listener: ChatListener,
): Promise<void> {
  const call = { path: '/chat/completions', body: bodyOf(endpoint, request), signal: request.signal };
  return post(endpoint, call, (response) => readCompletion(response, listener));
}
