import { createHash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.js';
import { SECOND_MS } from '../units.js';
import { ApiError } from './api-error.js';
import { rateLimits } from './rate-limit.table.js';

const MINUTE_SECONDS = 60;
const DAY_SECONDS = 86_400;

/** A route's limit counts per account, or per client network when the route is public. */
export const RATE_LIMITS = {
  // A new device downloads two sizes of every photo.
  accountRequest: { requestCount: 12_000, windowSeconds: MINUTE_SECONDS },
  publicRequest: { requestCount: 600, windowSeconds: MINUTE_SECONDS },
  sync: { requestCount: 600, windowSeconds: MINUTE_SECONDS },
  upload: { requestCount: 600, windowSeconds: MINUTE_SECONDS },
  aiJob: { requestCount: 200, windowSeconds: MINUTE_SECONDS },
  purchase: { requestCount: 60, windowSeconds: MINUTE_SECONDS },
  storeNotification: { requestCount: 12_000, windowSeconds: MINUTE_SECONDS },
  export: { requestCount: 10, windowSeconds: 60 * MINUTE_SECONDS },
  weather: { requestCount: 120, windowSeconds: 60 * MINUTE_SECONDS },
  citySearch: { requestCount: 120, windowSeconds: MINUTE_SECONDS },
  signIn: { requestCount: 120, windowSeconds: 10 * MINUTE_SECONDS },
  codePerEmail: { requestCount: 5, windowSeconds: 15 * MINUTE_SECONDS },
  codePerEmailDaily: { requestCount: 30, windowSeconds: DAY_SECONDS },
} as const;
export type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one request by `subject`. Throws `rate_limited` when it exceeds the limit. */
  consume(name: RateLimitName, subject: string): Promise<void>;
}

/** Counts in PostgreSQL, so that every API process shares the limits. */
export class PostgresRateLimiter implements RateLimiter {
  private readonly limiters = new Map<RateLimitName, RateLimiterPostgres>();

  constructor(private readonly database: Database) {}

  async consume(name: RateLimitName, subject: string): Promise<void> {
    // The hash keeps e-mail and network addresses out of the table.
    const key = createHash('sha256').update(subject).digest('base64url');
    try {
      await this.getLimiter(name).consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const { requestCount, windowSeconds } = RATE_LIMITS[name];
      throw new ApiError(
        'rate_limited',
        `${name} allows ${requestCount} requests in ${windowSeconds} s`,
        { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / SECOND_MS) },
      );
    }
  }

  private getLimiter(name: RateLimitName): RateLimiterPostgres {
    const limiter =
      this.limiters.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.database.$client,
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: RATE_LIMITS[name].requestCount,
        duration: RATE_LIMITS[name].windowSeconds,
        // Once a subject is over its limit, this process refuses it without a query.
        inMemoryBlockOnConsumed: RATE_LIMITS[name].requestCount + 1,
      });
    this.limiters.set(name, limiter);
    return limiter;
  }
}
