import type { CoachMemory, CoachMessage } from '@reply-coach/core';
import { coachService, memoryService } from '../services/coachService';
import { queryKeys } from './queryKeys';
import { type PagedList, usePagedList } from './usePagedList';

export function useCoachMessages(): PagedList<CoachMessage> {
  return usePagedList(queryKeys.coachMessages, coachService.messages);
}

export function useMemory(): PagedList<CoachMemory> {
  return usePagedList(queryKeys.memory, memoryService.list);
}
