import { bodyLimit } from 'hono/body-limit';
import { validator } from 'hono/validator';
import { z } from 'zod';

import { AGES_IN_YEARS } from '@/lib/child';
import {
  CHILD_PLACEHOLDER,
  MAX_HISTORY_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_REPLY_LENGTH,
  type CoachRequest,
} from '@/lib/coachRequest';
import { PROGRAM_DAY_COUNT } from '@/lib/program';

import { formatValidationError } from './formatValidationError';

const MAX_LANGUAGE_TAG_LENGTH = 100;
const MAX_CONVERSATION_LENGTH = MAX_MESSAGE_LENGTH + MAX_HISTORY_LENGTH * MAX_REPLY_LENGTH;
/** A placeholder counts as one character and is longer than the 6 bytes of a JSON escape. */
const MAX_BYTES_PER_CHARACTER = CHILD_PLACEHOLDER.length;
const JSON_OVERHEAD_BYTES = 1000;
const MAX_BODY_BYTES = MAX_CONVERSATION_LENGTH * MAX_BYTES_PER_CHARACTER + JSON_OVERHEAD_BYTES;

function isLanguageTag(tag: string): boolean {
  try {
    // The grammar also admits longer primary subtags, such as "spanish", but none is registered.
    return new Intl.Locale(tag).language.length <= 3;
  } catch {
    return false;
  }
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'must not be blank')
    .refine(
      (text) => text.replaceAll(CHILD_PLACEHOLDER, '_').length <= maxLength,
      `must have at most ${maxLength} characters`,
    );
}

const turnSchema = z.discriminatedUnion('role', [
  z.strictObject({ role: z.literal('user'), text: createTextSchema(MAX_MESSAGE_LENGTH) }),
  z.strictObject({ role: z.literal('coach'), text: createTextSchema(MAX_REPLY_LENGTH) }),
]);

const requestSchema: z.ZodType<CoachRequest> = z.strictObject({
  message: createTextSchema(MAX_MESSAGE_LENGTH),
  history: z.array(z.unknown()).max(MAX_HISTORY_LENGTH).pipe(z.array(turnSchema)),
  ageYears: z.literal(AGES_IN_YEARS),
  programDay: z.int().min(1).max(PROGRAM_DAY_COUNT),
  language: z.string().max(MAX_LANGUAGE_TAG_LENGTH).refine(isLanguageTag, 'must be a BCP-47 tag'),
});

export const limitBodySize = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: (context) => context.json({ error: `Body exceeds ${MAX_BODY_BYTES} bytes` }, 413),
});

export const validateCoachRequest = validator('json', (body, context) => {
  const result = requestSchema.safeParse(body);
  if (!result.success) return context.json({ error: formatValidationError(result.error) }, 400);
  return result.data;
});
