import type { Review } from '@reply-coach/core';
import { reviewService } from '../services/reviewService';
import { queryKeys } from './queryKeys';
import { type ListCache, type PagedList, useListCache, usePagedList } from './usePagedList';

export function useReviews(): PagedList<Review> {
  return usePagedList(queryKeys.reviews, reviewService.list);
}

export function useReviewCache(): ListCache<Review> {
  return useListCache(queryKeys.reviews);
}
