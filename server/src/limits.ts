import { DAY, HOUR, KIB, MIB, MINUTE, ApiError, SECOND } from '@farhail/protocol';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';

export const MAX_BODY_BYTES = 64 * KIB;
/** The longest text, in the longest emoji, is just under 96 KiB. */
export const MAX_FRAME_BYTES = 128 * KIB;

/** Maximum count and window in ms. Rates count per account unless the name says otherwise. */
const RATES = {
  codesPerEmail: [10, HOUR],
  dailyCodesPerEmail: [30, DAY],
  codesPerEmailAndAddress: [5, HOUR],
  dailyCodesPerEmailAndAddress: [15, DAY],
  codesPerAddress: [1000, HOUR],
  signInsPerAddress: [3000, HOUR],
  requests: [1200, MINUTE],
  connections: [120, MINUTE],
  events: [1200, MINUTE],
  sends: [100, 10 * SECOND],
  uploads: [100, 20 * SECOND],
  searches: [180, MINUTE],
  newGroups: [100, HOUR],
  contactRequests: [200, HOUR],
  wrongJoinCodes: [20, HOUR],
  reports: [30, DAY],
  calls: [20, MINUTE],
} as const;
export type Rate = keyof typeof RATES;

const CAPS = {
  // Talking without a pause takes about 700 MiB a day.
  dailyVoiceBytes: 1024 * MIB,
  storedBytes: 5120 * MIB,
  groupsPerAccount: 500,
  socketsPerAccount: 20,
};

export type Limits = Record<Rate | keyof typeof CAPS, number>;

const mapRates = <Value>(getValue: (rate: Rate) => Value) =>
  Object.fromEntries(Object.keys(RATES).map((rate) => [rate, getValue(rate as Rate)])) as Record<
    Rate,
    Value
  >;

export const DEFAULT_LIMITS: Limits = { ...mapRates((rate) => RATES[rate][0]), ...CAPS };

export type Limiter = ReturnType<typeof createLimiter>;

/** With Redis all servers count together, and each counts alone while Redis is unavailable. */
export function createLimiter(limits: Limits, redis?: object) {
  const counters = mapRates((rate) => {
    const options = {
      keyPrefix: `farhail:${rate}`,
      points: limits[rate],
      duration: RATES[rate][1] / SECOND,
    };
    const inMemory = new RateLimiterMemory(options);
    if (!redis) return inMemory;
    return new RateLimiterRedis({
      ...options,
      storeClient: redis,
      useRedisPackage: true,
      insuranceLimiter: inMemory,
    });
  });

  return {
    /** Counts one use by `key`, or throws `rate_limited`. */
    async consumeQuota(rate: Rate, key: string) {
      await counters[rate].consume(key).catch((rejection: unknown) => {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const waitMs = Math.max(rejection.msBeforeNext, 1);
        throw new ApiError(
          'rate_limited',
          `Too many tries. Try again ${formatRetryDelay(waitMs)}.`,
          waitMs,
        );
      });
    },

    /** Subtracts one use from the count of `key`. */
    refund: (rate: Rate, key: string) => counters[rate].reward(key),
  };
}

function formatRetryDelay(waitMs: number) {
  if (waitMs <= MINUTE) return 'in a minute';
  return waitMs <= HOUR
    ? `in ${Math.ceil(waitMs / MINUTE)} minutes`
    : `in ${Math.ceil(waitMs / HOUR)} hours`;
}
