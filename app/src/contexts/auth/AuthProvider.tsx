import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { mailRequestStore } from '../../services/authService';
import { createQueryClient } from '../../services/cache';
import { sessionStore } from '../../services/sessionService';
import { useRestored } from './hooks/useRestored';
import { UserDataProvider } from './UserDataProvider';

export function useIsSignedIn(): boolean {
  return useStore(sessionStore, ({ session }) => session !== null);
}

/** Remounts the app for each session, so that nothing held in memory passes from one user to the next. */
export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  const session = useStore(sessionStore, (state) => state.session);
  const sessionRestored = useRestored(sessionStore);
  const mailRequestRestored = useRestored(mailRequestStore);
  const [guestClient] = useState(createQueryClient);

  if (!sessionRestored || !mailRequestRestored) return null;
  if (!session) return <QueryClientProvider client={guestClient}>{children}</QueryClientProvider>;
  return (
    <UserDataProvider key={session.sessionToken} session={session}>
      {children}
    </UserDataProvider>
  );
}
