import { expect } from 'vitest';
import { readConversation } from '../read.ts';

/** A reading in one line: "turns | > mine | < theirs". Bare lines have no side worth checking. */
export function read(
  text: string,
  userName: string | null = 'Sam',
  matchAlias: string | null = null,
): string {
  const { outcome, reason, turns } = readConversation(text, { userName, matchAlias });
  const side = (speaker: string) => (reason === 'unlabelled' ? '' : speaker === 'me' ? '> ' : '< ');
  return [reason ?? outcome, ...turns.map((turn) => side(turn.speaker) + turn.text)].join(' | ');
}

export type Case = [name: string, paste: string, expected: string, userName?: string, matchAlias?: string];

export function check(...[, paste, expected, userName, matchAlias]: Case): void {
  expect(read(paste, userName, matchAlias)).toBe(expected);
  const even = (reading: string) => reading.replace(/[^\S\n]+/g, ' ');
  for (const space of ['\u00A0', '  ']) {
    expect(even(read(paste.replaceAll(' ', space), userName, matchAlias))).toBe(even(expected));
  }
}
