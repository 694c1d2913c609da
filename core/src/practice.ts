import type { PracticeChat } from './schemas/index.ts';

/** A chat in which no message was scored has nothing to sum up. */
export function lacksSummary({ summary, lastDelta }: PracticeChat): boolean {
  return summary === null && lastDelta !== null;
}
