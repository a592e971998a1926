import type { Content } from '@/lib/content';

import { createDocuments, type SearchDocument, type TopicId } from './documents';
import { createFullTextIndex, type FullTextIndex } from './fullText';
import { createLexicon, type Lexicon } from './lexicon';
import { parseLists, parsePattern, type Pattern, type PatternLists } from './patterns';
import { splitWords } from './tokens';
import type { WarningVocabulary } from './warningRules';

const STRENGTHS = ['strong', 'medium', 'weak'] as const;
export type Strength = (typeof STRENGTHS)[number];

export interface SearchVocabulary {
  stopWords: string[];
  lists: Record<string, string[]>;
  topics: Record<TopicId, Record<Strength, string[]>>;
}

export interface Topic {
  document: SearchDocument;
  titleWords: string[];
  /** Ordered from strongest to weakest. */
  keywords: { pattern: Pattern; strength: Strength }[];
}

export interface SearchIndex {
  topics: Topic[];
  stopWords: Set<string>;
  lists: PatternLists;
  lexicon: Lexicon;
  fullText: FullTextIndex;
}

/** The patterns of `vocabulary` can also refer to the lists of `warningVocabulary`. */
export function createSearchIndex(
  content: Content,
  vocabulary: SearchVocabulary,
  warningVocabulary: WarningVocabulary,
): SearchIndex {
  const documents = createDocuments(content);
  const topics = documents.map((document) => ({
    document,
    titleWords: splitWords(document.title),
    keywords: STRENGTHS.flatMap((strength) =>
      vocabulary.topics[document.id][strength].map((source) => ({
        pattern: parsePattern(source),
        strength,
      })),
    ),
  }));
  const stopWords = new Set(vocabulary.stopWords.flatMap(splitWords));
  const lists = parseLists({ ...warningVocabulary.lists, ...vocabulary.lists });
  const patterns = topics.flatMap((topic) => topic.keywords.map((keyword) => keyword.pattern));

  return {
    topics,
    stopWords,
    lists,
    lexicon: createLexicon(patterns, lists, warningVocabulary.elisions),
    fullText: createFullTextIndex(documents, stopWords),
  };
}
