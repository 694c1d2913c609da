import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emojiHabit, tidyReply } from './tidy.ts';

test.each([
  ['ok — tell me more', 'ok, tell me more'],
  ['ok—tell me more', 'ok, tell me more'],
  ['ok – fine - sure -- yes', 'ok, fine, sure, yes'],
  ['wait, what?! — no way', 'wait, what?! no way'],
  ['— hold on—', 'hold on'],
  ['free 7–9, mon–fri, or 5 - 6', 'free 7-9, mon-fri, or 5 - 6'],
  ['a well-timed 3-2 win at -5 degrees', 'a well-timed 3-2 win at -5 degrees'],
  ['"who told you"', 'who told you'],
  ['“who told you” 😏', 'who told you'],
  ['« qui te l’a dit »', 'qui te l’a dit'],
  ["'i'm in'", "i'm in"],
  ['"trouble" or "fun"', '"trouble" or "fun"'],
  ['stop 😂😂 what happened 👩🏽‍🚀?', 'stop what happened?'],
  ['👀👀', '👀'],
  ['[your job], mostly', '[your job], mostly'],
])('%s → %s', (text, tidied) => {
  expect(tidyReply(text, 0)).toBe(tidied);
});

test("emoji are kept up to the user's habit", () => {
  expect(emojiHabit(['no emoji at 10 #1'])).toBe(0);
  expect(emojiHabit(['plain', 'hi 👨‍👩‍👧'])).toBe(1);
  expect(emojiHabit(['😂😂😂😂'])).toBe(2);
  expect(tidyReply('ha 😂 ok 🇧🇷 then', 1)).toBe('ha 😂 ok then');
});

test('tidying leaves no long dash and loses no word', () => {
  const pieces = fc.array(fc.constantFrom('ok', 'é', '7', ' ', '—', '–', ' - ', '"', '?', '😂', '\n'));
  const letters = (text: string) => text.replace(/[^\p{L}\d]/gu, '');
  fc.assert(
    fc.property(pieces, (parts) => {
      const tidied = tidyReply(parts.join(''), 0);
      expect(tidied).not.toMatch(/[—–\0]/);
      expect(letters(tidied)).toBe(letters(parts.join('')));
    }),
    { seed: 1, numRuns: 500 },
  );
});
