import { LIMITS } from '@reply-coach/core';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { authService, mailRequestStore } from '../../../services/authService';
import { useMailedLink } from './useMailedLink';

export interface EmailSignIn {
  /** The address that a mail went to, while its code or link is awaited. */
  sentTo: string | undefined;
  /** A link was opened here, but this device did not ask for it. */
  isStrayLink: boolean;
  isSending: boolean;
  isVerifying: boolean;
  error: Error | null;
  sendMail: (email: string, options?: { onSuccess: () => void }) => void;
  submitCode: (typed: string) => void;
  startOver: () => void;
}

const digitsOf = (typed: string): string => typed.replace(/\D/g, '');

export const isWholeCode = (typed: string): boolean => digitsOf(typed).length === LIMITS.signInCodeDigits;

export function useEmailSignIn(): EmailSignIn {
  const request = useStore(mailRequestStore, (state) => state.request);
  const verify = useMutation({ mutationFn: authService.signInWithEmail });
  const mail = useMutation({ mutationFn: authService.requestMail, onMutate: verify.reset });

  function prove(proof: { token: string } | { code: string }): void {
    if (!request || verify.isPending) return;
    mail.reset();
    verify.mutate({ requestSecret: request.requestSecret, ...proof });
  }
  const wasLinkOpened = useMailedLink((token) => prove({ token }));

  return {
    sentTo: request?.email,
    isStrayLink: wasLinkOpened && !request,
    isSending: mail.isPending,
    isVerifying: verify.isPending,
    error: mail.error ?? verify.error,
    sendMail: mail.mutate,
    submitCode: (typed) => prove({ code: digitsOf(typed) }),
    startOver() {
      mail.reset();
      verify.reset();
      authService.forgetMailRequest();
    },
  };
}
