import type { HistoryEntry, Page, ReplyChoice } from '@reply-coach/core';
import { api, getPage } from './api';

export const historyService = {
  list: (cursor: string | null): Promise<Page<HistoryEntry>> => getPage('/history', cursor),
  chooseReply: (id: string, choice: ReplyChoice): Promise<HistoryEntry> =>
    api.patch(`/history/${id}`, choice),
  delete: (id: string): Promise<void> => api.delete(`/history/${id}`),
};
