import { useNavigation } from '@react-navigation/native';
import type { Outcome, Usage } from '@reply-coach/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { failureCode } from '../services/apiError';
import { queryKeys } from './queryKeys';

interface AiCallOptions<Request, Result> {
  call: (request: Request, idempotencyKey: string) => Promise<Outcome<Result>>;
  onResult: (result: Result, request: Request) => Promise<void> | void;
  /** For calls that use no message credit, which go ahead when none is left. */
  isUncharged?: boolean;
}

export interface AiCall<Request> {
  send: (request: Request) => void;
  /** Sends the last request again. */
  retry: () => void;
  /** The request being answered now. */
  pending: Request | undefined;
  /** Null for a refusal that the paywall has already explained. */
  error: Error | null;
  clearError: () => void;
}

const PAYWALL_REASONS: Partial<Record<string, 'limit' | 'locked'>> = {
  free_limit: 'limit',
  premium_required: 'locked',
};

const isUsedUp = (usage: Usage | undefined): boolean =>
  usage?.messagesLeft === 0 && Date.now() < Date.parse(usage.resetsAt);

/** What every AI action shares: one call at a time, the paywall, the credit count and a free Retry. */
export function useAiCall<Request, Result>({
  call,
  onResult,
  isUncharged = false,
}: AiCallOptions<Request, Result>): AiCall<Request> {
  const navigation = useNavigation();
  const client = useQueryClient();
  const isInFlight = useRef(false);
  // A failed call may have been answered after all; its key collects that answer without paying again.
  const failed = useRef<{ request: string; key: string } | null>(null);

  const mutation = useMutation({
    mutationFn: ({ request, key }: { request: Request; key: string }) => call(request, key),
    async onSuccess({ result, usage }, { request }) {
      failed.current = null;
      client.setQueryData(queryKeys.usage, usage);
      await onResult(result, request);
    },
    onError(error, { request, key }) {
      const reason = PAYWALL_REASONS[failureCode(error)];
      failed.current = reason ? null : { request: JSON.stringify(request), key };
      if (reason) navigation.navigate('Paywall', { reason });
      void client.invalidateQueries({ queryKey: queryKeys.usage });
    },
    onSettled() {
      isInFlight.current = false;
    },
  });

  function send(request: Request): void {
    if (isInFlight.current) return;
    const retryKey = failed.current?.request === JSON.stringify(request) ? failed.current?.key : undefined;
    if (!retryKey && !isUncharged && isUsedUp(client.getQueryData(queryKeys.usage))) {
      navigation.navigate('Paywall', { reason: 'limit' });
      return;
    }
    isInFlight.current = true;
    mutation.mutate({ request, key: retryKey ?? randomUUID() });
  }

  return {
    send,
    retry: () => mutation.variables && send(mutation.variables.request),
    pending: mutation.isPending ? mutation.variables.request : undefined,
    error: PAYWALL_REASONS[failureCode(mutation.error)] ? null : mutation.error,
    clearError: () => void (mutation.isError && mutation.reset()),
  };
}
