import {
  type Generation,
  type GenerationPart,
  rankReplies,
  type Stance,
  STANCES,
  STYLES,
} from '@reply-coach/core';
import type { Answer } from '../../ai/answerReader.ts';
import { badAnswer } from '../../ai/failure.ts';
import { fieldsOf, itemsOf, oneOf } from '../../ai/fields.ts';
import type { Question, Reading } from '../../ai/question.ts';
import { type CheckedReplies, checkReplies, noteFor, readProse, requireAll } from '../replies/checks.ts';
import { contextData, peopleIn, type ReplyContext } from '../replies/context.ts';
import { emojiHabit } from '../replies/tidy.ts';
import { GENERATE_TASK } from './prompt.ts';

export type GenerationDraft = Pick<Generation, 'stance' | 'note' | 'options' | 'sample'>;

export function generateQuestion(
  message: string,
  context: ReplyContext,
  alreadySuggested: readonly string[] = [],
): Question<GenerationDraft, GenerationPart> {
  const allowedEmoji = emojiHabit(context.profile.voiceSamples);

  function repliesIn(answer: Answer, stance: Stance, reading: Reading): CheckedReplies {
    const replies = stance === 'refuse' ? [] : answer.replies;
    return checkReplies(replies, { ...reading, allowedEmoji }, STYLES.length, (said, taken) => {
      const unused = STYLES.filter((style) => !taken.some((draft) => draft.style === style));
      // Only `engage` shows its styles, so elsewhere any unused one will do.
      return oneOf(unused, said) ?? (stance === 'engage' ? undefined : unused[0]);
    });
  }

  const headOf = (answer: Answer, stance: Stance, reading: Reading): Omit<GenerationDraft, 'options'> => ({
    stance,
    note: noteFor(stance, readProse(answer.note, reading)),
    sample: reading.sample,
  });

  return {
    task: GENERATE_TASK,
    people: peopleIn(context),
    data: { ...contextData(context), message, ...(alreadySuggested.length > 0 && { alreadySuggested }) },

    preview({ soFar, firstItems }, reading) {
      const stance = oneOf(STANCES, soFar.stance);
      if (!stance || (stance !== 'engage' && !('note' in soFar))) return [];
      const { drafts } = repliesIn(soFar, stance, reading);
      // The first reply is shown as soon as it is worded, so it is checked without waiting for its odds.
      const worded = { replies: [{ ...fieldsOf(firstItems.replies), odds: 0 }] };
      const [first] = 'replies' in soFar ? drafts : repliesIn(worded, stance, reading).drafts;
      return [
        { type: 'stance', ...headOf(soFar, stance, reading) },
        ...(first ? [{ type: 'wording', style: first.style, text: first.text } as const] : []),
        ...drafts.map((option) => ({ type: 'option', option }) as const),
      ];
    },

    read(answer, reading) {
      const stance = oneOf(STANCES, answer.stance);
      if (!stance) throw badAnswer('It had no valid stance.');
      const isSilent =
        stance === 'refuse' || (stance === 'respect_no' && itemsOf(answer.replies).length === 0);
      const drafts = isSilent ? [] : requireAll(repliesIn(answer, stance, reading), STYLES.length);
      return { ...headOf(answer, stance, reading), options: rankReplies(drafts) };
    },

    whenRefused: ({ sample }) => ({ stance: 'refuse', note: noteFor('refuse'), options: [], sample }),
  };
}
