import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useUserStores } from '../contexts/auth/UserDataProvider';

/** `undefined` discards the draft. */
export type SetDraft<Value> = (next: Value | undefined | ((current: Value) => Value)) => void;

/** Like `useState`, but shared by key and kept across restarts until the user signs out. */
export function useDraft<Value>(key: string, initial: Value): [Value, SetDraft<Value>] {
  const store = useUserStores().drafts;
  const [fallback] = useState(initial);
  const value = useStore(store, (drafts) => drafts[key] as Value | undefined);

  const setValue = useCallback<SetDraft<Value>>(
    (next) =>
      store.setState((drafts) => ({
        [key]: next instanceof Function ? next((drafts[key] as Value | undefined) ?? fallback) : next,
      })),
    [store, key, fallback],
  );
  return [value ?? fallback, setValue];
}

/** Discards every draft whose key starts with one of the prefixes. */
export function useDiscardDrafts(): (...prefixes: string[]) => void {
  const store = useUserStores().drafts;
  return (...prefixes) => {
    const drafts = Object.entries(store.getState());
    const kept = drafts.filter(([key]) => !prefixes.some((prefix) => key.startsWith(prefix)));
    store.setState(Object.fromEntries(kept), true);
  };
}
