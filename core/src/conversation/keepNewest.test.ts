import { expect, it } from 'vitest';
import { keepNewest, LIMITS, type Turn } from '../index.ts';

const turn = (text: string): Turn => ({ speaker: 'them', text });

it('keeps the newest turns that fit, counting an emoji as one character', () => {
  const turns = [turn('a'), turn('too much'), turn('😀'.repeat(LIMITS.conversation - 3)), turn('end')];
  expect(keepNewest(turns)).toEqual(turns.slice(2));
  expect(keepNewest(turns.slice(0, 2))).toEqual(turns.slice(0, 2));
});

it('keeps the end of a newest turn that is too long alone', () => {
  const end = '😀'.repeat(LIMITS.conversation);
  expect(keepNewest([turn('hi'), turn(`start${end}`)])).toEqual([turn(end)]);
});
