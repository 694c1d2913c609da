import { countCharacters, LIMITS, type Match, type Profile, STANCES, type Turn } from '@reply-coach/core';
import { badAnswer } from '../../ai/failure.ts';
import { itemsOf, oneOf } from '../../ai/fields.ts';
import type { Question } from '../../ai/question.ts';
import { readProse } from '../replies/checks.ts';
import { COACH_TASK } from './prompt.ts';

const FACTS_PER_EXCHANGE = 2;
const LONGEST_ANSWER = 3000;

export const REFUSAL =
  "I can't help with that one. If someone may be under 18, end contact and report the profile. If anyone may be in danger, call your local emergency number or a crisis line. Otherwise, say what you mean once, kindly, and let them choose. I'm glad to help with that.";

export interface CoachContext {
  profile: Profile;
  facts: string[];
  matches: Pick<Match, 'alias' | 'platform' | 'notes'>[];
  earlier: Turn[];
}

export interface CoachDraft {
  text: string;
  isRefusal: boolean;
  learned: string[];
  sample: boolean;
}

export function coachQuestion(message: string, context: CoachContext): Question<CoachDraft> {
  const { profile, facts, matches, earlier } = context;
  const { coachName, gender, age, interestedIn, goal, voiceSamples } = profile;
  return {
    task: COACH_TASK,
    // The masker spares an alias word by word, so several can go as one.
    people: { userName: profile.displayName, matchAlias: matches.map(({ alias }) => alias).join(' ') },
    data: {
      coachName,
      user: { gender, age, interestedIn, goal, voiceSamples, facts },
      matches,
      earlier,
      message,
    },

    read(answer, reading) {
      const isRefusal = oneOf(STANCES, answer.stance) === 'refuse';
      const text = readProse(answer.text, reading) ?? (isRefusal ? REFUSAL : null);
      if (!text) throw badAnswer('Its text was empty or held a token that is not in the data.');
      if (countCharacters(text) > LONGEST_ANSWER) throw badAnswer('Its text was far too long.');
      const learned = itemsOf(isRefusal ? [] : answer.facts)
        .flatMap((fact) => reading.restore(fact) ?? [])
        .filter((fact) => countCharacters(fact) <= LIMITS.fact)
        .slice(0, FACTS_PER_EXCHANGE);
      return { text, isRefusal, learned, sample: reading.sample };
    },

    whenRefused: ({ sample }) => ({ text: REFUSAL, isRefusal: true, learned: [], sample }),
  };
}
