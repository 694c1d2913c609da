import { asksSomething } from './conversation/questions.ts';
import type { SideSignals, Signals, Turn } from './schemas/index.ts';
import { MEDIA_TURN } from './vocabulary.ts';

const MOST_STRETCHES = 12;
const FEWEST_STRETCHES = 2;
/** Enough turns that both sides usually show in every stretch. */
const TURNS_PER_STRETCH = 2;
const FEWEST_MESSAGES_FOR_EFFORT = 4;

const LINK = /(?:https?:\/\/|www\.|\.[a-z]{2,6}\/)\S+/gi;
const WORD = /[\p{L}\p{N}]\S*/gu;
/** Scripts that put no spaces between words, and the usual length of a word in each. */
const UNSPACED_SCRIPTS = [
  { letters: /[\u3040-\u30FF\u3400-\u9FFF]+/g, perWord: 2 },
  { letters: /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF]+/g, perWord: 4 },
];

interface CountedTurn {
  speaker: Turn['speaker'];
  isMedia: boolean;
  words: number;
  asks: boolean;
  /** Minutes since the other side's message, if this turn answers it and both times are known. */
  replyMinutes: number | null;
}

/** What can be counted in a chat without understanding it. */
export function countSignals(turns: readonly Turn[]): Signals {
  const counted = turns.map((turn, index) => countTurn(turn, turns[index - 1]));
  return {
    me: countSide(sentBy('me', counted)),
    them: countSide(sentBy('them', counted)),
    unanswered: turns.length - 1 - turns.map((turn) => turn.speaker).lastIndexOf('them'),
    timeline: countStretches(counted),
  };
}

function countTurn(turn: Turn, previous: Turn | undefined): CountedTurn {
  const isMedia = turn.text === MEDIA_TURN;
  const text = isMedia ? '' : turn.text.replace(LINK, 'link');
  return {
    speaker: turn.speaker,
    isMedia,
    words: countWords(text),
    asks: asksSomething(text),
    replyMinutes: gap(previous, turn),
  };
}

function countWords(text: string): number {
  let words = 0;
  let spaced = text;
  for (const { letters, perWord } of UNSPACED_SCRIPTS) {
    const runs = spaced.match(letters);
    if (!runs) continue;
    words += Math.ceil(runs.join('').length / perWord);
    spaced = spaced.replace(letters, ' ');
  }
  return words + (spaced.match(WORD)?.length ?? 0);
}

function gap(previous: Turn | undefined, turn: Turn): number | null {
  if (!previous?.at || !turn.at || previous.speaker === turn.speaker) return null;
  const minutes = (instant(turn.at) - instant(previous.at)) / 60_000;
  return minutes >= 0 ? minutes : null;
}

/** Wall-clock times are read as UTC, so that the phone and the server count the same gaps. */
function instant(at: string): number {
  return Date.parse(/(?:Z|[+-]\d\d:\d\d)$/.test(at) ? at : `${at}Z`);
}

function countSide(turns: CountedTurn[]): SideSignals {
  return {
    messages: turns.length,
    words: totalWords(turns),
    questions: turns.filter((turn) => turn.asks).length,
    effort: measureEffort(turns.filter((turn) => !turn.isMedia)),
    medianReplyMinutes: median(turns.map((turn) => turn.replyMinutes).filter((minutes) => minutes !== null)),
  };
}

function measureEffort(written: CountedTurn[]): SideSignals['effort'] {
  if (written.length < FEWEST_MESSAGES_FOR_EFFORT) return null;
  const half = Math.floor(written.length / 2);
  const wordsEach = (turns: CountedTurn[]): number => toTenths(totalWords(turns) / turns.length);
  return { early: wordsEach(written.slice(0, half)), recent: wordsEach(written.slice(half)) };
}

function countStretches(turns: CountedTurn[]): Signals['timeline'] {
  const wanted = Math.max(FEWEST_STRETCHES, Math.floor(turns.length / TURNS_PER_STRETCH));
  const count = Math.min(wanted, MOST_STRETCHES, turns.length);
  const startOf = (stretch: number): number => Math.floor((stretch * turns.length) / count);
  return Array.from({ length: count }, (_, index) => {
    const stretch = turns.slice(startOf(index), startOf(index + 1));
    return {
      firstTurn: startOf(index),
      lastTurn: startOf(index + 1) - 1,
      me: totalWords(sentBy('me', stretch)),
      them: totalWords(sentBy('them', stretch)),
    };
  });
}

function sentBy(speaker: Turn['speaker'], turns: CountedTurn[]): CountedTurn[] {
  return turns.filter((turn) => turn.speaker === speaker);
}

function totalWords(turns: CountedTurn[]): number {
  return turns.reduce((total, turn) => total + turn.words, 0);
}

function median(values: number[]): number | null {
  const sorted = [...values].sort((a, b) => a - b);
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : toTenths((lower + upper) / 2);
}

function toTenths(value: number): number {
  return Math.round(value * 10) / 10;
}
