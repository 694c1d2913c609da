import type { Account, Capabilities, Profile, Usage } from '@reply-coach/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { accountService } from '../services/accountService';
import { authService } from '../services/authService';
import { queryKeys } from './queryKeys';

const SOONEST_USAGE_REFRESH_MS = 30_000;

export function useCapabilities(): UseQueryResult<Capabilities> {
  return useQuery({ queryKey: queryKeys.capabilities, queryFn: authService.capabilities });
}

export function useAccount(): Account | undefined {
  return useQuery({ queryKey: queryKeys.account, queryFn: accountService.get }).data;
}

export function useProfile(): UseQueryResult<Profile | null> {
  return useQuery({ queryKey: queryKeys.profile, queryFn: accountService.profile });
}

/** Read again when the day's messages reset. */
export function useUsage(): Usage | undefined {
  return useQuery({
    queryKey: queryKeys.usage,
    queryFn: accountService.usage,
    refetchInterval: ({ state: { data, dataUpdatedAt } }) =>
      data ? Math.max(Date.parse(data.resetsAt) - dataUpdatedAt, SOONEST_USAGE_REFRESH_MS) : false,
  }).data;
}

export function useSignOut(): () => Promise<void> {
  return authService.signOut;
}
