import type { Context, Next } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import { APIError } from 'openai';

/** Omits the messages of third-party errors, which can quote the request or the API key. */
function describeError(error: Error): string {
  if (!(error instanceof HTTPException)) return error.name;
  if (!(error.cause instanceof APIError)) return error.message;
  return `${error.message} (upstream status: ${error.cause.status ?? 'none'})`;
}

/** Writes one JSON line per request, without its URL, headers, body or client address. */
export async function logRequest(context: Context, next: Next): Promise<void> {
  const startTime = performance.now();
  await next();
  console.log(
    JSON.stringify({
      time: new Date().toISOString(),
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
      error: context.error && describeError(context.error),
    }),
  );
}
