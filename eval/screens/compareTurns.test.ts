import { expect, it } from 'vitest';
import { rightTurns } from './compareTurns.ts';

const me = (text: string) => ({ speaker: 'me' as const, text });

it('allows one misread character in ten, and any spacing', () => {
  expect(rightTurns([me('tacos\nfirst')], [me('tacos  f1rst')])).toHaveLength(1);
  expect(rightTurns([me('tacos first')], [me('tac0s f1rst')])).toHaveLength(0);
});

it('counts neither the wrong side nor the wrong order', () => {
  expect(rightTurns([me('hello')], [{ speaker: 'them', text: 'hello' }])).toHaveLength(0);
  expect(rightTurns([me('one'), me('two'), me('three')], [me('three'), me('one'), me('two')])).toHaveLength(
    2,
  );
});
