import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  countSignals,
  looksLikeConversation,
  MEDIA_TURN,
  readConversation,
  writeConversation,
} from '../index.ts';
import { turnSchema } from '../schemas/index.ts';

const cases = readFileSync(new URL('../../../eval/cases/pastes.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const summarise = (text: string, paste: any) => {
  const { outcome, turns } = readConversation(text, paste);
  return {
    id: paste.id,
    outcome,
    turns: turns.map((turn) => `${turn.speaker}: ${turn.text.replace(/\s+/g, ' ').toLowerCase()}`),
  };
};

it.each<[string, (text: string) => string]>([
  ['LF', (text) => text.replaceAll('\r\n', '\n')],
  ['CRLF', (text) => text.replace(/\r?\n/g, '\r\n')],
  ['CR', (text) => text.replace(/\r?\n/g, '\r')],
  [
    'mixed line endings',
    (text) => text.split(/\r?\n/).reduce((all, line, index) => all + (index % 4 ? '\r\n' : '\n') + line),
  ],
  ['a code fence', (text) => `\`\`\`text\n${text}\n\`\`\``],
  ['a byte-order mark', (text) => `\uFEFF${text}`],
  ['blank lines around', (text) => `\n \n${text}\n\n`],
  ['blank lines between', (text) => text.replace(/\r?\n/g, '\n\n')],
  ['trailing spaces', (text) => text.replace(/$/gm, '  ')],
  ['indentation', (text) => text.replace(/^/gm, '  ')],
  ['plain spaces', (text) => text.replace(/[\u00A0\u202F]/g, ' ')],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00A0')],
  ['double spaces', (text) => text.replaceAll(' ', '  ')],
  ['lower case', (text) => text.toLowerCase()],
  ['upper case', (text) => text.toUpperCase()],
  ['a title', (text) => (/\w/.test(text) ? `Chat with my match\n\n${text}` : text)],
])('reads the same with %s', (_, change) => {
  const changed = cases.filter(
    (paste) =>
      JSON.stringify(summarise(change(paste.text), paste)) !== JSON.stringify(summarise(paste.text, paste)),
  );
  expect(changed.map(({ id }) => id).join(' ')).toBe('');
});

it('reads back the one-line messages of a screenshot once they are written out', () => {
  for (const paste of cases) {
    const turns = paste.expect.turns.map((turn) => ({ ...turn, text: turn.text.replace(/\n+/g, ' ') }));
    expect(readConversation(writeConversation(turns)).turns).toEqual(turns);
  }
});

it('lists names and numbers for masking, but not pronouns or initials', () => {
  expect(readConversation('Me: hi\nHer: hey').names).toEqual([]);
  expect(readConversation('Me: hi\nA: hey').names).toEqual([]);
  expect(readConversation('[14/03, 19:05] ~ Jo Lee: hi\n[14/03, 19:06] +44 7700 900412: hey').names).toEqual([
    'Jo Lee',
    '+44 7700 900412',
  ]);
});

it('says which label is on which side when it asks', () => {
  expect(readConversation('Al: hi\nJo: hey', { userName: null })).toMatchObject({
    sides: { me: 'Al', them: 'Jo' },
  });
  expect(readConversation('Jo: hi\nJo: hey')).toMatchObject({ sides: { me: '', them: 'Jo' } });
});

it('learns the date order from any line of the paste', () => {
  const times = (later: string) =>
    readConversation(`3/4/26, 9:00 AM - Al: a\n${later}, 9:00 AM - Jo: b`).turns[0]?.at;
  expect(times('3/14/26')).toBe('2026-03-04T09:00:00');
  expect(times('14/4/26')).toBe('2026-04-03T09:00:00');
  expect(times('3/5/26')).toBeUndefined();
});

describe('looksLikeConversation', () => {
  it.each([
    'Me: hi\nHer: hey',
    'Al: a\nJo: b\nAl: c',
    '[14/03, 19:05] Al: hi\n[14/03, 19:06] Jo: hey',
    'You sent\nhi\nJo\nhey',
  ])('is true for %j', (text) => expect(looksLikeConversation(text)).toBe(true));
  it.each([
    '',
    'hey!\nlong day\nyou?',
    'Pizza: yes\nSushi: no',
    'me: early night\nalso me: 3am',
    'Her: hi\nHer: you there',
    'Saturday:\n11:00 market\nBackup: cinema',
  ])('is false for %j', (text) => expect(looksLikeConversation(text)).toBe(false));
});

it('reads any text into valid turns that hold only what was pasted', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      '\n',
      '\n',
      '\r\n',
      ' ',
      ': ',
      ' - ',
      ' — ',
      '\u200E',
      '[',
      ']',
      '"',
      '*',
      '\0',
      '\uD83D',
      'Me',
      'Her',
      'Jo',
    ),
    fc.constantFrom(
      'You sent',
      'Today',
      '7:05 PM',
      '[14/03/2026, 19:05:09] ',
      '31/02/26, 24:00 - ',
      '<Media omitted>',
    ),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const paste = fc.array(piece, { maxLength: 60, size: 'max' }).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(paste, (text) => {
      const { outcome, turns } = readConversation(text, { userName: 'Jo' });
      expect(turns.length === 0).toBe(outcome === 'reject');
      expect(countSignals(turns).timeline.length).toBeLessThanOrEqual(turns.length);
      for (const turn of turns) {
        expect(turnSchema.safeParse(turn).error).toBeUndefined();
        if (turn.text !== MEDIA_TURN) for (const line of turn.text.split('\n')) expect(text).toContain(line);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
