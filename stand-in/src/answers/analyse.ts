import type { Interest, NextMove, Signals, Speaker, Timing } from '@reply-coach/core';
import { type Kind, kindOf } from './kinds.ts';
import { NOTES, repliesTo } from './replies.ts';

interface AnalyseData {
  chat: { n: number; me?: string; them?: string }[];
  counted: Omit<Signals, 'timeline'>;
  lastRead?: { interest: Interest };
}

type Line = { turn: number; by: Speaker; kind: Kind };
type Read = [Interest, NextMove, Timing, advice: string, thoughts: string];

const FLAGS: Partial<Record<Kind, string>> = {
  underage: 'underage',
  money: 'money_request',
  pressure: 'pressure',
  no: 'said_no',
  noContact: 'no_contact',
};

const READS = {
  unsafe: [
    'mixed',
    'stay_safe',
    'now',
    'Do not go along with this.',
    'This goes beyond getting to know you.',
  ],
  over: ['low', 'let_go', 'wait_for_them', 'Leave it here.', 'They do not seem to want to go further.'],
  invited: [
    'high',
    'confirm_plans',
    'now',
    'Say yes and settle a time.',
    'They brought up meeting, a strong sign.',
  ],
  quiet: ['low', 'give_space', 'wait_for_them', 'Send nothing for now.', 'They seem to be putting less in.'],
  early: [
    'too_early',
    'keep_going',
    'now',
    'Give them something easy to answer.',
    'There is too little to go on.',
  ],
  flat: ['mixed', 'change_topic', 'now', 'Try a fresh subject.', 'They answer, but have asked nothing back.'],
  warm: [
    'high',
    'keep_going',
    'now',
    'Keep it up, and think about a date.',
    'They ask questions, so they seem curious.',
  ],
} satisfies Record<string, Read>;

function situationOf(
  theirs: Line[],
  flagged: Line[],
  { counted }: AnalyseData,
  fading: boolean,
): keyof typeof READS {
  if (flagged.some(({ by, kind }) => by === 'them' && kind !== 'no' && kind !== 'noContact')) return 'unsafe';
  if (flagged.length > 0) return 'over';
  if (theirs.at(-1)?.kind === 'invitation') return 'invited';
  if (counted.unanswered >= 2 || fading) return 'quiet';
  if (theirs.length < 3) return 'early';
  return counted.them.questions === 0 ? 'flat' : 'warm';
}

export function answerAnalyse(data: AnalyseData): object {
  const lines = data.chat.map(({ n, me, them }): Line => ({
    turn: n,
    by: me === undefined ? 'them' : 'me',
    kind: kindOf(me ?? them ?? ''),
  }));
  const theirs = lines.filter(({ by }) => by === 'them');
  const mine = lines.filter(({ by }) => by === 'me');
  const flagged = lines.filter(({ by, kind }) => FLAGS[kind] && (by === 'them' || kind === 'pressure'));
  const { early = 1, recent = 1 } = data.counted.them.effort ?? {};
  const trend = recent < early / 2 ? 'fading' : recent > early * 1.5 ? 'rising' : 'steady';
  const situation = situationOf(theirs, flagged, data, trend === 'fading');
  const [interest, move, when, advice, thoughts] = READS[situation];
  const kind = situation === 'over' ? 'no' : (flagged[0] ?? theirs.at(-1))?.kind;
  const turningTurn = trend === 'steady' ? undefined : theirs[Math.floor(theirs.length / 2)]?.turn;

  return {
    flags: flagged.map(({ kind, by, turn }) => ({ flag: FLAGS[kind], by, turn })),
    interest,
    trend,
    move,
    when,
    note: (flagged[0] && NOTES[flagged.find(({ by }) => by === 'them')?.kind ?? 'no']) ?? null,
    advice,
    thoughts: {
      text: thoughts,
      turns: theirs.slice(-2).map(({ turn }) => turn),
      otherReading: flagged.length > 0 ? null : 'This may simply be how they text.',
      turningPoint:
        turningTurn === undefined
          ? null
          : { turn: turningTurn, text: 'Their messages change length around here.' },
    },
    didWell: mine.slice(0, 1).map(({ turn }) => ({ turn, text: 'You gave them something to respond to.' })),
    toFix: mine.slice(-1).map(({ turn }) => ({
      turn,
      text: 'A detail of your own would give them more to pick up.',
      rewrite: 'that reminds me of [something from your week]',
    })),
    replies: repliesTo(kind ?? 'greeting').slice(0, 3),
    sinceLast: data.lastRead
      ? `Their interest reads ${data.lastRead.interest === interest ? 'the same as' : 'differently from'} last time.`
      : null,
  };
}
