import type { ErrorBody, Outcome, StreamLine } from '@reply-coach/core';
import { fetch } from 'expo/fetch';
import { API_URL, REQUEST_TIMEOUT_MS } from '../config';
import { authorization, refusal } from './api';
import { ApiError } from './apiError';

export interface StreamOptions<Part> {
  idempotencyKey: string;
  /** Called with all the parts that stand, each time they change. */
  onParts: (parts: Part[]) => void;
}

async function* linesOf(body: ReadableStream<Uint8Array>): AsyncGenerator<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let unfinished = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (unfinished + decoder.decode(chunk.value, { stream: true })).split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines.filter(Boolean);
  }
}

async function readOutcome<Part, Result>(
  body: ReadableStream<Uint8Array>,
  onParts: (parts: Part[]) => void,
): Promise<Outcome<Result>> {
  let parts: Part[] = [];
  for await (const text of linesOf(body)) {
    const line = JSON.parse(text) as StreamLine<{ type: 'part' }, Result>;
    if (line.type === 'result') return line;
    if (line.type === 'error') throw new ApiError(line.code);
    parts = line.type === 'reset' ? [] : [...parts, line as Part];
    onParts(parts);
  }
  throw new ApiError('unreachable');
}

/** Uses Expo's fetch, because axios cannot stream on React Native. */
export async function postStreamed<Part, Result>(
  path: string,
  body: unknown,
  { idempotencyKey, onParts }: StreamOptions<Part>,
): Promise<Outcome<Result>> {
  const headers = {
    ...authorization(),
    Accept: 'application/x-ndjson',
    'Content-Type': 'application/json',
    'Idempotency-Key': idempotencyKey,
  };
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), REQUEST_TIMEOUT_MS);
  try {
    const init = { method: 'POST', headers, body: JSON.stringify(body), signal: deadline.signal };
    const response = await fetch(API_URL + path, init);
    if (response.ok && response.body) return await readOutcome(response.body, onParts);
    const reason = (await response.json().catch(() => null)) as ErrorBody | null;
    throw refusal(response.status, reason, headers.Authorization);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(deadline.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}
