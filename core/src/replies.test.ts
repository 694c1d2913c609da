import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fillBlanks, findBlanks, rankReplies, splitAtBlanks, STYLES } from './index.ts';

describe('rankReplies', () => {
  it('sorts by likelihood and breaks ties in style order, whatever order they came in', () => {
    const likelihoods = fc.array(fc.integer({ min: 50, max: 53 }), { minLength: 4, maxLength: 4 });
    const styles = fc.shuffledSubarray([...STYLES], { minLength: 4 });
    fc.assert(
      fc.property(styles, likelihoods, (order, values) => {
        const ranked = rankReplies(
          order.map((style, i) => ({ style, likelihood: values[i], text: '', why: '' })),
        );
        expect(ranked.map(({ rank }) => rank)).toEqual([1, 2, 3, 4]);
        const keys = ranked.map(({ likelihood, style }) => -likelihood * 10 + STYLES.indexOf(style));
        expect(keys).toEqual(keys.toSorted((a, b) => a - b));
      }),
      { seed: 1 },
    );
  });
});

describe('blanks', () => {
  it('finds each blank once and fills every copy', () => {
    const reply = 'im a [your job] in [your city]. yes, a [your job]';
    expect(findBlanks(reply)).toEqual(['[your job]', '[your city]']);
    expect(fillBlanks(reply, { '[your job]': ' $1 vet ' })).toBe('im a $1 vet in [your city]. yes, a $1 vet');
  });

  it('loses no text when splitting', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom('[', ']', 'a', ' ', '\n') }), (reply) => {
        const pieces = splitAtBlanks(reply).map(({ text }) => text);
        expect(pieces.join('')).toBe(reply);
      }),
      { seed: 1 },
    );
  });
});
