import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyJudgement } from './rules.ts';

test('whatever the model judges, the score moves by at most 10, stays in range and reports what was applied', () => {
  const judgements = fc.double({ min: -1000, max: 1000, noNaN: true });
  fc.assert(
    fc.property(fc.nat(100), judgements, fc.integer({ min: 1, max: 9 }), (before, judged, count) => {
      const { score, lastDelta, status } = applyJudgement(before, judged, count);
      expect(Number.isInteger(score) && score >= 0 && score <= 100).toBe(true);
      expect(before + lastDelta).toBe(score);
      expect(Math.abs(lastDelta)).toBeLessThanOrEqual(10);
      expect(status).toBe(score === 0 && count >= 5 ? 'ghosted' : 'active');
    }),
    { seed: 1 },
  );
});
