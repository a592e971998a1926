import { collectAlternatives, type Pattern, type PatternLists } from './patterns';
import { isOneEditApart } from './spelling';

/** Maps a typed word to the terms (`word`, `stem*` or `min-max`) of a vocabulary that match it. */
export interface Lexicon {
  findTerms: (word: string) => string[];
  findCompletions: (prefix: string) => string[];
  findCorrections: (word: string) => string[];
}

const MIN_CORRECTED_STEM_LENGTH = 6;

function isNumeric(text: string): boolean {
  return /^\d/.test(text);
}

function isInRange(word: string, range: string): boolean {
  const [min = 0, max = min] = range.split('-').map(Number);
  const value = Number(word.replace(',', '.'));
  return value >= min && value <= max;
}

function matchesTerm(word: string, term: string): boolean {
  return term.endsWith('*') ? word.startsWith(term.slice(0, -1)) : word === term;
}

function isMisspelling(word: string, term: string): boolean {
  if (!term.endsWith('*')) return isOneEditApart(word, term);

  const stem = term.slice(0, -1);
  if (stem.length < MIN_CORRECTED_STEM_LENGTH) return isOneEditApart(word, stem);
  return [-1, 0, 1].some((offset) => isOneEditApart(word.slice(0, stem.length + offset), stem));
}

export function createLexicon(
  patterns: Pattern[],
  lists: PatternLists,
  elisions: string[] = [],
): Lexicon {
  const ranges: string[] = [];
  const termsByInitial = new Map<string, string[]>();

  // A typo seldom changes the first letter, and requiring it keeps "painted" from "fainted".
  function getCandidates(word: string): string[] {
    return termsByInitial.get(word.charAt(0)) ?? [];
  }

  const allPatterns = [patterns, ...lists.values()].flat();
  for (const term of new Set(allPatterns.flatMap(collectAlternatives))) {
    if (isNumeric(term)) ranges.push(term);
    else termsByInitial.set(term.charAt(0), [...getCandidates(term), term]);
  }

  function findTerms(word: string): string[] {
    if (isNumeric(word)) return ranges.filter((range) => isInRange(word, range));

    const terms = getCandidates(word).filter((term) => matchesTerm(word, term));
    // "lecole" is "l'école" without its apostrophe.
    const elision = elisions.find(
      (prefix) => word.startsWith(prefix) && /^[aeiouh]/.test(word.slice(prefix.length)),
    );
    return terms.length === 0 && elision ? findTerms(word.slice(elision.length)) : terms;
  }

  return {
    findTerms,
    findCompletions: (prefix) => getCandidates(prefix).filter((term) => term.startsWith(prefix)),
    findCorrections: (word) => getCandidates(word).filter((term) => isMisspelling(word, term)),
  };
}
