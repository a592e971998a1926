/** Some ICU versions put a narrow no-break space before AM and PM. */
export function normalizeSpaces(text: string) {
  return text.replace(/[\u00a0\u202f]/g, ' ');
}
