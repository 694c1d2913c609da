import type { CoachAnswer } from '@reply-coach/core';
import { currentMemoryEpoch, learnFacts, newestFacts } from '../memory/queries.ts';
import type { Action } from '../pipeline/index.ts';
import { addExchange, findAnswer, recentTurns, relevantMatches } from './queries.ts';
import { type CoachDraft, coachQuestion } from './question.ts';

export function coachAction(
  userId: string,
  message: string,
): Action<CoachDraft & { memoryEpoch: number }, CoachAnswer> {
  return {
    cost: 'message',
    async prepare({ db, profile, ask }) {
      const memoryEpoch = await currentMemoryEpoch(db, userId);
      const [facts, earlier] = await Promise.all([
        newestFacts(db, userId),
        recentTurns(db, userId, memoryEpoch),
      ]);
      const talk = [...earlier.map(({ text }) => text), message].join('\n');
      const matches = await relevantMatches(db, userId, talk);
      return { ...(await ask(coachQuestion(message, { profile, facts, matches, earlier }))), memoryEpoch };
    },
    isFree: ({ isRefusal }) => isRefusal,
    async save(tx, draft) {
      await learnFacts(tx, userId, draft.learned);
      return addExchange(tx, { userId, memoryEpoch: draft.memoryEpoch }, message, draft);
    },
    find: (db, id) => findAnswer(db, userId, id),
  };
}
