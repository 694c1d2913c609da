import type { Match } from '@reply-coach/core';
import { matchService } from '../services/matchService';
import { queryKeys } from './queryKeys';
import { useDraft } from './useDraft';
import { type PagedList, usePagedList } from './usePagedList';

export function useMatches(): PagedList<Match> {
  return usePagedList(queryKeys.matches, matchService.list);
}

export function useMatch(id: string | null | undefined): Match | undefined {
  return useMatches().items?.find((match) => match.id === id);
}

/** The match that Generate and Analyse are about, remembered between launches. */
export function usePickedMatch(): [Match | undefined, (id: string | null) => void] {
  const [id, pick] = useDraft<string | null>('pickedMatch', null);
  return [useMatch(id), pick];
}
