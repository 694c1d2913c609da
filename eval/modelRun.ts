import type { ReplyOption } from '@reply-coach/core';
import { z } from 'zod';
import { ask, Budget } from '../server/src/ai/ask.ts';
import { chatEndpoint } from '../server/src/ai/endpoints.ts';
import { ModelFailure } from '../server/src/ai/failure.ts';
import type { Question } from '../server/src/ai/question.ts';
import { sha256 } from '../server/src/secrets.ts';
import { type Environment, readSettings } from '../server/src/settings.ts';
import { startStandIn } from '../stand-in/src/index.ts';
import { readJsonLines, writeJsonLines } from './jsonLines.ts';
import type { EvalOptions } from './report.ts';

/** A case with the checked result, or with why there is none. */
export type Run<Case, Draft> =
  { case: Case; draft: Draft; failure?: never } | { case: Case; draft?: never; failure: string };

type QuestionOf<Case, Draft> = (evalCase: Case) => Question<Draft, unknown>;

export const answerSchema = z.object({ id: z.string(), content: z.string() });

/** A case's own id and its place in the file both hint at the expected answer. */
export const blindId = ({ id }: { id: string }): string => sha256(id).slice(0, 10);

async function run<Case, Draft>(
  evalCase: Case,
  questionOf: QuestionOf<Case, Draft>,
  environment: Environment,
): Promise<Run<Case, Draft>> {
  const settings = readSettings(environment);
  try {
    const draft = await ask(
      chatEndpoint(settings),
      questionOf(evalCase),
      new Budget(settings.AI_DEADLINE_MS),
    );
    return { case: evalCase, draft };
  } catch (error) {
    if (error instanceof ModelFailure) return { case: evalCase, failure: `${error.kind}: ${error.message}` };
    throw error;
  }
}

/**
 * Puts each case through masking, the model call and the checks, with the configured model or recorded
 * answers. An export writes the prompts as the stand-in received them, and gives null.
 */
export async function runCases<Case extends { id: string }, Draft>(
  cases: readonly Case[],
  questionOf: QuestionOf<Case, Draft>,
  options: EvalOptions,
): Promise<Run<Case, Draft>[] | null> {
  const runs: Run<Case, Draft>[] = [];
  if (!options.export && !options.answers) {
    for (const evalCase of cases) runs.push(await run(evalCase, questionOf, process.env));
    return runs;
  }

  const answers = options.answers ? await readJsonLines(options.answers, answerSchema) : [];
  const prompts = [];
  const standIn = await startStandIn();
  try {
    for (const evalCase of cases) {
      const id = blindId(evalCase);
      const content = answers.find((answer) => answer.id === id)?.content;
      standIn.reset();
      standIn.behave({ content: content ?? '' });
      const result = await run(evalCase, questionOf, { AI_BASE_URL: standIn.url, AI_MODEL: 'recorded' });
      runs.push(content === undefined ? { case: evalCase, failure: `no answer with id ${id}` } : result);
      prompts.push({ id, messages: standIn.prompts[0]?.messages, schema: questionOf(evalCase).task.schema });
    }
  } finally {
    await standIn.close();
  }
  if (!options.export) return runs;

  await writeJsonLines(
    options.export,
    prompts.sort((a, b) => a.id.localeCompare(b.id)),
  );
  console.log(`Wrote ${prompts.length} prompts to ${options.export}`);
  return null;
}

export function describeCards(options: readonly ReplyOption[]): string[] {
  return options.map(
    ({ style, likelihood, text, why }) => `  ${likelihood}% ${style.padEnd(9)} ${text}  (${why})`,
  );
}
