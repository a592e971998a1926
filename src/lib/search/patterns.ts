import { normalizeText } from './tokens';

/**
 * Normalized source text in the syntax that docs/search.md describes. The matcher interprets it
 * directly: most patterns fail at their first word, so parsing them all would delay the first call.
 */
export type Pattern = string;

/** Lists of patterns, keyed by their `@name` reference. */
export type PatternLists = Map<string, Pattern[]>;

export function normalizePatterns(sources: string[]): Pattern[] {
  return normalizeText(sources.join('\n')).split('\n');
}

export function normalizeLists(lists: Record<string, string[]>): PatternLists {
  return new Map(
    Object.entries(lists).map(([name, sources]) => [`@${name}`, normalizePatterns(sources)]),
  );
}

/** Returns every word, stem, range, list reference and operator that occurs in `patterns`. */
export function collectTerms(patterns: Pattern[]): Set<string> {
  return new Set(patterns.join(' ').split(/[ |?!]+/));
}
