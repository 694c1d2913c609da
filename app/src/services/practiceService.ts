import type {
  Outcome,
  Page,
  Persona,
  PracticeChat,
  PracticeMessage,
  PracticeUpdate,
} from '@reply-coach/core';
import { LONG_REQUEST_TIMEOUT_MS } from '../config';
import { api, getPage, getWholeList, withKey } from './api';

type Updated = Promise<Outcome<PracticeUpdate>>;

export const practiceService = {
  personas: (): Promise<Page<Persona>> => getWholeList('/practice/personas'),
  chats: (): Promise<Page<PracticeChat>> => getWholeList('/practice/chats'),
  start: (personaId: string): Promise<PracticeChat> => api.post('/practice/chats', { personaId }),
  end: (id: string, key: string): Promise<Outcome<PracticeChat>> =>
    api.patch(`/practice/chats/${id}`, { status: 'ended' }, withKey(key)),
  delete: (id: string): Promise<void> => api.delete(`/practice/chats/${id}`),

  messages: (id: string, cursor: string | null): Promise<Page<PracticeMessage>> =>
    getPage(`/practice/chats/${id}/messages`, cursor),
  send: (id: string, text: string, key: string): Updated =>
    api.post(`/practice/${id}/message`, { text }, withKey(key)),
  tip: (id: string, key: string): Updated => api.post(`/practice/${id}/tip`, {}, withKey(key)),
  photo: (id: string, key: string): Updated =>
    api.post(`/practice/${id}/photo`, {}, { ...withKey(key), timeout: LONG_REQUEST_TIMEOUT_MS }),
};
