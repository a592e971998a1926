import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Context, MiddlewareHandler } from 'hono';
import { rateLimiter, type RateLimitInfo } from 'hono-rate-limiter';

import { getClientKey } from './clientKey';
import type { Config } from './config';

interface RateLimits {
  limitClientPerMinute: MiddlewareHandler;
  limitClientPerDay: MiddlewareHandler;
  limitTotalPerDay: MiddlewareHandler;
}

function createRateLimit(
  limit: number,
  windowMs: number,
  keyGenerator: (context: Context) => string,
): MiddlewareHandler {
  return rateLimiter<{ Variables: { rateLimit: RateLimitInfo & { resetTime: Date } } }>({
    limit,
    windowMs,
    keyGenerator,
    // The standard headers, which include Retry-After, would publish the remaining total quota.
    standardHeaders: false,
    handler: (context) => {
      const remainingMs = context.get('rateLimit').resetTime.getTime() - Date.now();
      context.header('Retry-After', String(Math.ceil(remainingMs / 1000)));
      return context.json({ error: 'Rate limit exceeded' }, 429);
    },
  });
}

export function createRateLimits(config: Config): RateLimits {
  const getKey = (context: Context): string => getClientKey(context, config.TRUSTED_PROXY_COUNT);

  return {
    limitClientPerMinute: createRateLimit(
      config.CLIENT_REQUESTS_PER_MINUTE,
      millisecondsInMinute,
      getKey,
    ),
    limitClientPerDay: createRateLimit(config.CLIENT_REQUESTS_PER_DAY, millisecondsInDay, getKey),
    limitTotalPerDay: createRateLimit(
      config.TOTAL_REQUESTS_PER_DAY,
      millisecondsInDay,
      () => 'total',
    ),
  };
}
