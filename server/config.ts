import { z } from 'zod';

import { COACH_TIMEOUT_MS } from '@/lib/coachRequest';

import { formatValidationError } from './formatValidationError';

/** Leaves time for a 504 to reach the app before its own timeout expires. */
const MAX_MODEL_TIMEOUT_MS = COACH_TIMEOUT_MS - 5000;

const httpUrl = z.url({ protocol: /^https?$/ });
const positiveInteger = z.coerce.number().int().positive();
const originList = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(httpUrl.transform((url) => new URL(url).origin)));
const proxyCount = z.string().regex(/^\d+$/, 'must be a non-negative integer').transform(Number);

const configSchema = z.object({
  COACH_MODEL_BASE_URL: httpUrl,
  COACH_MODEL_API_KEY: z.string(),
  COACH_MODEL_NAME: z.string(),
  COACH_MODEL_TIMEOUT_MS: positiveInteger.max(MAX_MODEL_TIMEOUT_MS).default(MAX_MODEL_TIMEOUT_MS),
  COACH_MAX_OUTPUT_TOKENS: positiveInteger.default(600),
  COACH_MAX_OUTPUT_TOKENS_FIELD: z
    .enum(['max_completion_tokens', 'max_tokens'])
    .default('max_completion_tokens'),
  CLIENT_REQUESTS_PER_MINUTE: positiveInteger.default(20),
  CLIENT_REQUESTS_PER_DAY: positiveInteger.default(200),
  TOTAL_REQUESTS_PER_DAY: positiveInteger.default(5000),
  TRUSTED_PROXY_COUNT: proxyCount.default(0),
  ALLOWED_ORIGINS: originList.default([]),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.string().pipe(z.coerce.number<string>().int().min(0).max(65_535)),
});

// Behind a proxy, a default of 0 would make all clients share the proxy's rate limit.
const productionConfigSchema = configSchema.extend({ TRUSTED_PROXY_COUNT: proxyCount });

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each missing or invalid variable. A blank variable is missing. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const schema = environment.NODE_ENV === 'production' ? productionConfigSchema : configSchema;
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (!result.success) {
    throw new Error(`Invalid environment. ${formatValidationError(result.error)}`);
  }
  return result.data;
}
