import type { HistoryEntry } from '@reply-coach/core';
import { historyService } from '../services/historyService';
import { queryKeys } from './queryKeys';
import { type ListCache, type PagedList, useListCache, usePagedList } from './usePagedList';

export function useHistory(): PagedList<HistoryEntry> {
  return usePagedList(queryKeys.history, historyService.list);
}

export function useHistoryCache(): ListCache<HistoryEntry> {
  return useListCache(queryKeys.history);
}

/** Every result on screen is read from History, so that saving or deleting it shows everywhere. */
export function useHistoryEntry(id: string | null): HistoryEntry | undefined {
  return useHistory().items?.find((entry) => entry.id === id);
}
