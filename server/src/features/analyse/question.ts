import { type Analysis, type AnalysisPart, rankReplies } from '@reply-coach/core';
import type { Answer } from '../../ai/answerReader.ts';
import { badAnswer } from '../../ai/failure.ts';
import { itemsOf } from '../../ai/fields.ts';
import type { Question, Reading } from '../../ai/question.ts';
import { type CheckedReplies, checkReplies, noteFor, readProse, requireAll } from '../replies/checks.ts';
import { contextData, peopleIn, type ReplyContext } from '../replies/context.ts';
import { emojiHabit } from '../replies/tidy.ts';
import { type Chat, chatData } from './chatData.ts';
import { type Evidence, readEvidence } from './evidence.ts';
import { ANALYSE_TASK } from './prompt.ts';
import { type Judgement, readJudgement } from './verdict.ts';

export type AnalysisDraft = Omit<Analysis, 'id' | 'kind' | 'matchId' | 'chosenIndex' | 'createdAt'>;

const REPLY_COUNT = 3;

/** What an answer has proved so far. */
interface Findings extends Judgement, Evidence {
  advice: Pick<Analysis, 'advice' | 'note'> | undefined;
  replies: CheckedReplies;
}

function partsOf({ verdict, advice, thoughts, didWell, toFix, replies }: Findings): AnalysisPart[] {
  return [
    { type: 'verdict', ...verdict },
    ...(advice ? [{ type: 'advice', ...advice } as const] : []),
    ...(thoughts ? [{ type: 'thoughts', ...thoughts } as const] : []),
    ...didWell.map((point) => ({ type: 'didWell', point }) as const),
    ...toFix.map((point) => ({ type: 'toFix', point }) as const),
    ...replies.drafts.map((option) => ({ type: 'option', option }) as const),
  ];
}

function sinceLast(previous: Analysis | undefined, change: string | null): Analysis['sinceLast'] {
  if (!previous) return null;
  const { interest, trend, nextMove, createdAt } = previous;
  return {
    interest,
    trend,
    nextMove,
    analysedAt: createdAt,
    change: change ?? 'This is how it read last time.',
  };
}

export function analyseQuestion(chat: Chat, context: ReplyContext): Question<AnalysisDraft, AnalysisPart> {
  const { transcript, signals } = chat;
  const ownTexts = transcript.filter(({ speaker }) => speaker === 'me').map(({ text }) => text);
  const allowedEmoji = emojiHabit([...context.profile.voiceSamples, ...ownTexts]);

  function findingsIn(answer: Answer, reading: Reading): Findings | undefined {
    const judgement = readJudgement(answer, transcript, reading.sample);
    if (!judgement) return undefined;
    const { verdict, isSilent } = judgement;
    const replyReading = { ...reading, allowedEmoji };
    const advice = readProse(answer.advice, reading);
    return {
      ...judgement,
      ...readEvidence(answer, transcript, verdict, replyReading),
      advice: advice ? { advice, note: noteFor(verdict.stance, readProse(answer.note, reading)) } : undefined,
      replies: checkReplies(isSilent ? [] : answer.replies, replyReading, REPLY_COUNT, () => 'ranked'),
    };
  }

  return {
    task: ANALYSE_TASK,
    people: peopleIn(context, chat.names),
    data: { ...contextData(context), ...chatData(chat) },

    preview({ soFar }, reading) {
      const findings = 'when' in soFar ? findingsIn(soFar, reading) : undefined;
      return findings ? partsOf(findings) : [];
    },

    read(answer, reading) {
      const findings = findingsIn(answer, reading);
      if (!findings) throw badAnswer('It needs flags, interest, trend and move, each from its list.');
      const { verdict, isSilent, advice, thoughts, didWell, toFix, replies } = findings;
      if (!advice) throw badAnswer('It had no advice.');
      if (!thoughts) throw badAnswer('It needs thoughts, whose turns are turns of "them".');
      const advisesSilence = verdict.stance === 'respect_no' && itemsOf(answer.replies).length === 0;
      return {
        transcript,
        signals,
        ...verdict,
        ...advice,
        ...thoughts,
        didWell,
        toFix,
        options: rankReplies(isSilent || advisesSilence ? [] : requireAll(replies, REPLY_COUNT)),
        sinceLast: sinceLast(chat.previous, readProse(answer.sinceLast, reading)),
      };
    },
  };
}
