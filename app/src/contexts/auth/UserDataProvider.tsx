import type { Session } from '@reply-coach/core';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { cacheOptions, createQueryClient } from '../../services/cache';
import { storageFor } from '../../services/sessionService';
import { createStoredState, type StoredState } from '../../services/storedState';
import { useRestored } from './hooks/useRestored';

interface UserStores {
  drafts: StoredState<Record<string, unknown>>;
  /** Picked for a review. Apart from the drafts, which are written out on every keystroke. */
  photos: StoredState<{ uris: string[] }>;
}

const StoresContext = createContext<UserStores | null>(null);

export function useUserStores(): UserStores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('Drafts exist only while someone is signed in');
  return stores;
}

/** One user's cache and drafts: shown from the device first, then refreshed. */
export function UserDataProvider({ session, children }: PropsWithChildren<{ session: Session }>): ReactNode {
  const [{ client, options, stores }] = useState(() => {
    const storage = storageFor(session);
    return {
      client: createQueryClient(),
      options: cacheOptions(storage),
      stores: {
        drafts: createStoredState<Record<string, unknown>>('drafts', {}, storage),
        photos: createStoredState<{ uris: string[] }>('photos', { uris: [] }, storage),
      },
    };
  });
  const draftsRestored = useRestored(stores.drafts);
  const refresh = (): void => void client.invalidateQueries();

  return (
    <PersistQueryClientProvider client={client} persistOptions={options} onSuccess={refresh}>
      <StoresContext value={stores}>{draftsRestored && children}</StoresContext>
    </PersistQueryClientProvider>
  );
}
