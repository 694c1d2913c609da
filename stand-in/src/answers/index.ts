import { answerAnalyse } from './analyse.ts';
import { answerCoach } from './coach.ts';
import { answerGenerate } from './generate.ts';
import { answerPractice, answerSummary, answerTip } from './practice.ts';
import { answerReview } from './review.ts';

/** By the `task` that the server names in its user message. */
const ANSWERS = new Map<unknown, (data: never) => object>([
  ['generate', answerGenerate],
  ['analyse', answerAnalyse],
  ['coach', answerCoach],
  ['practice', answerPractice],
  ['practice_tip', answerTip],
  ['practice_summary', answerSummary],
  ['review', answerReview],
]);

export function answerTo(userMessage: string): string {
  const data = userMessage.startsWith('{') ? (JSON.parse(userMessage) as { task?: unknown }) : {};
  const answer = ANSWERS.get(data.task);
  return answer ? JSON.stringify(answer(data as never)) : 'This is the stand-in, not an AI model.';
}
