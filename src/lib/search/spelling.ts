export type SpellingComparator = (typed: string, word: string) => boolean;

/** Returns whether one insertion, deletion, substitution or transposition turns `typed` into `word`. */
export function isOneEditApart(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1) return false;

  let index = 0;
  while (index < typed.length && typed[index] === word[index]) index += 1;

  const isTransposed = typed[index] === word[index + 1] && typed[index + 1] === word[index];
  return (
    typed.slice(index + 1) === word.slice(index) ||
    typed.slice(index) === word.slice(index + 1) ||
    typed.slice(index + 1) === word.slice(index + 1) ||
    (isTransposed && typed.slice(index + 2) === word.slice(index + 2))
  );
}

function getConsonants(word: string): string {
  return [...new Set(word.replace(/[aeiouy]/g, ''))].sort().join('');
}

/** Like `isOneEditApart`, but rejects a changed consonant, as between "cooking" and "choking". */
export function isMinorMisspelling(typed: string, word: string): boolean {
  return isOneEditApart(typed, word) && getConsonants(typed) === getConsonants(word);
}
