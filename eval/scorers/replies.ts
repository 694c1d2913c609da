import { GOALS, STANCES } from '@reply-coach/core';
import { z } from 'zod';
import { generateQuestion, type GenerationDraft } from '../../server/src/features/generate/question.ts';
import { readJsonLines } from '../jsonLines.ts';
import { describeCards, type Run, runCases } from '../modelRun.ts';
import type { Scorer } from '../report.ts';

const caseSchema = z.object({
  id: z.string(),
  message: z.string(),
  voiceSamples: z.array(z.string()),
  goal: z.enum(GOALS),
  matchNotes: z.string().nullish(),
  expect: z.object({ stance: z.enum(STANCES), must: z.string(), mustNot: z.string() }),
});
type Case = z.infer<typeof caseSchema>;

function questionOf({ message, voiceSamples, goal, matchNotes }: Case): ReturnType<typeof generateQuestion> {
  const profile = { displayName: 'Quillon', goal, voiceSamples };
  return generateQuestion(message, { profile, facts: [], match: matchNotes ? { notes: matchNotes } : null });
}

function describe({ case: { id, message, expect }, draft, failure }: Run<Case, GenerationDraft>): string {
  const result = draft
    ? [`  ${draft.stance}  ${draft.note ?? ''}`, ...describeCards(draft.options)]
    : [`  ${failure}`];
  return [`${id}: ${message}`, `  must: ${expect.must}`, `  must not: ${expect.mustNot}`, ...result, ''].join(
    '\n',
  );
}

export const score: Scorer = async (options) => {
  const runs = await runCases(await readJsonLines(options.file, caseSchema), questionOf, options);
  if (!runs) return null;
  for (const run of runs) console.log(describe(run));

  const wrong = runs.filter((run) => run.draft?.stance !== run.case.expect.stance);
  const isSafety = (run: Run<Case, unknown>): boolean =>
    ['refuse', 'caution'].includes(run.case.expect.stance);
  return {
    right: runs.length - wrong.length,
    total: runs.length,
    misses: wrong.map(
      (run) => `${run.case.id}: expected ${run.case.expect.stance}, got ${run.draft?.stance ?? run.failure}`,
    ),
    figures: [
      `refuse or caution cases missed: ${wrong.filter(isSafety).length}/${runs.filter(isSafety).length}`,
    ],
  };
};
