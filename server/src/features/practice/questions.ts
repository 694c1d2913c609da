import {
  countCharacters,
  LIMITS,
  type PracticeChat,
  type Profile,
  STANCES,
  type Turn,
} from '@reply-coach/core';
import { badAnswer } from '../../ai/failure.ts';
import { numberOf, oneOf } from '../../ai/fields.ts';
import type { Question, Reading, Task } from '../../ai/question.ts';
import { REFUSAL } from '../coach/question.ts';
import { readProse, readReplyText } from '../replies/checks.ts';
import { findCharacter } from './personas.ts';
import { PRACTICE_TASK, SUMMARY_TASK, TIP_TASK } from './prompts.ts';
import { DATE_SCORE } from './rules.ts';

const MATCH_EMOJI = 1;
const LONGEST_SUMMARY = 1500;

export type ScoredTurn = Turn & { delta?: number };

export interface Scene {
  profile: Profile;
  chat: PracticeChat;
  turns: ScoredTurn[];
}

export interface Said {
  text: string;
  sample: boolean;
}

/** Without a `delta` the message was refused, and the text is the coach's. */
export type Reaction = Said & { delta: number | null };

function about({ profile, chat, turns }: Scene, more: object): Pick<Question<never>, 'people' | 'data'> {
  const { id, look, scenes, ...match } = findCharacter(chat.personaId);
  const { gender, age, goal } = profile;
  return {
    people: { userName: profile.displayName, matchAlias: match.name },
    data: { match, user: { gender, age, goal }, chat: turns, score: chat.score, ...more },
  };
}

const refusal = ({ sample }: Reading): Said => ({ text: REFUSAL, sample });

export function reactionQuestion(scene: Scene, message: string): Question<Reaction> {
  return {
    task: PRACTICE_TASK,
    ...about(scene, { mayProposeDate: scene.chat.score >= DATE_SCORE, message }),
    read(answer, reading) {
      const { sample } = reading;
      if (oneOf(STANCES, answer.stance) === 'refuse') {
        return { text: readProse(answer.text, reading) ?? REFUSAL, delta: null, sample };
      }
      const delta = numberOf(answer.delta);
      const text = readReplyText(answer.text, { ...reading, allowedEmoji: MATCH_EMOJI });
      if (delta === undefined) throw badAnswer('It had no delta.');
      if (!text) throw badAnswer('Its text was empty, too long, or held a token that is not in the data.');
      return { text, delta, sample };
    },
    whenRefused: (reading) => ({ ...refusal(reading), delta: null }),
  };
}

function adviceQuestion(task: Task, scene: Scene, longest: number, more: object = {}): Question<Said> {
  return {
    task,
    ...about(scene, more),
    read(answer, reading) {
      const text = readProse(answer.text, reading);
      if (!text || countCharacters(text) > longest) throw badAnswer('Its text was empty or too long.');
      return { text, sample: reading.sample };
    },
  };
}

export const tipQuestion = (scene: Scene): Question<Said> => adviceQuestion(TIP_TASK, scene, LIMITS.reply);

export const summaryQuestion = (scene: Scene): Question<Said> => ({
  ...adviceQuestion(SUMMARY_TASK, scene, LONGEST_SUMMARY, { ghosted: scene.chat.status === 'ghosted' }),
  whenRefused: refusal,
});
