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

const FIELD_WEIGHTS = [
  ['titleWords', 6],
  ['summaryWords', 2],
  ['bodyWords', 1],
] as const;

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Sums the weights of the fields of `document` that contain any of `words`. */
function scoreFields(document: SearchDocument, words: string[]): number {
  return sumValues(
    FIELD_WEIGHTS.map(([field, weight]) =>
      words.some((word) => document[field].includes(word)) ? weight : 0,
    ),
  );
}

/** Scans `documents` for each query: they are too few to repay building an inverted index. */
export function createFullTextIndex(
  documents: SearchDocument[],
  stopWords: Set<string>,
): FullTextIndex {
  const wordSet = new Set(
    FIELD_WEIGHTS.flatMap(([field]) => documents.flatMap((document) => document[field])),
  );
  for (const word of stopWords) wordSet.delete(word);
  const allWords = [...wordSet];

  function findCompletions(prefix: string): string[] {
    return allWords.filter((word) => word.startsWith(prefix));
  }

  /** Returns each document's field score for `word`, times its inverse document frequency. */
  function scoreWord(word: string, isPrefix: boolean): number[] {
    const forms = isPrefix ? findCompletions(word) : [word];
    const scores = documents.map((document) => scoreFields(document, forms));
    const matchCount = scores.filter((score) => score > 0).length;
    return scores.map((score) => score * Math.log((documents.length + 1) / (matchCount + 0.5)));
  }

  function searchWords(
    words: string[],
    { allowsPrefix }: { allowsPrefix: boolean },
  ): FullTextMatch[] {
    const scoresByWord = [...new Set(words)].map((word) =>
      scoreWord(word, allowsPrefix && word === words.at(-1)),
    );
    const scoresByDocument = documents.map((_document, index) =>
      scoresByWord.map((scores) => scores[index] ?? 0).filter((score) => score > 0),
    );
    const bestScore = Math.max(...scoresByDocument.map(sumValues));
    return scoresByDocument.map((scores) => ({
      relativeScore: sumValues(scores) / (bestScore || 1),
      coverage: scores.length / (scoresByWord.length || 1),
    }));
  }

  return {
    hasWord: (word) => wordSet.has(word),
    hasPrefix: (prefix) => findCompletions(prefix).length > 0,
    findCorrection: (word) =>
      allWords.find((indexed) => indexed[0] === word[0] && isOneEditApart(word, indexed)),
    searchWords,
  };
}
