import type { CoachAnswer, CoachMemory, CoachMessage, Outcome, Page } from '@reply-coach/core';
import { api, getPage, getWholeList, withKey } from './api';

export const coachService = {
  messages: (cursor: string | null): Promise<Page<CoachMessage>> => getPage('/coach/messages', cursor),
  ask: (text: string, key: string): Promise<Outcome<CoachAnswer>> =>
    api.post('/coach/message', { text }, withKey(key)),
};

export const memoryService = {
  list: (): Promise<Page<CoachMemory>> => getWholeList('/memory'),
  add: (fact: string): Promise<CoachMemory> => api.post('/memory', { fact }),
  edit: (id: string, fact: string): Promise<CoachMemory> => api.patch(`/memory/${id}`, { fact }),
  delete: (id: string): Promise<void> => api.delete(`/memory/${id}`),
  clear: (): Promise<void> => api.delete('/memory'),
};
