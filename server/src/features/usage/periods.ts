import { tz } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { usage } from '../../db/schema/usage.ts';

export type Counts = Omit<typeof usage.$inferSelect, 'userId'>;

export function nextMidnight(after: Date, timeZone: string): Date {
  const inZone = { in: tz(timeZone) };
  // However long a clock change makes the day, 36 hours from its start lie in the next one.
  return new Date(+startOfDay(addHours(+startOfDay(after, inZone), 36), inZone));
}

/** A day never ends sooner than it would have in the zone of the day before, so moving east gains nothing. */
function endOfNewDay(last: Counts | undefined, now: Date, timeZone: string): Date {
  const earliest = last ? +nextMidnight(last.resetsAt, last.timeZone) : 0;
  return nextMidnight(new Date(Math.max(+now, earliest - 1)), timeZone);
}

/** The counts that hold at `now`: `stored` itself unless its day or month has ended. */
export function currentCounts(stored: Counts | undefined, now: Date, timeZone: string): Counts {
  const sameDay = stored && now < stored.resetsAt;
  const sameMonth = stored && now < stored.photosResetAt;
  if (sameDay && sameMonth) return stored;

  const day = sameDay
    ? stored
    : {
        timeZone,
        resetsAt: endOfNewDay(stored, now, timeZone),
        messagesUsed: 0,
        reviewsUsed: 0,
        unchargedUsed: 0,
      };
  const month = sameMonth
    ? { photosResetAt: stored.photosResetAt, photosUsed: stored.photosUsed }
    : { photosResetAt: new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1)), photosUsed: 0 };
  return { ...day, ...month };
}
