import { rankReplies } from '@reply-coach/core';
import type { StandIn } from '../../stand-in/src/index.ts';
import type { ApiClient } from './client.ts';

export const REPLIES = [
  { style: 'flirty', text: 'you say that like you mind', why: 'Turns it around', odds: 70 },
  { style: 'bold', text: 'find out on friday', why: 'Makes a plan', odds: 55 },
  { style: 'playful', text: 'who told you', why: 'Plays along', odds: 55 },
  { style: 'confident', text: 'the good kind', why: 'Short and sure', odds: 60 },
];

/** A stand-in behaviour that says this answer to /generate. */
export function generated(changes: object = {}) {
  return { content: JSON.stringify({ stance: 'engage', note: null, replies: REPLIES, ...changes }) };
}

/** The data in the user message of the stand-in's latest call. */
export function lastPromptData(standIn: StandIn) {
  return JSON.parse(standIn.prompts.at(-1)!.messages!.at(-1)!.content as string);
}

/** Posts for a stream. `standing` is what a client would show just before the last line. */
export async function postStreamed(user: ApiClient, path: string, body: object) {
  const response = await user.post(path, body, { accept: 'application/x-ndjson' });
  const lines: any[] = response.body
    .trim()
    .split('\n')
    .map((line: string) => JSON.parse(line));
  const types = lines.map(({ type }) => type);
  const standing = lines.slice(types.lastIndexOf('reset') + 1, -1);
  const cards = rankReplies(standing.flatMap(({ option }) => option ?? []));
  return { ...response, lines, types, standing, cards, last: lines.at(-1) };
}
