import type { SearchResult } from './documents';
import type { Matcher } from './matcher';
import type { Query } from './query';
import type { SearchIndex, Strength, Topic } from './searchIndex';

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

/** Sums the weights of the keywords that match. A word of the query counts once for `topic`. */
function scoreKeywords(topic: Topic, matcher: Matcher): number {
  const countedIndexes = new Set<number>();
  let score = 0;
  for (const { patterns, strength } of topic.keywords) {
    for (const spans of matcher.findPatterns(patterns)) {
      const span = spans.find(
        ({ start, end }) => !countedIndexes.has(start) && !countedIndexes.has(end - 1),
      );
      if (!span) continue;
      countedIndexes.add(span.start).add(span.end - 1);
      score += KEYWORD_WEIGHTS[strength];
    }
  }
  return score;
}

/** Returns the topics related to `query`, best first. */
export function scoreTopics(index: SearchIndex, { matcher, words }: Query): ScoredResult[] {
  const keywordScores = index.topics.map((topic) => ({
    result: topic.result,
    keywordScore: scoreKeywords(topic, matcher),
  }));
  // A keyword is a complete word: "wee" must not also match "week".
  const allowsPrefix = keywordScores.every(({ keywordScore }) => keywordScore === 0);
  const fullTextMatches = index.fullText.searchWords(words, { allowsPrefix });

  return keywordScores
    .flatMap(({ result, keywordScore }, topicIndex) => {
      const { relativeScore = 0, coverage = 0 } = fullTextMatches[topicIndex] ?? {};
      if (keywordScore === 0 && coverage < MIN_COVERAGE) return [];
      return {
        result,
        keywordScore,
        score: keywordScore + FULL_TEXT_WEIGHT * relativeScore * coverage,
      };
    })
    .sort((first, second) => second.score - first.score);
}
