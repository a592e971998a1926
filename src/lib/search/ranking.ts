import type { SearchResult } from './documents';
import { parseQuery } from './query';
import { KEYWORD_WEIGHTS, scoreTopics, type ScoredResult } from './scoring';
import type { SearchIndex, Topic } from './searchIndex';
import { requiresImmediateHelp, type Warning } from './signs';
import { splitWords } from './tokens';

const MAX_RESULT_COUNT = 5;
const MIN_RELATIVE_SCORE = 0.26;
const MAX_BEST_SCRIPT_INDEX = 2;
// How many times a script's score a guide needs to replace it as the link under a message.
const MIN_GUIDE_SCORE_RATIO = 1.5;
// A message with this many words, stop words aside, is assumed to be about training.
const MIN_TRAINING_WORD_COUNT = 4;
const TRAINING_LIST = '@training';
const TEMPER_GUIDE: SearchResult = { kind: 'guide', id: 'temper' };
const PEDIATRICIAN_GUIDE: SearchResult = { kind: 'guide', id: 'pediatrician' };

/** Returns the topics whose title starts with `words`. */
function findTitleMatches(index: SearchIndex, words: string[]): Topic[] {
  if (words.every((word) => index.stopWords.has(word))) return [];
  return index.topics.filter(({ titleWords }) =>
    words.every((word, wordIndex) => word === titleWords[wordIndex]),
  );
}

function getWarningGuides(warning: Warning | null): SearchResult[] {
  if (warning === null) return [];
  return [warning === 'caregiver' ? TEMPER_GUIDE : PEDIATRICIAN_GUIDE];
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

/** Orders the results: a whole title, the guide for `warning`, title prefixes, then by score. */
export function rankResults(
  index: SearchIndex,
  query: string,
  warning: Warning | null,
): SearchResult[] {
  const scoredResults = scoreTopics(index, parseQuery(index, query, { isTyping: true }));
  const minScore = (scoredResults[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  const words = splitWords(query);
  const titleMatches = findTitleMatches(index, words);
  const wholeTitleMatches = titleMatches.filter(
    ({ titleWords }) => titleWords.length === words.length,
  );
  const results = removeDuplicates([
    ...wholeTitleMatches.map(({ result }) => result),
    ...getWarningGuides(warning),
    ...titleMatches.map(({ result }) => result),
    ...scoredResults.filter(({ score }) => score >= minScore).map(({ result }) => result),
  ]);

  // Only scripts have the words to say, so guides must not push the best one out of the top three.
  const bestScript = findBestScript(scoredResults);
  if (bestScript) results.splice(MAX_BEST_SCRIPT_INDEX, 0, bestScript.result);
  return removeDuplicates(results).slice(0, MAX_RESULT_COUNT);
}

/** Returns the script for `message`, or a guide that matches it clearly better. */
export function findBestResult(
  index: SearchIndex,
  message: string,
  warning: Warning | null,
): SearchResult | null {
  // The warning card is then the only action shown under the message.
  if (requiresImmediateHelp(warning)) return null;

  const query = parseQuery(index, message, { isTyping: false });
  const scoredResults = scoreTopics(index, query).filter(
    ({ result, keywordScore }) =>
      result.id !== PEDIATRICIAN_GUIDE.id && keywordScore >= KEYWORD_WEIGHTS.medium,
  );
  const [best] = scoredResults;
  if (!best) return null;

  // "Good night" and "I sold my car" contain keywords but are about neither a child nor training.
  const isAboutTraining =
    query.words.length >= MIN_TRAINING_WORD_COUNT ||
    query.matcher.findList(TRAINING_LIST).length > 0;
  if (!isAboutTraining && best.result.id !== TEMPER_GUIDE.id) return null;

  const bestScript = findBestScript(scoredResults);
  return bestScript && best.score < bestScript.score * MIN_GUIDE_SCORE_RATIO
    ? bestScript.result
    : best.result;
}
