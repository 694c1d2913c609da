import type { Account, Profile, ProfileInput, Usage } from '@reply-coach/core';
import { api } from './api';
import { failureCode } from './apiError';
import { endSession } from './sessionService';

export const accountService = {
  get: (): Promise<Account> => api.get('/account'),
  usage: (): Promise<Usage> => api.get('/usage'),

  /** Null until onboarding is done. */
  async profile(): Promise<Profile | null> {
    try {
      return await api.get<Profile>('/profile');
    } catch (error) {
      if (failureCode(error) === 'profile_required') return null;
      throw error;
    }
  },
  saveProfile: (profile: ProfileInput): Promise<Profile> => api.put('/profile', profile),

  deleteChats: (): Promise<void> => api.delete('/chats'),
  async delete(): Promise<void> {
    await api.delete('/account');
    await endSession();
  },
};
