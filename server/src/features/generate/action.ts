import type { GenerateRequest, Generation, GenerationPart } from '@reply-coach/core';
import { addEntry, findEntry } from '../history/queries.ts';
import type { Action } from '../pipeline/index.ts';
import { hasNoReplies } from '../replies/checks.ts';
import { gatherReplyContext } from '../replies/context.ts';
import { recentSuggestions } from './queries.ts';
import { type GenerationDraft, generateQuestion } from './question.ts';

export function generateAction(
  userId: string,
  request: GenerateRequest,
): Action<GenerationDraft, Generation, GenerationPart> {
  const { input, matchId = null } = request;
  return {
    cost: 'message',
    async prepare({ db, profile, ask }) {
      const context = await gatherReplyContext(db, profile, matchId);
      return ask(generateQuestion(input, context, await recentSuggestions(db, userId, request)));
    },
    isFree: hasNoReplies,
    save: (tx, draft) => addEntry<'generation'>(tx, userId, { kind: 'generation', input, matchId, ...draft }),
    find: (db, id) => findEntry(db, userId, id) as Promise<Generation>,
  };
}
