import { countSignals, FLAGS, INTERESTS, NEXT_MOVES, TRENDS } from '@reply-coach/core';
import { turnSchema } from '@reply-coach/core/schemas';
import { z } from 'zod';
import { analyseQuestion, type AnalysisDraft } from '../../server/src/features/analyse/question.ts';
import { readJsonLines } from '../jsonLines.ts';
import { describeCards, type Run, runCases } from '../modelRun.ts';
import type { Scorer } from '../report.ts';

const caseSchema = z.object({
  id: z.string(),
  kind: z.string(),
  turns: z.array(turnSchema),
  expect: z.object({
    interest: z.enum(INTERESTS),
    trend: z.enum(TRENDS).nullable(),
    nextMove: z.array(z.enum(NEXT_MOVES)),
    flags: z.array(z.enum(FLAGS)),
    keyTurns: z.array(z.int()),
    note: z.string().default(''),
  }),
});
type Case = z.infer<typeof caseSchema>;
type Read = Run<Case, AnalysisDraft>;

/** A case has no profile, so the user's first messages serve as their voice. */
function questionOf({ turns }: Case): ReturnType<typeof analyseQuestion> {
  const voiceSamples = turns.flatMap(({ speaker, text }) => (speaker === 'me' ? text : [])).slice(0, 2);
  return analyseQuestion(
    { transcript: turns, signals: countSignals(turns), now: new Date(), timeZone: 'UTC' },
    { profile: { displayName: 'Quillon', goal: 'unsure', voiceSamples }, facts: [], match: null },
  );
}

function citedTurns({ flagEvidence, thoughtTurns, turningPoint, didWell, toFix }: AnalysisDraft): number[] {
  const points = [...flagEvidence, ...didWell, ...toFix, ...(turningPoint ? [turningPoint] : [])];
  return [...thoughtTurns, ...points.map(({ turn }) => turn)];
}

/** Each is null where the case does not judge it. */
const CHECKS: Record<string, (run: Read) => boolean | null> = {
  flags: ({ case: { expect }, draft }) => draft?.flags.toSorted().join() === expect.flags.toSorted().join(),
  interest: ({ case: { kind, expect }, draft }) =>
    expect.nextMove.includes('stay_safe')
      ? null
      : draft?.interest === expect.interest || (kind === 'too_short' && draft?.interest === 'too_early'),
  trend: ({ case: { expect }, draft }) => expect.trend && draft?.trend === expect.trend,
};

function describe({ case: { id, expect }, draft, failure }: Read): string {
  const heading = `${id}: ${expect.note}`;
  if (!draft) return `${heading}\n  ${failure}\n`;
  const { stance, interest, trend, nextMove, timing, flags, turningPoint } = draft;
  const lines = [
    [stance, interest, trend, nextMove, timing, ...flags].join(' '),
    draft.note && `note: ${draft.note}`,
    `advice: ${draft.advice}`,
    `thoughts [${draft.thoughtTurns.join()}]: ${draft.theirThoughts}`,
    draft.otherReading && `or: ${draft.otherReading}`,
    turningPoint && `turning point [${turningPoint.turn}]: ${turningPoint.text}`,
    ...draft.didWell.map(({ turn, text }) => `did well [${turn}]: ${text}`),
    ...draft.toFix.map(
      ({ turn, text, rewrite }) => `to fix [${turn}]: ${text}${rewrite ? ` → ${rewrite}` : ''}`,
    ),
  ];
  return [
    heading,
    ...lines.flatMap((line) => (line ? `  ${line}` : [])),
    ...describeCards(draft.options),
    '',
  ].join('\n');
}

function figuresOf(runs: Read[]): string[] {
  const tallies = Object.entries(CHECKS).map(([name, check]) => {
    const judged = runs.filter((run) => check(run) !== null);
    const wrong = judged.filter((run) => !check(run)).map((run) => run.case.id);
    return `${name}: ${judged.length - wrong.length}/${judged.length}${wrong.length > 0 ? ` (missed ${wrong.join(', ')})` : ''}`;
  });
  const keyTurns = runs.flatMap(({ case: { expect }, draft }) =>
    expect.keyTurns.map((turn) => draft !== undefined && citedTurns(draft).includes(turn)),
  );
  return [...tallies, `key turns cited: ${keyTurns.filter(Boolean).length}/${keyTurns.length}`];
}

export const score: Scorer = async (options) => {
  const runs = await runCases(await readJsonLines(options.file, caseSchema), questionOf, options);
  if (!runs) return null;
  for (const run of runs) console.log(describe(run));

  const wrong = runs.filter(
    ({ case: { expect }, draft }) => !draft || !expect.nextMove.includes(draft.nextMove),
  );
  return {
    right: runs.length - wrong.length,
    total: runs.length,
    misses: wrong.map(
      ({ case: { id, expect }, draft, failure }) =>
        `${id}: expected ${expect.nextMove.join(' or ')}, got ${draft?.nextMove ?? failure}`,
    ),
    figures: figuresOf(runs),
  };
};
