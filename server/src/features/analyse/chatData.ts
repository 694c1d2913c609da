import { tz } from '@date-fns/tz';
import type { Analysis, Signals, Turn } from '@reply-coach/core';
import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';

export interface Chat {
  transcript: Turn[];
  signals: Signals;
  /** The speaker labels of the paste. */
  names?: readonly string[] | undefined;
  /** This match's last analysis. */
  previous?: Analysis | undefined;
  now: Date;
  timeZone: string;
}

/** An older chat is being looked back on, and is read as it stood. */
const LIVE_CHAT_HOURS = 30 * 24;

function firstNewTurn(transcript: readonly Turn[], before: readonly Turn[]): number | undefined {
  // Two turns, since a short last one such as "haha" may well come again.
  const ending = before.slice(-2);
  const start = transcript.findLastIndex((_, index) =>
    ending.every(({ speaker, text }, offset) => {
      const turn = transcript[index + offset];
      return turn?.speaker === speaker && turn.text === text;
    }),
  );
  return start < 0 ? undefined : start + ending.length;
}

/** Sides are keys and times are numbers, so that masking, which rewrites strings, touches only what people wrote. */
export function chatData({ transcript, signals, previous, now, timeZone }: Chat): object {
  const times = transcript.map(({ at }) => (at ? +parseISO(at) : undefined));
  const chat = transcript.map(({ speaker, text }, n) => {
    const [before, at] = [times[n - 1], times[n]];
    return {
      n,
      [speaker]: text,
      afterMinutes: before && at && at >= before ? differenceInMinutes(at, before) : undefined,
    };
  });
  const lastAt = transcript.at(-1)?.at;
  const hours = lastAt ? differenceInHours(now, parseISO(lastAt, { in: tz(timeZone) })) : -1;
  const { timeline, ...counted } = signals;

  return {
    chat,
    counted,
    hoursSinceLastMessage: hours >= 0 && hours <= LIVE_CHAT_HOURS ? hours : undefined,
    lastRead: previous && {
      daysAgo: differenceInDays(now, previous.createdAt),
      interest: previous.interest,
      trend: previous.trend,
      move: previous.nextMove,
      firstNewTurn: firstNewTurn(transcript, previous.transcript),
    },
  };
}
