import { type Entitlement, type ErrorCode, LIMITS, type Usage } from '@reply-coach/core';
import { ApiError } from '../../apiError.ts';
import type { Cost } from '../../db/schema/usage.ts';
import type { Counts } from './periods.ts';

type Tier = Entitlement['tier'];
type Limit = readonly [limit: number, code: ErrorCode, message: string];

export const COUNTERS = {
  message: 'messagesUsed',
  review: 'reviewsUsed',
  photo: 'photosUsed',
  nothing: 'unchargedUsed',
} as const satisfies Record<Cost, keyof Counts>;

const { freeMessagesPerDay, fairUseMessagesPerDay, photosPerMonth } = LIMITS;
const PREMIUM_ONLY: Limit = [0, 'premium_required', 'This is part of Premium.'];
const UNCHARGED: Limit = [50, 'rate_limited', 'That is a lot of tries for one day. Come back tomorrow.'];

const ALLOWANCES: Record<Cost, Record<Tier, Limit>> = {
  message: {
    free: [freeMessagesPerDay, 'free_limit', `You have used today's ${freeMessagesPerDay} free messages.`],
    premium: [fairUseMessagesPerDay, 'fair_use', 'Slow down a little. You can send more tomorrow.'],
  },
  review: {
    free: PREMIUM_ONLY,
    premium: [10, 'rate_limited', 'That is enough reviews for one day. Try again tomorrow.'],
  },
  photo: {
    free: PREMIUM_ONLY,
    premium: [photosPerMonth, 'photo_limit', `You have used this month's ${photosPerMonth} photos.`],
  },
  nothing: { free: UNCHARGED, premium: UNCHARGED },
};

/** Throws unless there is room for one more, counting what running actions hold. */
export function requireAllowance(cost: Cost, tier: Tier, counts: Counts, held: readonly Cost[]): void {
  // Any action may end up uncharged, so each needs room there too.
  for (const needed of [cost, 'nothing'] as const) {
    const [limit, code, message] = ALLOWANCES[needed][tier];
    const taken = counts[COUNTERS[needed]] + held.filter((other) => other === needed).length;
    if (taken >= limit) throw new ApiError(code, message);
  }
}

export function toUsage(entitlement: Entitlement, counts: Counts): Usage {
  const { messagesUsed, photosUsed } = counts;
  const isPremium = entitlement.tier === 'premium';
  return {
    ...entitlement,
    messagesUsed,
    messagesLeft: isPremium ? null : Math.max(0, freeMessagesPerDay - messagesUsed),
    resetsAt: counts.resetsAt.toISOString(),
    photosUsed,
    photosLeft: isPremium ? Math.max(0, photosPerMonth - photosUsed) : 0,
    photosResetAt: counts.photosResetAt.toISOString(),
  };
}
