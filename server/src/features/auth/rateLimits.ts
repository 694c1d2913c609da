import { formatDistance } from 'date-fns/formatDistance';
import { RateLimiterDrizzle, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../apiError.ts';
import type { Database } from '../../db/database.ts';
import { rateCounters } from '../../db/schema/auth.ts';
import { sha256 } from '../../secrets.ts';

export const HOUR_SECONDS = 3600;

export interface RateLimit {
  /** Counts one attempt, and throws `rate_limited` past the limit. */
  take(key: string): Promise<void>;
  giveBack(key: string): Promise<void>;
}

/** Counted in the database, so it holds across servers. Keys are addresses, so only their hashes are kept. */
export function rateLimit(db: Database, name: string, attempts: number, seconds: number): RateLimit {
  const limiter = new RateLimiterDrizzle({
    storeClient: db,
    schema: rateCounters,
    keyPrefix: name,
    points: attempts,
    duration: seconds,
    clearExpiredByTimeout: false,
  });
  return {
    async take(key) {
      await limiter.consume(sha256(key)).catch((refusal: unknown) => {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        const wait = formatDistance(refusal.msBeforeNext, 0);
        throw new ApiError('rate_limited', `Too many sign-in attempts. Try again in ${wait}.`);
      });
    },
    async giveBack(key) {
      await limiter.reward(sha256(key));
    },
  };
}
