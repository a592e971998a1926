import type { Content, GuideId, ScriptId } from '@/lib/content';

export type SearchResult = { kind: 'script'; id: ScriptId } | { kind: 'guide'; id: GuideId };
export type TopicId = SearchResult['id'];

export interface SearchDocument {
  id: TopicId;
  result: SearchResult;
  title: string;
  summary: string;
  body: string;
}

function joinLines(lines: string[]): string {
  return lines.join('\n').replace(/{{\w+}}/g, '');
}

export function createDocuments({ scripts, guides }: Content): SearchDocument[] {
  const scriptDocuments = scripts.map((script): SearchDocument => ({
    id: script.id,
    result: { kind: 'script', id: script.id },
    title: script.title,
    summary: script.summary,
    body: joinLines([...script.say, ...script.do, ...script.avoid, ...script.pediatrician]),
  }));
  const guideDocuments = guides.map((guide): SearchDocument => ({
    id: guide.id,
    result: { kind: 'guide', id: guide.id },
    title: guide.title,
    summary: guide.summary,
    body: joinLines(guide.sections.flatMap((section) => [section.title, ...section.items])),
  }));
  return [...scriptDocuments, ...guideDocuments];
}
