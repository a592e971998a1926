/** Text is trimmed before it is stored, so surrounding whitespace does not count. */
export function exceedsLength(text: string, maxLength: number): boolean {
  return text.trim().length > maxLength;
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Replaces each `{{key}}` in one pass, so a value is never read as a placeholder or a pattern. */
export function fillPlaceholders(template: string, values: Record<string, string>): string {
  return template.replace(
    /\{\{(\w+)\}\}/g,
    (placeholder, key: string) => values[key] ?? placeholder,
  );
}
