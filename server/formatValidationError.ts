import type { ZodError } from 'zod';

/** Returns one line that names each invalid field. It contains no field values. */
export function formatValidationError(error: ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
