import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

export interface StoredState<State> extends StoreApi<State> {
  /** Settles once what was stored has been read, or found unreadable. */
  restored: Promise<void>;
}

/** State that is kept in memory and mirrored to the device. */
export function createStoredState<State extends object>(
  name: string,
  initial: State,
  storage: StateStorage = AsyncStorage,
): StoredState<State> {
  const store = createStore<State>()(
    persist(() => initial, { name, storage: createJSONStorage(() => storage), skipHydration: true }),
  );
  return { ...store, restored: Promise.resolve(store.persist.rehydrate()) };
}
