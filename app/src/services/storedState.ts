import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

export interface StoredState<State> extends StoreApi<State> {
  /** Settles once what was stored has been read, or found unreadable. */
  restored: Promise<void>;
  reread: () => Promise<void>;
}

/** Android cannot read back a value over 2 MB, and a browser holds about 5 MB in all. */
const MOST_CHARACTERS = 1_800_000;

/** Leaves out the largest values until the rest fit, so that one huge paste cannot cost every other draft. */
function thatFits(state: object): object {
  const entries = Object.entries(state).map((entry) => ({ entry, size: JSON.stringify(entry).length }));
  let room = MOST_CHARACTERS;
  const kept = entries.sort((a, b) => a.size - b.size).filter(({ size }) => (room -= size) >= 0);
  return Object.fromEntries(kept.map(({ entry }) => entry));
}

/** State that is kept in memory and mirrored to the device. */
export function createStoredState<State extends object>(
  name: string,
  initial: State,
  storage: StateStorage = AsyncStorage,
): StoredState<State> {
  const store = createStore<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => storage),
      partialize: thatFits,
      skipHydration: true,
    }),
  );
  const reread = async (): Promise<void> => store.persist.rehydrate();
  return { ...store, restored: reread(), reread };
}

/** Stored state that a browser's tabs keep in step. A phone runs only one copy of the app. */
export function createSharedState<State extends object>(name: string, initial: State): StoredState<State> {
  const state = createStoredState(name, initial);
  if (Platform.OS === 'web') window.addEventListener('storage', ({ key }) => key === name && state.reread());
  return state;
}
