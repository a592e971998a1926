import MiniSearch from 'minisearch';

import type { SearchDocument, TopicId } from './documents';
import { isOneEditApart } from './spelling';
import { splitWords } from './tokens';

export interface FullTextMatch {
  /** The BM25 score as a fraction of the best match's score. */
  relativeScore: number;
  /** The fraction of the query's words that the document contains. */
  coverage: number;
}

export interface FullTextIndex {
  hasWord: (word: string) => boolean;
  findCorrection: (word: string) => string | undefined;
  hasPrefix: (prefix: string) => boolean;
  /** With `allowsPrefix`, the last of `words` also matches as a prefix. */
  searchWords: (words: string[], options: { allowsPrefix: boolean }) => Map<TopicId, FullTextMatch>;
}

export function createFullTextIndex(
  documents: SearchDocument[],
  stopWords: Set<string>,
): FullTextIndex {
  const miniSearch = new MiniSearch<SearchDocument>({
    fields: ['title', 'summary', 'body'],
    tokenize: splitWords,
    processTerm: (word) => (stopWords.has(word) ? null : word),
    searchOptions: {
      boost: { title: 6, summary: 2 },
      processTerm: (word) => word,
    },
  });
  miniSearch.addAll(documents);
  const indexedWords = new Set(
    documents.flatMap(({ title, summary, body }) => [title, summary, body].flatMap(splitWords)),
  );

  function searchWords(
    words: string[],
    { allowsPrefix }: { allowsPrefix: boolean },
  ): Map<TopicId, FullTextMatch> {
    const matches = miniSearch.search(words.join(' '), {
      prefix: (_word, index) => allowsPrefix && index === words.length - 1,
    });
    const bestScore = matches[0]?.score ?? 1;
    const wordCount = new Set(words).size;
    return new Map(
      matches.map(({ id, score, queryTerms }) => [
        id as TopicId,
        { relativeScore: score / bestScore, coverage: queryTerms.length / wordCount },
      ]),
    );
  }

  return {
    hasWord: (word) => indexedWords.has(word),
    hasPrefix: (prefix) => searchWords([prefix], { allowsPrefix: true }).size > 0,
    findCorrection: (word) =>
      [...indexedWords].find((indexed) => indexed[0] === word[0] && isOneEditApart(word, indexed)),
    searchWords,
  };
}
