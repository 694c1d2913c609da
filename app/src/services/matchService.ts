import type { Match, MatchInput, Page } from '@reply-coach/core';
import { api, getWholeList } from './api';

export const matchService = {
  list: (): Promise<Page<Match>> => getWholeList('/matches'),
  add: (match: MatchInput): Promise<Match> => api.post('/matches', match),
  edit: (id: string, match: MatchInput): Promise<Match> => api.patch(`/matches/${id}`, match),
  delete: (id: string): Promise<void> => api.delete(`/matches/${id}`),
};
