import type { Persona, PracticeChat, PracticeMessage } from '@reply-coach/core';
import { practiceService } from '../services/practiceService';
import { queryKeys } from './queryKeys';
import { useProfile } from './useAccount';
import { type PagedList, usePagedList } from './usePagedList';

/** Which one is free depends on whom the user is interested in. */
export function usePersonas(): PagedList<Persona> {
  return usePagedList([...queryKeys.personas, useProfile().data?.interestedIn], practiceService.personas);
}

export function usePracticeChats(): PagedList<PracticeChat> {
  return usePagedList(queryKeys.practiceChats, practiceService.chats);
}

export function usePracticeMessages(chatId: string): PagedList<PracticeMessage> {
  return usePagedList(queryKeys.practiceMessages(chatId), (cursor) =>
    practiceService.messages(chatId, cursor),
  );
}
