import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Session } from '@reply-coach/core';
import { createSharedState } from './storedState';

const USER_KEY_PREFIX = 'user:';

/** The one place that knows where the token is kept. */
export const sessionStore = createSharedState<{ session: Session | null }>('session', { session: null });

export const currentSession = (): Session | null => sessionStore.getState().session;

export function beginSession(session: Session): void {
  sessionStore.setState({ session });
}

/** Forgets the token and everything cached or drafted under it. */
export async function endSession(): Promise<void> {
  sessionStore.setState({ session: null });
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(USER_KEY_PREFIX)));
}

export type DeviceStorage = Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem'>;

/** Stops writing once its session has ended, so that a late answer cannot outlive the wipe. */
export function storageFor({ userId, sessionToken }: Session): DeviceStorage {
  const scoped = (key: string): string => `${USER_KEY_PREFIX}${userId}:${key}`;
  return {
    getItem: (key) => AsyncStorage.getItem(scoped(key)),
    removeItem: (key) => AsyncStorage.removeItem(scoped(key)),
    async setItem(key, value) {
      if (currentSession()?.sessionToken === sessionToken) await AsyncStorage.setItem(scoped(key), value);
    },
  };
}
