import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { photoService } from '../services/photoService';
import { queryKeys } from './queryKeys';

const KEPT_UNSEEN_MS = 5 * 60_000;

export function useStoredPhoto(path: string): UseQueryResult<string> {
  return useQuery({
    queryKey: queryKeys.photo(path),
    queryFn: () => photoService.load(path),
    staleTime: Infinity,
    gcTime: KEPT_UNSEEN_MS,
    meta: { memoryOnly: true },
  });
}
