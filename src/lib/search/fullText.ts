import MiniSearch from 'minisearch';

import type { SearchDocument } from './documents';
import { isOneEditApart } from './spelling';

export interface FullTextMatch {
  /** The score as a fraction of the best match's score. */
  relativeScore: number;
  /** The fraction of the query's words that the document contains. */
  coverage: number;
}

export interface FullTextIndex {
  hasWord: (word: string) => boolean;
  hasPrefix: (prefix: string) => boolean;
  findCorrection: (word: string) => string | undefined;
  /** Returns one match per document. With `allowsPrefix`, the last of `words` can be a prefix. */
  searchWords: (words: string[], options: { allowsPrefix: boolean }) => FullTextMatch[];
}

export function createFullTextIndex(
  documents: SearchDocument[],
  stopWords: Set<string>,
): FullTextIndex {
  const indexedWords = new Set<string>();

  /** Indexes a word once for each field, so that repetition in a long text adds no score. */
  function buildField(words: string[]): string {
    const distinctWords = [...new Set(words)].filter((word) => !stopWords.has(word));
    for (const word of distinctWords) indexedWords.add(word);
    return distinctWords.join(' ');
  }

  const miniSearch = new MiniSearch({
    fields: ['title', 'summary', 'body'],
    tokenize: (text) => text.split(' '),
    searchOptions: { boost: { title: 6, summary: 2 } },
  });
  miniSearch.addAll(
    documents.map(({ titleWords, summaryWords, bodyWords }, id) => ({
      id,
      title: buildField(titleWords),
      summary: buildField(summaryWords),
      body: buildField(bodyWords),
    })),
  );

  function searchWords(
    words: string[],
    { allowsPrefix }: { allowsPrefix: boolean },
  ): FullTextMatch[] {
    const matches = miniSearch.search(words.join(' '), {
      prefix: (_word, index) => allowsPrefix && index === words.length - 1,
    });
    return documents.map((_document, id) => {
      const { score = 0, queryTerms = [] } = matches.find((match) => match.id === id) ?? {};
      return {
        relativeScore: score / (matches[0]?.score ?? 1),
        coverage: queryTerms.length / Math.max(1, new Set(words).size),
      };
    });
  }

  return {
    hasWord: (word) => indexedWords.has(word),
    hasPrefix: (prefix) => miniSearch.search(prefix, { prefix: true }).length > 0,
    // MiniSearch's fuzzy search counts a transposition, the most common typo, as two edits.
    findCorrection: (word) =>
      [...indexedWords].find((indexed) => indexed[0] === word[0] && isOneEditApart(word, indexed)),
    searchWords,
  };
}
