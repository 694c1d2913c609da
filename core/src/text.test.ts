import fc from 'fast-check';
import { expect, it } from 'vitest';
import { cleanText, countCharacters } from './index.ts';

it.each([
  ['cafe\u0301', 'café'],
  ['a\0b\uD83Dc', 'abc'],
  ['\uFEFF one\r\ntwo ', 'one\ntwo'],
  ['\u200E\u200B ', ''],
  ['\u3164\uFE0F\u2800', ''],
  ['👩‍🚀', '👩‍🚀'],
])('cleans %j to %j', (raw, clean) => {
  expect(cleanText(raw)).toBe(clean);
});

it('always gives well-formed text that cleaning again does not change', () => {
  const unit = fc.constantFrom('\0', '\uD83D', '\uDE00', 'e', '\u0301', ' ', '\r', '\n');
  fc.assert(
    fc.property(fc.string({ unit }), (raw) => {
      const clean = cleanText(raw);
      expect(clean.isWellFormed()).toBe(true);
      expect(cleanText(clean)).toBe(clean);
    }),
    { seed: 1 },
  );
});

it('counts an emoji as one character', () => {
  expect(countCharacters('hi 😀')).toBe(4);
});

it('keeps a pile of combining marks whole, and still normalises around it', () => {
  const pile = '\u0301\u0323'.repeat(100);
  expect(cleanText(`x${pile} cafe\u0301`)).toBe(`x${pile} caf\u00E9`);
});
