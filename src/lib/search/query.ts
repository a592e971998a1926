import { createMatcher, type Matcher, type TaggedToken } from './matcher';
import type { SearchIndex } from './searchIndex';
import { isOneEditApart } from './spelling';
import { tokenizeText, type Token } from './tokens';

export interface Query {
  matcher: Matcher;
  /** The words for the full-text index: typos corrected, stop words removed. */
  words: string[];
}

const MIN_COMPLETED_WORD_LENGTH = 3;
const MIN_CORRECTED_QUERY_WORD_LENGTH = 4;
// A message has many short words that are one edit from a keyword, as "cave" is from "cafe".
const MIN_CORRECTED_MESSAGE_WORD_LENGTH = 7;

/** Looks `token` up as typed, then as a prefix if `allowsPrefix`, then as a typo. */
function resolveToken(
  index: SearchIndex,
  token: Token,
  { allowsPrefix, minCorrectedLength }: { allowsPrefix: boolean; minCorrectedLength: number },
): Token & TaggedToken {
  const { lexicon, fullText, stopWords } = index;
  const { word } = token;

  const terms = lexicon.findTerms(word);
  if (terms.length > 0 || stopWords.has(word) || fullText.hasWord(word)) return { ...token, terms };

  if (allowsPrefix && word.length >= MIN_COMPLETED_WORD_LENGTH) {
    const completions = lexicon.findCompletions(word);
    if (completions.length > 0 || fullText.hasPrefix(word)) return { ...token, terms: completions };
  }

  if (word.length < minCorrectedLength) return { ...token, terms };
  return {
    ...token,
    word: fullText.findCorrection(word) ?? word,
    terms: lexicon.findCorrections(word, isOneEditApart),
  };
}

/** With `isTyping`, the last word of `text` may be a prefix. */
export function parseQuery(
  index: SearchIndex,
  text: string,
  { isTyping }: { isTyping: boolean },
): Query {
  const tokens = tokenizeText(text).map((token, tokenIndex, { length }) =>
    resolveToken(index, token, {
      allowsPrefix: isTyping && tokenIndex === length - 1,
      minCorrectedLength: isTyping
        ? MIN_CORRECTED_QUERY_WORD_LENGTH
        : MIN_CORRECTED_MESSAGE_WORD_LENGTH,
    }),
  );
  // A lone stop word stays, since "a" is also the start of "accidents".
  const words = tokens
    .map((token) => token.word)
    .filter((word) => tokens.length === 1 || !index.stopWords.has(word));
  return { matcher: createMatcher(tokens, index.lists), words };
}
