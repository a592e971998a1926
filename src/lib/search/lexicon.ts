import { collectTerms, type Pattern, type PatternLists } from './patterns';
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

function isMisspelling(word: string, term: string, isSimilar: SpellingComparator): boolean {
  if (!term.endsWith('*')) return isSimilar(word, term);

  const stem = term.slice(0, -1);
  if (stem.length < MIN_CORRECTED_STEM_LENGTH) return isSimilar(word, stem);
  return [-1, 0, 1].some((offset) => isSimilar(word.slice(0, stem.length + offset), stem));
}

export function createLexicon(
  patterns: Pattern[],
  lists: PatternLists,
  elisions: string[] = [],
): Lexicon {
  const termSet = collectTerms([patterns, ...lists.values()].flat());
  const allTerms = [...termSet];
  const ranges = allTerms.filter(isNumeric).map(parseRange);
  const termsByInitial: Record<string, string[]> = {};

  // A typo seldom changes the first letter, and requiring it keeps "painted" from "fainted".
  function getTermsByInitial(word: string): string[] {
    const initial = word.charAt(0);
    return (termsByInitial[initial] ??= allTerms.filter((term) => term[0] === initial));
  }

  function findTerms(word: string): string[] {
    if (isNumeric(word)) {
      const value = Number(word.replace(',', '.'));
      return ranges.filter(({ min, max }) => value >= min && value <= max).map(({ term }) => term);
    }

    const terms = termSet.has(word) ? [word] : [];
    for (let length = MIN_STEM_LENGTH; length <= word.length; length += 1) {
      const stem = `${word.slice(0, length)}*`;
      if (termSet.has(stem)) terms.push(stem);
    }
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
