import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';

import type { Config } from './config';
import { createModelClient } from './modelClient';
import { restrictOrigins } from './originPolicy';
import { createRateLimits } from './rateLimits';
import { logRequest } from './requestLog';
import { limitBodySize, validateCoachRequest } from './requestValidation';

export function createApp(config: Config): Hono {
  const modelClient = createModelClient(config);
  const { limitClientPerMinute, limitClientPerDay, limitTotalPerDay } = createRateLimits(config);
  const app = new Hono();

  app.use(logRequest, restrictOrigins(config.ALLOWED_ORIGINS));

  app.get('/health', (context) => context.json({ status: 'ok' }));

  // In this order, only a request that reaches the model counts toward the total limit.
  app.post(
    '/coach',
    limitClientPerMinute,
    limitBodySize,
    validateCoachRequest,
    limitClientPerDay,
    limitTotalPerDay,
    async (context) => {
      const request = context.req.valid('json');
      return context.json(await modelClient.generateReply(request, context.req.raw.signal));
    },
  );

  app.notFound((context) => context.json({ error: 'Route not found' }, 404));
  app.onError((error, context) =>
    error instanceof HTTPException
      ? context.json({ error: error.message }, error.status)
      : context.json({ error: 'Internal server error' }, 500),
  );

  return app;
}
