import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';

/** Refuses browser requests from outside `allowedOrigins`. The phone app sends no Origin header. */
export function restrictOrigins(allowedOrigins: string[]): MiddlewareHandler {
  const applyCors = cors({
    origin: allowedOrigins,
    allowMethods: ['GET', 'POST'],
    allowHeaders: ['Content-Type'],
  });

  return async (context, next) => {
    const origin = context.req.header('Origin');
    if (origin === undefined) return next();
    if (allowedOrigins.includes(origin)) return applyCors(context, next);
    return context.json({ error: 'Origin is not allowed' }, 403);
  };
}
