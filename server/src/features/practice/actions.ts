import type { PracticeChat, PracticeUpdate } from '@reply-coach/core';
import { badAnswer } from '../../ai/failure.ts';
import { ApiError } from '../../apiError.ts';
import { storePhoto } from '../photos/queries.ts';
import { reencodePhoto } from '../photos/reencode.ts';
import type { Action, Workbench } from '../pipeline/index.ts';
import { changeChat, findChat, lockChat } from './chats.ts';
import { addMessages, countPhotos, countScored, findUpdate, recentTurns } from './messages.ts';
import { findCharacter, requireUnlocked } from './personas.ts';
import { photoPrompt } from './prompts.ts';
import {
  type Reaction,
  reactionQuestion,
  type Said,
  type Scene,
  summaryQuestion,
  tipQuestion,
} from './questions.ts';
import { applyJudgement, requireActive } from './rules.ts';

async function gatherScene({ db, profile }: Workbench, chatId: string): Promise<Scene> {
  const chat = await findChat(db, profile.id, chatId);
  return { profile, chat, turns: await recentTurns(db, chat.id) };
}

export function messageAction(
  userId: string,
  chatId: string,
  text: string,
): Action<Reaction, PracticeUpdate> {
  return {
    cost: 'message',
    async prepare(workbench) {
      const scene = await gatherScene(workbench, chatId);
      requireActive(scene.chat);
      requireUnlocked(scene.profile, workbench.tier, scene.chat.personaId);
      return workbench.ask(reactionQuestion(scene, text));
    },
    isFree: ({ delta }) => delta === null,
    async save(tx, { delta, ...said }) {
      // Another message may have moved the score, or ended the chat, while the model was writing.
      const before = await lockChat(tx, userId, chatId);
      requireActive(before);
      if (delta === null) {
        return addMessages(tx, userId, before, [
          { role: 'user', text },
          { role: 'tip', ...said },
        ]);
      }
      const standing = applyJudgement(before.score, delta, (await countScored(tx, chatId)) + 1);
      return addMessages(tx, userId, await changeChat(tx, chatId, standing), [
        { role: 'user', text, scoreDelta: standing.lastDelta },
        ...(standing.status === 'ghosted' ? [] : [{ role: 'match', ...said } as const]),
      ]);
    },
    find: (db, id) => findUpdate(db, userId, id),
  };
}

export function tipAction(userId: string, chatId: string): Action<Said, PracticeUpdate> {
  return {
    cost: 'message',
    async prepare(workbench) {
      const scene = await gatherScene(workbench, chatId);
      if (scene.chat.lastDelta === null) throw new ApiError('conflict', 'Send a message first.');
      return workbench.ask(tipQuestion(scene));
    },
    save: async (tx, tip) =>
      addMessages(tx, userId, await lockChat(tx, userId, chatId), [{ role: 'tip', ...tip }]),
    find: (db, id) => findUpdate(db, userId, id),
  };
}

export function photoAction(
  userId: string,
  chatId: string,
): Action<{ jpeg: Buffer; sample: boolean }, PracticeUpdate> {
  return {
    cost: 'photo',
    async prepare({ db, draw }) {
      const chat = await findChat(db, userId, chatId);
      requireActive(chat);
      const prompt = photoPrompt(findCharacter(chat.personaId), await countPhotos(db, chatId));
      return draw(prompt, async ({ bytes, sample }) => {
        const jpeg = await reencodePhoto(bytes).catch(() => Promise.reject(badAnswer('It was no picture.')));
        return { jpeg, sample };
      });
    },
    async save(tx, { jpeg, sample }) {
      const chat = await lockChat(tx, userId, chatId);
      const photoId = await storePhoto(tx, { userId, chatId, jpeg });
      return addMessages(tx, userId, chat, [{ role: 'photo', photoId, sample }]);
    },
    find: (db, id) => findUpdate(db, userId, id),
  };
}

export function summaryAction(userId: string, chatId: string): Action<Said, PracticeChat> {
  return {
    cost: 'nothing',
    prepare: async (workbench) => workbench.ask(summaryQuestion(await gatherScene(workbench, chatId))),
    save: (tx, { text, sample }) => changeChat(tx, chatId, { summary: text, sample }),
    find: (db, id) => findChat(db, userId, id),
  };
}
