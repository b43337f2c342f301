import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../db/client';
import { rateLimits } from '../../db/schema/access';
import { ApiError } from '../http/errors';
import type { ApiSettings } from '../settings';
import { fastHash } from './secrets';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** One IPv6 client commands a whole /64, so that counts as one address. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Counted in PostgreSQL, so that they hold across copies of the API. */
export function createRateLimits(db: Database, settings: ApiSettings) {
  /** `attempts` of 0 means no limit. */
  function limit(name: string, attempts: number, seconds: number, inMemoryBlockOnConsumed = 0) {
    const limiter = new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: attempts,
      duration: seconds,
      inMemoryBlockOnConsumed,
    });
    // Keys are hashed, so that the table is no list of addresses.
    return {
      async count(key: string): Promise<void> {
        if (attempts === 0) return;
        await limiter.consume(fastHash(key)).catch((refusal: unknown) => {
          if (!(refusal instanceof RateLimiterRes)) throw refusal;
          throw new ApiError('rate_limited', {
            until: new Date(Date.now() + refusal.msBeforeNext).toISOString(),
          });
        });
      },
      async clear(key: string): Promise<void> {
        await limiter.delete(fastHash(key));
      },
    };
  }

  return {
    // Once an address is over its limit, the rest of its flood is refused without a query.
    entriesByIp: limit('ip', settings.ipAttemptsPerMinute, MINUTE, settings.ipAttemptsPerMinute + 1),
    signUpsByEmail: limit('sign-up', 10, 15 * MINUTE),
    connectsByUser: limit('connect', settings.connectsPerHour, HOUR),
    // A success clears each of these, so they count failures in a row.
    passwordsByEmail: limit('password', 10, 15 * MINUTE),
    passwordsBySession: limit('current-password', 10, 15 * MINUTE),
    codesByEmail: limit('code', 5, HOUR),
    guessesByEmail: limit('guess', 25, HOUR),
    connectsByLogin: limit('login', 10, 15 * MINUTE),
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;
