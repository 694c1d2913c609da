import type { Session } from '@reply-coach/core';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { cacheOptions, createQueryClient } from '../../services/cache';
import { storageFor } from '../../services/sessionService';
import { createStoredState, type StoredState } from '../../services/storedState';
import { useRestored } from './hooks/useRestored';

type Drafts = StoredState<Record<string, unknown>>;

const DraftsContext = createContext<Drafts | null>(null);

export function useDraftStore(): Drafts {
  const drafts = use(DraftsContext);
  if (!drafts) throw new Error('Drafts exist only while someone is signed in');
  return drafts;
}

/** One user's cache and drafts: shown from the device first, then refreshed. */
export function UserDataProvider({ session, children }: PropsWithChildren<{ session: Session }>): ReactNode {
  const [{ client, options, drafts }] = useState(() => {
    const storage = storageFor(session);
    return {
      client: createQueryClient(),
      options: cacheOptions(storage),
      drafts: createStoredState<Record<string, unknown>>('drafts', {}, storage),
    };
  });
  const draftsRestored = useRestored(drafts);
  const refresh = (): void => void client.invalidateQueries();

  return (
    <PersistQueryClientProvider client={client} persistOptions={options} onSuccess={refresh}>
      <DraftsContext value={drafts}>{draftsRestored && children}</DraftsContext>
    </PersistQueryClientProvider>
  );
}
