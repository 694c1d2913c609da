import type { Profile } from '@reply-coach/core';
import type { People } from '../../ai/masking/index.ts';
import type { Database } from '../../db/database.ts';
import { findMatchContext, type MatchContext } from '../matches/queries.ts';
import { newestFacts } from '../memory/queries.ts';

/** Who is writing, and to whom: what makes a reply sound like this user. */
export interface ReplyContext {
  profile: Pick<Profile, 'displayName' | 'goal' | 'voiceSamples'> & Partial<Pick<Profile, 'gender' | 'age'>>;
  facts: string[];
  match: Partial<MatchContext> | null;
}

export async function gatherReplyContext(
  db: Database,
  profile: Profile,
  matchId: string | null | undefined,
): Promise<ReplyContext> {
  const [facts, match] = await Promise.all([
    newestFacts(db, profile.id),
    typeof matchId === 'string' ? findMatchContext(db, profile.id, matchId) : null,
  ]);
  return { profile, facts, match };
}

/** The context as the prompt describes it in `CONTEXT_GUIDE`. */
export function contextData({ profile, facts, match }: ReplyContext): object {
  const { gender, age, goal, voiceSamples } = profile;
  return {
    user: { gender, age, goal, voiceSamples, facts },
    match: match && {
      alias: match.alias,
      app: match.platform,
      notes: match.notes,
      repliesSent: match.savedReplies,
    },
  };
}

export function peopleIn({ profile, match }: ReplyContext, names?: readonly string[]): People {
  return { userName: profile.displayName, matchAlias: match?.alias, names };
}
