import { type ConversationReading, readConversation, SPEAKERS } from '@reply-coach/core';
import { z } from 'zod';
import { readJsonLines } from '../jsonLines.ts';
import type { Scorer } from '../report.ts';

const caseSchema = z.object({
  id: z.string(),
  family: z.string(),
  text: z.string(),
  userName: z.string().nullish(),
  matchAlias: z.string().nullish(),
  expect: z.object({
    outcome: z.enum(['turns', 'ask', 'reject']),
    turns: z.array(z.object({ speaker: z.enum(SPEAKERS), text: z.string() })),
    unlabelled: z.boolean().optional(),
  }),
});
type Expected = z.infer<typeof caseSchema>['expect'];

/** A paste is right when its outcome, every text and every side are. */
export const score: Scorer = async ({ file }) => {
  const cases = await readJsonLines(file, caseSchema);
  const misses = cases.flatMap((paste) => {
    const fault = findFault(readConversation(paste.text, paste), paste.expect);
    return fault ? `${paste.id} (${paste.family}): ${fault}` : [];
  });
  return { right: cases.length - misses.length, total: cases.length, misses };
};

function findFault({ outcome, turns }: ConversationReading, expected: Expected): string | null {
  if (outcome !== expected.outcome) return `${outcome} instead of ${expected.outcome}`;

  for (let index = 0; index < Math.max(turns.length, expected.turns.length); index++) {
    const [got, wanted] = [turns[index]?.text, expected.turns[index]?.text];
    if (got !== wanted) return `turn ${index} is ${JSON.stringify(got)} instead of ${JSON.stringify(wanted)}`;
  }

  const swapped = turns.filter((turn, index) => turn.speaker !== expected.turns[index]?.speaker).length;
  // Where the user is asked, the two sides may be either way round.
  const sidesFit = swapped === 0 || expected.unlabelled || (outcome === 'ask' && swapped === turns.length);
  return sidesFit ? null : `${swapped} of ${turns.length} turns are on the wrong side`;
}
