import type {
  AppleProof,
  AppleStarted,
  Capabilities,
  EmailProof,
  EmailStarted,
  Session,
} from '@reply-coach/core';
import { api } from './api';
import { beginSession, endSession } from './sessionService';
import { createSharedState } from './storedState';

interface MailRequest extends EmailStarted {
  email: string;
}

/** Stored, because the user leaves for their mail app and may come back to a fresh launch. */
export const mailRequestStore = createSharedState<{ request: MailRequest | null }>('mailRequest', {
  request: null,
});

function forgetMailRequest(): void {
  mailRequestStore.setState({ request: null });
}

async function signIn(path: string, proof: EmailProof | AppleProof): Promise<void> {
  beginSession(await api.post<Session>(path, proof));
  forgetMailRequest();
}

export const authService = {
  capabilities: (): Promise<Capabilities> => api.get('/capabilities'),

  async requestMail(email: string): Promise<void> {
    const { requestSecret } = await api.post<EmailStarted>('/auth/email/start', { email, isAdult: true });
    mailRequestStore.setState({ request: { email, requestSecret } });
  },
  forgetMailRequest,
  signInWithEmail: (proof: EmailProof): Promise<void> => signIn('/auth/email', proof),

  startApple: (): Promise<AppleStarted> => api.post('/auth/apple/start'),
  signInWithApple: (proof: AppleProof): Promise<void> => signIn('/auth/apple', proof),

  /** The device is wiped at once, whether or not the server can be told. */
  async signOut(): Promise<void> {
    api.delete('/auth/session').catch(() => undefined);
    await endSession();
  },
};
