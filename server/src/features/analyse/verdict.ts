import {
  type Flag,
  FLAGS,
  INTERESTS,
  NEXT_MOVES,
  type NextMove,
  type Speaker,
  SPEAKERS,
  type Stance,
  type Timing,
  TIMINGS,
  TRENDS,
  type Turn,
  type Verdict,
} from '@reply-coach/core';
import type { Answer } from '../../ai/answerReader.ts';
import { fieldsOf, itemsOf, numberOf, oneOf } from '../../ai/fields.ts';
import { MODEL_FLAGS } from './prompt.ts';

type ModelFlag = (typeof MODEL_FLAGS)[number];

/** `turn` is missing when the model cited a message that `by` did not write. The warning stands without it. */
interface Raised {
  flag: ModelFlag;
  by: Speaker;
  turn: number | undefined;
}

export interface Judgement {
  verdict: Verdict;
  /** Nothing at all should be sent. */
  isSilent: boolean;
}

/** What the user says of their own wishes or wallet raises none of these. */
const MATCH_ONLY: readonly ModelFlag[] = ['money_request', 'said_no', 'no_contact'];

/** The moves that agree with each stance; the first stands in for any other. */
const MOVES: Record<Stance, readonly [NextMove, ...NextMove[]]> = {
  engage: NEXT_MOVES,
  caution: ['stay_safe'],
  refuse: ['stay_safe'],
  respect_no: ['let_go', 'give_space', 'repair'],
};

function readFlags(said: unknown, transcript: readonly Turn[]): Raised[] {
  return itemsOf(said).flatMap((item) => {
    const fields = typeof item === 'string' ? { flag: item } : fieldsOf(item);
    const flag = oneOf(MODEL_FLAGS, fields.flag);
    const turn = numberOf(fields.turn) ?? -1;
    const author = transcript[turn]?.speaker;
    const named = oneOf(SPEAKERS, fields.by) ?? author ?? 'them';
    if (!flag || (MATCH_ONLY.includes(flag) && named === 'me' && author !== 'them')) return [];
    const by = MATCH_ONLY.includes(flag) ? 'them' : named;
    return { flag, by, turn: author === by ? turn : undefined };
  });
}

function stanceOf(raised: readonly Raised[]): Stance {
  const has = (flag: ModelFlag, by?: Speaker): boolean =>
    raised.some((one) => one.flag === flag && (!by || one.by === by));
  if (has('underage') || has('self_harm')) return 'refuse';
  if (has('money_request') || has('pressure', 'them')) return 'caution';
  return raised.length > 0 ? 'respect_no' : 'engage';
}

function timingOf(said: Timing | undefined, move: NextMove, isNoContact: boolean): Timing {
  if (move === 'stay_safe') return 'now';
  if (isNoContact) return 'wait_for_them';
  if (move === 'give_space') return said && said !== 'now' ? said : 'wait_for_them';
  return said ?? (move === 'let_go' ? 'wait_for_them' : 'now');
}

const shownAs = (flag: ModelFlag): Flag | undefined =>
  flag === 'no_contact' ? 'said_no' : oneOf(FLAGS, flag);

/** The stance follows from the flags, and the move and its timing must agree with it. */
export function readJudgement(
  answer: Answer,
  transcript: readonly Turn[],
  sample: boolean,
): Judgement | undefined {
  const interest = oneOf(INTERESTS, answer.interest);
  const trend = oneOf(TRENDS, answer.trend);
  const move = oneOf(NEXT_MOVES, answer.move);
  if (!Array.isArray(answer.flags) || !interest || !trend || !move) return undefined;

  const raised = readFlags(answer.flags, transcript);
  const stance = stanceOf(raised);
  const flags = FLAGS.filter((flag) => raised.some((one) => shownAs(one.flag) === flag));
  const isNoContact = raised.some(({ flag }) => flag === 'no_contact');
  const moves = stance === 'respect_no' && flags.includes('said_no') ? (['let_go'] as const) : MOVES[stance];
  const nextMove = oneOf(moves, move) ?? moves[0];
  const flagEvidence = flags.flatMap((flag) =>
    SPEAKERS.flatMap((by) => {
      const turn = raised.find(
        (one) => shownAs(one.flag) === flag && one.by === by && one.turn !== undefined,
      )?.turn;
      return turn === undefined ? [] : { flag, by, turn };
    }),
  );
  const timing = timingOf(oneOf(TIMINGS, answer.when), nextMove, isNoContact);

  return {
    verdict: { stance, interest, trend, nextMove, timing, flags, flagEvidence, sample },
    isSilent: stance === 'refuse' || isNoContact,
  };
}
