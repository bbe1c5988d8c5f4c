import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeKeyedHash } from '../accounts/signing';
import { ApiError } from './api-error';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** `points` per `duration` seconds. Limits by IP address are high, as a care home shares one. */
export const RATE_LIMITS = {
  requestsPerUser: { points: 3000, duration: MINUTE },
  messagesPerUser: { points: 120, duration: MINUTE },
  exportsPerUser: { points: 20, duration: HOUR },
  codesPerEmail: { points: 5, duration: 10 * MINUTE },
  dailyCodesPerEmail: { points: 20, duration: DAY },
  codesPerIp: { points: 300, duration: 10 * MINUTE },
  signInFailuresPerIp: { points: 300, duration: 10 * MINUTE },
  inviteFailuresPerUser: { points: 10, duration: HOUR },
  inviteFailuresPerIp: { points: 100, duration: HOUR },
  dailyInviteFailuresPerIp: { points: 300, duration: DAY },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Throws `rate_limited` once `key` is past the limit. */
  consume(name: RateLimitName, key: string): Promise<void>;
  /** Returns one consumed point, for limits that count only some outcomes. */
  refund(name: RateLimitName, key: string): Promise<void>;
}

/** The key under which a request counts against each of several limits. */
export type RateLimitKeys = Partial<Record<RateLimitName, string>>;

/**
 * Consumes a point of each limit, in order. A refused request gets its earlier points back, so
 * that retrying while one limit is exceeded does not use up the others.
 */
export async function consumeLimits(rateLimiter: RateLimiter, keys: RateLimitKeys): Promise<void> {
  const consumedKeys: RateLimitKeys = {};
  try {
    for (const [name, key] of listKeys(keys)) {
      await rateLimiter.consume(name, key);
      consumedKeys[name] = key;
    }
  } catch (error) {
    if (error instanceof ApiError) await refundLimits(rateLimiter, consumedKeys);
    throw error;
  }
}

export async function refundLimits(rateLimiter: RateLimiter, keys: RateLimitKeys): Promise<void> {
  for (const [name, key] of listKeys(keys)) await rateLimiter.refund(name, key);
}

function listKeys(keys: RateLimitKeys): [RateLimitName, string][] {
  return Object.entries(keys) as [RateLimitName, string][];
}

/** Counts in PostgreSQL, so that all servers share the limits. Keys are stored hashed. */
export function createRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: name,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    ]),
  );
  return {
    async consume(name, key) {
      try {
        await limiters[name].consume(computeKeyedHash(secret, 'rate-limit', key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const retryAfterSeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
        throw new ApiError(
          'rate_limited',
          `The rate limit ${name} is exceeded.`,
          retryAfterSeconds,
        );
      }
    },
    async refund(name, key) {
      await limiters[name].reward(computeKeyedHash(secret, 'rate-limit', key));
    },
  };
}
