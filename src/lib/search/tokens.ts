export interface Token {
  word: string;
  /** Index of the run of words between two punctuation marks. */
  clauseIndex: number;
}

const APOSTROPHES = /[‘’ʼ`´]/g;
// English and Dutch contractions (won't, he's, z'n) become one word. French elisions (l'école) split.
const CONTRACTION_APOSTROPHE = /(?<=\p{L})'(?=(?:t|s|m|d|n|r|re|ve|ll)(?!\p{L}))/gu;
const CLAUSE_SEPARATOR = /[;:!?¿¡…—()\n]|[.,](?!\d)|(?<!\d)[.,]/;
const WORD_OR_NUMBER = /\p{L}+|\d+(?:[.,]\d+)?|°/gu;

/** Lowercases `text` and removes its accents and ligatures. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/œ/g, 'oe')
    .replace(/ĳ/g, 'ij');
}

export function tokenizeText(text: string): Token[] {
  return normalizeText(text.replace(APOSTROPHES, "'"))
    .replace(CONTRACTION_APOSTROPHE, '')
    .split(CLAUSE_SEPARATOR)
    .flatMap((clause, clauseIndex) =>
      (clause.match(WORD_OR_NUMBER) ?? []).map((word) => ({ word, clauseIndex })),
    );
}

export function splitWords(text: string): string[] {
  return tokenizeText(text).map((token) => token.word);
}
