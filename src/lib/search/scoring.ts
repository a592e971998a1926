import type { SearchResult } from './documents';
import { createMatcher, type Matcher, type TaggedToken } from './matcher';
import type { SearchIndex, Strength, Topic } from './searchIndex';
import { tokenizeText, type Token } from './tokens';

export interface ScoredResult {
  result: SearchResult;
  keywordScore: number;
  /** `keywordScore` plus the full-text score. */
  score: number;
}

export const KEYWORD_WEIGHTS: Record<Strength, number> = { strong: 6, medium: 3, weak: 1 };
const FULL_TEXT_WEIGHT = 2;
// A document that matches no keyword must contain this fraction of the query's words.
const MIN_COVERAGE = 0.7;
const MIN_COMPLETED_WORD_LENGTH = 3;
const MIN_CORRECTED_WORD_LENGTH = 4;

/** Looks `token` up as typed, then as a prefix if `allowsPrefix`, then as a typo. */
function resolveToken(
  index: SearchIndex,
  token: Token,
  allowsPrefix: boolean,
): Token & TaggedToken {
  const { lexicon, fullText, stopWords } = index;
  const { word } = token;

  const terms = lexicon.findTerms(word);
  if (terms.length > 0 || stopWords.has(word) || fullText.hasWord(word)) return { ...token, terms };

  if (allowsPrefix && word.length >= MIN_COMPLETED_WORD_LENGTH) {
    const completions = lexicon.findCompletions(word);
    if (completions.length > 0 || fullText.searchWords([word]).size > 0)
      return { ...token, terms: completions };
  }

  if (word.length < MIN_CORRECTED_WORD_LENGTH) return { ...token, terms };
  return {
    ...token,
    word: fullText.findCorrection(word) ?? word,
    terms: lexicon.findCorrections(word),
  };
}

/** Sums the weights of the keywords that match. A word of the query counts once for `topic`. */
function scoreKeywords(topic: Topic, matcher: Matcher): number {
  const countedIndexes = new Set<number>();
  let score = 0;
  for (const { pattern, strength } of topic.keywords) {
    const span = matcher
      .findPattern(pattern)
      .find(({ start, end }) => !countedIndexes.has(start) && !countedIndexes.has(end - 1));
    if (!span) continue;
    countedIndexes.add(span.start).add(span.end - 1);
    score += KEYWORD_WEIGHTS[strength];
  }
  return score;
}

/** Returns the topics related to `text`, best first. With `isTyping`, its last word may be a prefix. */
export function scoreTopics(
  index: SearchIndex,
  text: string,
  { isTyping }: { isTyping: boolean },
): ScoredResult[] {
  const tokens = tokenizeText(text).map((token, tokenIndex, { length }) =>
    resolveToken(index, token, isTyping && tokenIndex === length - 1),
  );
  const matcher = createMatcher(tokens, index.lists);
  // A lone stop word stays, since "a" is also the start of "accidents".
  const words = tokens
    .map((token) => token.word)
    .filter((word) => tokens.length === 1 || !index.stopWords.has(word));
  const fullTextMatches = index.fullText.searchWords(words);

  return index.topics
    .flatMap((topic) => {
      const { id, result } = topic.document;
      const keywordScore = scoreKeywords(topic, matcher);
      const { relativeScore = 0, coverage = 0 } = fullTextMatches.get(id) ?? {};
      if (keywordScore === 0 && coverage < MIN_COVERAGE) return [];
      return {
        result,
        keywordScore,
        score: keywordScore + FULL_TEXT_WEIGHT * relativeScore * coverage,
      };
    })
    .sort((first, second) => second.score - first.score);
}
