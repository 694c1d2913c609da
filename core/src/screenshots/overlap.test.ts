import fc from 'fast-check';
import { expect, it } from 'vitest';
import { joinPictures } from './overlap.ts';

/** A leading `>` marks the user's own message. */
const turnsOf = (texts: string[]) =>
  texts.map((text) => ({
    speaker: text.startsWith('>') ? ('me' as const) : ('them' as const),
    text: text.replace('>', ''),
  }));
const join = (...pictures: string[][]) => joinPictures(pictures.map(turnsOf));

const [A, B, C, D] = [
  'How was the climb?',
  '>Mostly falling off',
  'That still counts',
  '>Tell my knees that',
];

it('keeps what two pictures share once, despite misread letters', () => {
  expect(join([A, B, C], ['>Mostly fa11ing off', C, D])).toEqual(turnsOf([A, B, C, D]));
});

it('keeps the whole of a message that an edge cut', () => {
  expect(join([A, B, 'That still'], ['the climb?', B, C, D])).toEqual(turnsOf([A, B, C, D]));
});

it('drops unreadable slivers at the edges', () => {
  expect(join([A, B, 'Tl ill'], ['vvao uic', B, C, D])).toEqual(turnsOf([A, B, C, D]));
});

it('keeps a message that only one picture caught', () => {
  expect(join([A, B, D], [B, C, D, 'Poor knees'])).toEqual(turnsOf([A, B, C, D, 'Poor knees']));
});

it('keeps a short message that was sent twice', () => {
  expect(join([A, B, 'haha'], ['haha', D])).toEqual(turnsOf([A, B, 'haha', 'haha', D]));
  expect(join([A, B, 'haha', 'haha'], [B, 'haha', 'haha', D])).toEqual(turnsOf([A, B, 'haha', 'haha', D]));
});

it('tells apart messages that differ in a number or a side', () => {
  expect(join([A, 'See you at 7 then'], ['See you at 8 then', D])).toHaveLength(4);
  expect(join([B, A], [`>${A}`, C])).toHaveLength(4);
});

it('reads a picture picked twice once', () => {
  expect(join([A, B, C], [A, B, C])).toEqual(turnsOf([A, B, C]));
});

it('keeps the given order of pictures that share nothing', () => {
  expect(join([C, D], [], [A, B])).toEqual(turnsOf([C, D, A, B]));
});

it('rebuilds any chat from overlapping pictures in any order', () => {
  const message = fc
    .tuple(fc.constantFrom('', '>'), fc.stringMatching(/^[a-z]{12,40}$/))
    .map((parts) => parts.join(''));
  const chat = fc.uniqueArray(fc.noBias(message), { minLength: 30, maxLength: 30 });
  const order = fc.shuffledSubarray([0, 6, 12, 18, 24], { minLength: 5 });
  fc.assert(
    fc.property(chat, order, fc.integer({ min: 1, max: 5 }), (texts, starts, shared) => {
      expect(join(...starts.map((start) => texts.slice(start, start + 6 + shared)))).toEqual(turnsOf(texts));
    }),
    { seed: 1 },
  );
});
