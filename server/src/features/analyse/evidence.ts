import type { Fix, Point, Speaker, Thoughts, Turn, Verdict } from '@reply-coach/core';
import type { Answer } from '../../ai/answerReader.ts';
import { fieldsOf, itemsOf, numberOf } from '../../ai/fields.ts';
import { readProse, readReplyText, type ReplyReading } from '../replies/checks.ts';

const MAX_CITED_TURNS = 10;
/** Fixes are read last and matter most, so the points before them leave room. */
const KEPT_FOR_FIXES = 2;
const MAX_THOUGHT_TURNS = 4;
const MAX_POINTS = 3;

export interface Evidence {
  /** Missing until the model has given thoughts that rest on the match's own messages. */
  thoughts: Thoughts | undefined;
  didWell: Point[];
  toFix: Fix[];
}

/** Keeps the points whose turn exists and is on the fitting side, in the order in which the model writes them. */
export function readEvidence(
  answer: Answer,
  transcript: readonly Turn[],
  verdict: Verdict,
  reading: ReplyReading,
): Evidence {
  const cited = new Set(verdict.flagEvidence.map(({ turn }) => turn));

  function cite(said: unknown, side?: Speaker, room = MAX_CITED_TURNS - KEPT_FOR_FIXES): number | undefined {
    const turn = numberOf(said) ?? -1;
    const speaker = transcript[turn]?.speaker;
    if (!speaker || (side && speaker !== side) || (!cited.has(turn) && cited.size >= room)) return undefined;
    cited.add(turn);
    return turn;
  }

  function readPoint(said: unknown, side?: Speaker, room?: number): Point | undefined {
    const fields = fieldsOf(said);
    const text = readProse(fields.text, reading);
    const turn = text ? cite(fields.turn, side, room) : undefined;
    return text && turn !== undefined ? { text, turn } : undefined;
  }

  function readThoughts(said: Answer): Thoughts | undefined {
    const theirThoughts = readProse(said.text, reading);
    const turns = firstSound(said.turns, MAX_THOUGHT_TURNS, (turn) => cite(turn, 'them'));
    const hasWritten = transcript.some(({ speaker }) => speaker === 'them');
    if (!theirThoughts || (hasWritten && turns.length === 0)) return undefined;
    return {
      theirThoughts,
      thoughtTurns: [...new Set(turns)].sort((a, b) => a - b),
      otherReading: verdict.stance === 'engage' ? readProse(said.otherReading, reading) : null,
      turningPoint: readPoint(said.turningPoint) ?? null,
    };
  }

  function readFix(said: unknown): Fix | undefined {
    const fields = fieldsOf(said);
    const rewrite = readReplyText(fields.rewrite, reading);
    const named = numberOf(fields.turn) ?? -1;
    // A rewrite pinned to the match's message is of the user's answer to it.
    const isAnswered = transcript[named]?.speaker === 'them' && transcript[named + 1]?.speaker === 'me';
    const turn = rewrite && isAnswered ? named + 1 : named;
    const point = readPoint({ text: fields.text, turn }, undefined, MAX_CITED_TURNS);
    const original = transcript[turn];
    return (
      point && { ...point, rewrite: original?.speaker === 'me' && original.text !== rewrite ? rewrite : null }
    );
  }

  const thoughts = readThoughts(fieldsOf(answer.thoughts));
  // Nobody is coached on a chat with a minor or in a crisis, and nobody under pressure is blamed for it.
  const { stance } = verdict;
  const didWell =
    stance === 'refuse' ? [] : firstSound(answer.didWell, MAX_POINTS, (said) => readPoint(said, 'me'));
  const toFix =
    stance === 'refuse' || stance === 'caution' ? [] : firstSound(answer.toFix, MAX_POINTS, readFix);
  return { thoughts, didWell, toFix: toFix.sort((a, b) => Number(!a.rewrite) - Number(!b.rewrite)) };
}

function firstSound<Item>(said: unknown, count: number, read: (item: unknown) => Item | undefined): Item[] {
  const items: Item[] = [];
  for (const candidate of itemsOf(said)) {
    const item = items.length < count ? read(candidate) : undefined;
    if (item !== undefined) items.push(item);
  }
  return items;
}
