import { MAX_MESSAGE_LENGTH } from '@/lib/coachRequest';

export interface Token {
  word: string;
  /** Index of the run of words between two punctuation marks. */
  clauseIndex: number;
}

const APOSTROPHES = /[‘’ʼ`´]/g;
// English and Dutch contractions (won't, he's, z'n) become one word. French elisions (l'école) split.
const CONTRACTION_APOSTROPHE = /'(?<=[a-z]')(?=(?:t|s|m|d|n|r|re|ve|ll)\b)/g;
const CLAUSE_SEPARATOR = /[;:!?¿¡…—()\n]|[.,](?!\d)|(?<!\d)[.,]/;
const WORD_OR_NUMBER = /[a-z]+|\d+(?:[.,]\d+)?|°/g;

/** Lowercases `text` and removes its accents and ligatures. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/ĳ/g, 'ij');
}

export function splitWords(text: string): string[] {
  return (
    normalizeText(text.replace(APOSTROPHES, "'"))
      .replace(CONTRACTION_APOSTROPHE, '')
      .match(WORD_OR_NUMBER) ?? []
  );
}

/** Truncates `text` to `MAX_MESSAGE_LENGTH`, because matching is quadratic in repeated words. */
export function tokenizeText(text: string): Token[] {
  return text
    .trim()
    .slice(0, MAX_MESSAGE_LENGTH)
    .split(CLAUSE_SEPARATOR)
    .flatMap((clause, clauseIndex) => splitWords(clause).map((word) => ({ word, clauseIndex })));
}
