import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AnswerReader } from './answerReader.ts';

function previewsOf(chunks: string[]) {
  const reader = new AnswerReader();
  return { reader, previews: chunks.flatMap((chunk) => reader.write(chunk)?.soFar ?? []) };
}

test('only finished fields and list items are previewed', () => {
  const { previews } = previewsOf([...'{"a":"x","b":{"c":[1]},"d":[{"e":1},{"e":2']);
  expect(previews[0]).toEqual({ a: 'x' });
  expect(previews[1]).toEqual({ a: 'x', b: { c: [1] } });
  expect(previews.at(-1)).toEqual({ a: 'x', b: { c: [1] }, d: [{ e: 1 }] });
});

test("the finished fields of a list's first item come ahead of it", () => {
  expect(new AnswerReader().write('{"d":[{"e":"x","f":"unfini')).toEqual({
    soFar: {},
    firstItems: { d: { e: 'x' } },
  });
});

test('nothing in a think block is previewed', () => {
  expect(previewsOf([...'<think>{"a":1}</think>{"b":2}']).previews).toEqual([{ b: 2 }]);
});

test('however an answer is wrapped and cut into chunks, the same object comes out', () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('</think>', '```', '}{'));
  const answer = fc.record({ note: text, replies: fc.array(fc.record({ text }, { noNullPrototype: true })) });
  const before = fc.constantFrom('', '\n', '```json\n', '<think>{ hm</think>', 'so {x}</think>\n```\n');
  fc.assert(
    fc.property(answer, before, fc.integer({ min: 1, max: 9 }), (value, opening, size) => {
      const chunks = `${opening}${JSON.stringify(value)}\n\`\`\``.match(new RegExp(`[^]{1,${size}}`, 'gu'))!;
      const { reader, previews } = previewsOf(chunks);
      expect(reader.finish()).toEqual(value);
      expect(previews.at(-1)).toEqual(value);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('any text is read without a crash', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.string(), fc.constantFrom('{', '}', '"a":', '[', '\\'))), (chunks) => {
      expect(() => previewsOf(['{', ...chunks])).not.toThrow();
    }),
    { seed: 1 },
  );
});
