import { useNavigation } from '@react-navigation/native';
import type { Outcome, Usage } from '@reply-coach/core';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { failureCode } from '../services/apiError';
import { queryKeys } from './queryKeys';

interface AiCallOptions<Request, Result> {
  /** The call is held under this name, so a screen that is left and reopened finds it again. */
  name: string;
  call: (request: Request, idempotencyKey: string) => Promise<Outcome<Result>>;
  onResult: (result: Result, request: Request) => Promise<void> | void;
  /** For calls that use no message credit, which go ahead when none is left. */
  isUncharged?: boolean;
}

interface Attempt<Request> {
  request: Request;
  key: string;
}

/** An attempt as the device keeps it while it is out. */
export interface SentAttempt<Request> extends Attempt<Request> {
  sentAt: number;
}

export interface AiCall<Request> {
  send: (request: Request) => void;
  /** Takes up an attempt that a restart cut off, without paying again. False if it is too old. */
  resume: (attempt: SentAttempt<Request>) => boolean;
  /** Sends the failed request again. */
  retry: () => void;
  /** The request being answered now. */
  pending: Request | undefined;
  /** The request that `error` is about. */
  failed: Request | undefined;
  /** Null for a refusal that the paywall has already explained. */
  error: Error | null;
  clearError: () => void;
}

const RESUME_WITHIN_MS = 10 * 60_000;

const PAYWALL_REASONS: Partial<Record<string, 'limit' | 'locked'>> = {
  free_limit: 'limit',
  premium_required: 'locked',
};

const isUsedUp = (usage: Usage | undefined): boolean =>
  usage?.messagesLeft === 0 && Date.now() < Date.parse(usage.resetsAt);

/** What every AI action shares: one call at a time, the paywall, the credit count and a free Retry. */
export function useAiCall<Request, Result>(options: AiCallOptions<Request, Result>): AiCall<Request> {
  const { name, call, onResult, isUncharged = false } = options;
  const navigation = useNavigation();
  const client = useQueryClient();
  const filters = { mutationKey: [name] };

  const { mutate } = useMutation({
    ...filters,
    gcTime: Infinity,
    mutationFn: ({ request, key }: Attempt<Request>) => call(request, key),
    async onSuccess({ result, usage }, { request }) {
      client.setQueryData(queryKeys.usage, usage);
      await onResult(result, request);
    },
    onError(error) {
      const reason = PAYWALL_REASONS[failureCode(error)];
      if (reason) navigation.navigate('Paywall', { reason });
      void client.invalidateQueries({ queryKey: queryKeys.usage });
    },
  });
  const [last] = useMutationState({
    filters,
    select: ({ state: { status, error, variables } }) => ({
      status,
      error,
      ...(variables as Attempt<Request>),
    }),
  });
  const failure = last?.error && !PAYWALL_REASONS[failureCode(last.error)] ? last : undefined;
  // A failure that is no longer shown, whose key is still needed if the same request is sent again.
  const cleared = useRef<Attempt<Request>>(undefined);

  function forgetLast(): void {
    const attempts = client.getMutationCache();
    for (const attempt of attempts.findAll(filters)) {
      if (attempt.state.status !== 'pending') attempts.remove(attempt);
    }
  }
  function start(attempt: Attempt<Request>): void {
    if (client.isMutating(filters)) return;
    forgetLast();
    cleared.current = undefined;
    mutate(attempt);
  }
  function send(request: Request): void {
    // A failed call may have been answered after all.
    const earlier = failure ?? cleared.current;
    if (earlier && JSON.stringify(earlier.request) === JSON.stringify(request)) {
      start({ request, key: earlier.key });
    } else if (!isUncharged && isUsedUp(client.getQueryData(queryKeys.usage))) {
      navigation.navigate('Paywall', { reason: 'limit' });
    } else {
      start({ request, key: randomUUID() });
    }
  }

  return {
    send,
    resume({ sentAt, ...attempt }) {
      const isRecent = Date.now() - sentAt < RESUME_WITHIN_MS;
      if (isRecent) start(attempt);
      return isRecent;
    },
    retry: () => failure && send(failure.request),
    pending: last?.status === 'pending' ? last.request : undefined,
    failed: failure?.request,
    error: failure?.error ?? null,
    clearError() {
      if (!failure) return;
      cleared.current = failure;
      forgetLast();
    },
  };
}
