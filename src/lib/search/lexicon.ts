import { collectAlternatives, type Pattern, type PatternLists } from './patterns';
import type { SpellingComparator } from './spelling';

/** Maps a typed word to the terms (`word`, `stem*` or `min-max`) of a vocabulary that match it. */
export interface Lexicon {
  findTerms: (word: string) => string[];
  findCompletions: (prefix: string) => string[];
  findCorrections: (word: string, isSimilar: SpellingComparator) => string[];
}

const MIN_STEM_LENGTH = 3;
const MIN_CORRECTED_STEM_LENGTH = 6;

function isNumeric(text: string): boolean {
  return /^\d/.test(text);
}

function parseRange(term: string): { term: string; min: number; max: number } {
  const [min = 0, max = min] = term.split('-').map(Number);
  return { term, min, max };
}

function matchesTerm(word: string, term: string): boolean {
  return term.endsWith('*') ? word.startsWith(term.slice(0, -1)) : word === term;
}

function isMisspelling(word: string, term: string, isSimilar: SpellingComparator): boolean {
  if (!term.endsWith('*')) return isSimilar(word, term);

  const stem = term.slice(0, -1);
  if (stem.length < MIN_CORRECTED_STEM_LENGTH) return isSimilar(word, stem);
  return [-1, 0, 1].some((offset) => isSimilar(word.slice(0, stem.length + offset), stem));
}

function groupByPrefix(terms: string[], prefixLength: number): (word: string) => string[] {
  const termsByPrefix = new Map<string, string[]>();
  for (const term of terms) {
    const prefix = term.slice(0, prefixLength);
    const group = termsByPrefix.get(prefix) ?? [];
    group.push(term);
    termsByPrefix.set(prefix, group);
  }
  return (word) => termsByPrefix.get(word.slice(0, prefixLength)) ?? [];
}

export function createLexicon(
  patterns: Pattern[],
  lists: PatternLists,
  elisions: string[] = [],
): Lexicon {
  const allTerms = [...new Set([patterns, ...lists.values()].flat().flatMap(collectAlternatives))];
  const ranges = allTerms.filter(isNumeric).map(parseRange);
  const getTermsByPrefix = groupByPrefix(allTerms, MIN_STEM_LENGTH);
  // A typo seldom changes the first letter, and requiring it keeps "painted" from "fainted".
  const getTermsByInitial = groupByPrefix(allTerms, 1);

  function findTerms(word: string): string[] {
    if (isNumeric(word)) {
      const value = Number(word.replace(',', '.'));
      return ranges.filter(({ min, max }) => value >= min && value <= max).map(({ term }) => term);
    }

    const terms = getTermsByPrefix(word).filter((term) => matchesTerm(word, term));
    if (terms.length > 0) return terms;

    // "lecole" is "l'école" without its apostrophe.
    const elision = elisions.find(
      (prefix) => word.startsWith(prefix) && /^[aeiouh]/.test(word.slice(prefix.length)),
    );
    return elision ? findTerms(word.slice(elision.length)) : [];
  }

  return {
    findTerms,
    findCompletions: (prefix) =>
      getTermsByInitial(prefix).filter((term) => term.startsWith(prefix)),
    findCorrections: (word, isSimilar) =>
      getTermsByInitial(word).filter((term) => isMisspelling(word, term, isSimilar)),
  };
}
