import { type AnalyseRequest, type Analysis, type AnalysisPart, countSignals } from '@reply-coach/core';
import { addEntry, findEntry, newestEntries } from '../history/queries.ts';
import type { Action } from '../pipeline/index.ts';
import { hasNoReplies } from '../replies/checks.ts';
import { gatherReplyContext } from '../replies/context.ts';
import { analyseQuestion, type AnalysisDraft } from './question.ts';

export function analyseAction(
  userId: string,
  { transcript, names, matchId = null }: AnalyseRequest,
): Action<AnalysisDraft, Analysis, AnalysisPart> {
  return {
    cost: 'message',
    async prepare({ db, profile, now, ask }) {
      const context = await gatherReplyContext(db, profile, matchId);
      const [previous] = matchId
        ? await newestEntries(db, userId, { kind: 'analysis', matchId, limit: 1 })
        : [];
      const signals = countSignals(transcript);
      return ask(
        analyseQuestion({ transcript, signals, names, previous, now, timeZone: profile.timeZone }, context),
      );
    },
    isFree: hasNoReplies,
    save: (tx, draft) => addEntry<'analysis'>(tx, userId, { kind: 'analysis', matchId, ...draft }),
    find: (db, id) => findEntry(db, userId, id) as Promise<Analysis>,
  };
}
