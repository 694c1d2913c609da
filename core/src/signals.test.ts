import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countSignals, type Turn } from './index.ts';
import { signalsSchema } from './schemas/index.ts';

const me = (text: string, at?: string): Turn => ({ speaker: 'me', text, at });
const them = (text: string, at?: string): Turn => ({ speaker: 'them', text, at });

describe('questions', () => {
  it.each([
    'free friday? or saturday?',
    'whats ur comfort food',
    'What’s the plan',
    'do u even lift',
    'pretty good hbu',
    'haha so how was the gig',
    'nice. are you around later',
    'which team do you support',
    'كيف حالك؟',
    '周末有空吗',
    'τι κάνεις;',
    'seen https://example.com/a yet?',
  ])('counts %j once', (text) => expect(countSignals([me(text)]).me.questions).toBe(1));

  it.each([
    'https://example.com/menu?table=2',
    'youtu.be/abc?t=3',
    'what a day',
    'how lovely',
    'when I get home I will call',
    'have a good night',
    'will do',
    'do it',
    "don't you dare",
    'I know what you did',
  ])('does not count %j', (text) => expect(countSignals([me(text)]).me.questions).toBe(0));
});

it.each([
  ["it's half-past six - ish 😂", 4],
  ['[media]', 0],
  ['周六下午可以', 3],
  ['ok 好的', 2],
  ['ไปกินข้าวกัน', 3],
])('finds the words of %j', (text, words) => {
  expect(countSignals([them(text)]).them.words).toBe(words);
});

it('compares early and recent effort, leaving media out', () => {
  const texts = ['one two three four', 'one two three', '[media]', 'one', 'one'];
  const signals = countSignals([...texts.map((text) => them(text)), me('hey'), me('hello')]);
  expect(signals.them.effort).toEqual({ early: 3.5, recent: 1 });
  expect(signals.me.effort).toBeNull();
  expect(signals.unanswered).toBe(2);
});

it('measures reply gaps only between known times', () => {
  const signals = countSignals([
    me('a', '2026-03-08T01:00:00'),
    them('b', '2026-03-08T04:00:00'),
    them('c', '2026-03-08T04:10:00'),
    me('d'),
    them('e', '2026-03-08T09:00:00'),
  ]);
  expect(signals.them.medianReplyMinutes).toBe(180);
  expect(signals.me.medianReplyMinutes).toBeNull();
});

it.each([
  [0, 0],
  [1, 1],
  [2, 2],
  [6, 3],
  [300, 12],
])('charts %i turns in %i stretches', (length, stretches) => {
  expect(countSignals(Array.from({ length }, () => me('hi'))).timeline).toHaveLength(stretches);
});

it('puts every turn and word in exactly one stretch', () => {
  const turn = fc.record({ speaker: fc.constantFrom('me', 'them'), text: fc.string({ unit: 'grapheme' }) });
  fc.assert(
    fc.property(fc.array(turn, { minLength: 1, maxLength: 60, size: 'max' }), (turns) => {
      const { timeline, them } = signalsSchema.parse(countSignals(turns));
      expect([...timeline.map((s) => s.firstTurn), turns.length]).toEqual([
        0,
        ...timeline.map((s) => s.lastTurn + 1),
      ]);
      expect(timeline.reduce((total, s) => total + s.them, 0)).toBe(them.words);
    }),
    { seed: 1 },
  );
});
