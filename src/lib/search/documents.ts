import type { Content, GuideId, ScriptId } from '@/lib/content';

import { splitWords } from './tokens';

export type SearchResult = { kind: 'script'; id: ScriptId } | { kind: 'guide'; id: GuideId };
export type TopicId = SearchResult['id'];

export interface SearchDocument {
  result: SearchResult;
  titleWords: string[];
  summaryWords: string[];
  bodyWords: string[];
}

function extractWords(lines: string[]): string[] {
  return splitWords(lines.join('\n').replace(/{{\w+}}/g, ''));
}

export function createDocuments({ scripts, guides }: Content): SearchDocument[] {
  const scriptDocuments = scripts.map((script): SearchDocument => ({
    result: { kind: 'script', id: script.id },
    titleWords: splitWords(script.title),
    summaryWords: splitWords(script.summary),
    bodyWords: extractWords([...script.say, ...script.do, ...script.avoid, ...script.pediatrician]),
  }));
  const guideDocuments = guides.map((guide): SearchDocument => ({
    result: { kind: 'guide', id: guide.id },
    titleWords: splitWords(guide.title),
    summaryWords: splitWords(guide.summary),
    bodyWords: extractWords(guide.sections.flatMap((section) => [section.title, ...section.items])),
  }));
  return [...scriptDocuments, ...guideDocuments];
}
