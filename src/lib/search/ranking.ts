import type { SearchResult } from './documents';
import { KEYWORD_WEIGHTS, scoreTopics, type ScoredResult } from './scoring';
import type { SearchIndex } from './searchIndex';
import type { Warning } from './signs';
import { splitWords } from './tokens';

const MAX_RESULT_COUNT = 5;
const MIN_RELATIVE_SCORE = 0.26;
const MAX_BEST_SCRIPT_INDEX = 2;
// How many times a script's score a guide needs to replace it as the link under a message.
const MIN_GUIDE_SCORE_RATIO = 1.4;

/** Returns the topics whose title starts with the words of `query`. */
function findTitleMatches(index: SearchIndex, query: string): SearchResult[] {
  const words = splitWords(query);
  if (words.every((word) => index.stopWords.has(word))) return [];
  return index.topics
    .filter(({ titleWords }) => words.every((word, wordIndex) => word === titleWords[wordIndex]))
    .map((topic) => topic.document.result);
}

function getWarningGuides(warning: Warning | null): SearchResult[] {
  if (warning === null) return [];
  return [{ kind: 'guide', id: warning === 'caregiver' ? 'temper' : 'pediatrician' }];
}

function findBestScript(scoredResults: ScoredResult[]): ScoredResult | undefined {
  return scoredResults.find(
    ({ result, keywordScore }) =>
      result.kind === 'script' && keywordScore >= KEYWORD_WEIGHTS.medium,
  );
}

function removeDuplicates(results: SearchResult[]): SearchResult[] {
  return [...new Map(results.map((result) => [result.id, result])).values()];
}

/** Orders the results for `query`: its title, then the guide for its `warning`, then by score. */
export function rankResults(
  index: SearchIndex,
  query: string,
  warning: Warning | null,
): SearchResult[] {
  const scoredResults = scoreTopics(index, query, { isTyping: true });
  const minScore = (scoredResults[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  const results = removeDuplicates([
    ...findTitleMatches(index, query),
    ...getWarningGuides(warning),
    ...scoredResults.filter(({ score }) => score >= minScore).map(({ result }) => result),
  ]);

  // Only scripts have the words to say, so guides must not push the best one out of the top three.
  const bestScript = findBestScript(scoredResults);
  if (bestScript) results.splice(MAX_BEST_SCRIPT_INDEX, 0, bestScript.result);
  return removeDuplicates(results).slice(0, MAX_RESULT_COUNT);
}

/** Returns the script for `message`, or a guide that matches it clearly better. */
export function findBestResult(index: SearchIndex, message: string): SearchResult | null {
  const scoredResults = scoreTopics(index, message, { isTyping: false }).filter(
    ({ result, keywordScore }) =>
      result.id !== 'pediatrician' && keywordScore >= KEYWORD_WEIGHTS.medium,
  );
  const [best] = scoredResults;
  if (!best) return null;

  const bestScript = findBestScript(scoredResults);
  return bestScript && best.score < bestScript.score * MIN_GUIDE_SCORE_RATIO
    ? bestScript.result
    : best.result;
}
