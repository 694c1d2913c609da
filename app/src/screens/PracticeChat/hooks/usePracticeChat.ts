import {
  LIMITS,
  type Outcome,
  type PracticeChat,
  type PracticeMessage,
  type PracticeUpdate,
} from '@reply-coach/core';
import { queryKeys } from '../../../hooks/queryKeys';
import { type AiCall, useAiCall } from '../../../hooks/useAiCall';
import { type Outbox, useOutbox } from '../../../hooks/useOutbox';
import { type PagedList, useListCache } from '../../../hooks/usePagedList';
import { usePracticeMessages } from '../../../hooks/usePractice';
import { practiceService } from '../../../services/practiceService';

const TYPING_MS = { least: 1000, most: 4000, perCharacter: 30 };

/** Holds a reply back for as long as a person would take to type it, counting the real wait. */
async function asIfTyped(sending: Promise<Outcome<PracticeUpdate>>): Promise<Outcome<PracticeUpdate>> {
  const sentAt = Date.now();
  const outcome = await sending;
  const length = outcome.result.messages.find(({ role }) => role === 'match')?.text?.length ?? 0;
  const typingMs = Math.min(TYPING_MS.most, TYPING_MS.least + length * TYPING_MS.perCharacter);
  await new Promise((done) => setTimeout(done, sentAt + typingMs - Date.now()));
  return outcome;
}

export const practiceDraftKey = (id: string): string => `chats.practice.${id}`;

export interface PracticeActions {
  messages: PagedList<PracticeMessage>;
  outbox: Outbox;
  /** Each is sent the chat's id. */
  tip: AiCall<string>;
  photo: AiCall<string>;
  end: AiCall<string>;
  isBusy: boolean;
}

export function usePracticeChat(id: string): PracticeActions {
  const messages = usePracticeMessages(id);
  const chats = useListCache<PracticeChat>(queryKeys.practiceChats);
  const cache = useListCache<PracticeMessage>(queryKeys.practiceMessages(id));

  async function onResult(update: PracticeUpdate): Promise<void> {
    await Promise.all([cache.add(...update.messages), chats.replace(update.chat)]);
  }

  const tip = useAiCall({ name: `tip.${id}`, call: practiceService.tip, onResult });
  const photo = useAiCall({ name: `photo.${id}`, call: practiceService.photo, onResult, isUncharged: true });
  const end = useAiCall({
    name: `end.${id}`,
    call: practiceService.end,
    onResult: chats.replace,
    isUncharged: true,
  });
  const outbox = useOutbox({
    draftKey: practiceDraftKey(id),
    limit: LIMITS.practiceMessage,
    newestId: messages.items?.[0]?.id,
    call(text, key) {
      for (const { clearError } of [tip, photo, end]) clearError();
      return asIfTyped(practiceService.send(id, text, key));
    },
    onResult,
  });

  const isBusy = outbox.isSending || [tip, photo, end].some(({ pending }) => pending !== undefined);
  return { messages, outbox, tip, photo, end, isBusy };
}
