import { setTimeout as sleep } from 'node:timers/promises';
import type { Behaviour } from './behaviour.ts';

// Close to a real tokenizer's count: a short word with its space, a few digits, or a run of punctuation.
const TOKEN = /[ _]?\p{L}{1,8}|\d{1,3}| ?[^\s\p{L}\d]{1,3}|\s+/gu;

export function tokenize(text: string): string[] {
  return text.match(TOKEN) ?? [];
}

/** Yields tokens as they fall due, on a fixed schedule so that timer delays do not add up. */
export async function* pace(
  tokens: readonly string[],
  { firstTokenMs, tokensPerSecond = Infinity }: Behaviour,
): AsyncGenerator<string[]> {
  const firstAt = performance.now() + firstTokenMs;
  const dueAt = (index: number): number => firstAt + (index * 1000) / tokensPerSecond;
  for (let next = 0; next < tokens.length;) {
    const wait = dueAt(next) - performance.now();
    if (wait > 0) await sleep(wait);
    const from = next++;
    while (next < tokens.length && dueAt(next) <= performance.now()) next++;
    yield tokens.slice(from, next);
  }
}
