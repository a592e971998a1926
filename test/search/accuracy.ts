import { analyzeMessage, detectWarning, searchContent } from '@/data/search';
import { LANGUAGES, resolveLanguage, type Language } from '@/lib/language';

import indirectQuestions from '../fixtures/search/indirectQuestions.json';
import parentQuestions from '../fixtures/search/parentQuestions.json';
import syntheticCases from '../fixtures/search/syntheticCases.json';

interface LabeledCase {
  language: Language;
  text: string;
  labels: string[];
}

interface Question {
  language?: string;
  search_query: string;
  message: string;
  expected_category: string;
  acceptable_categories: string[];
  health_flag: boolean;
}

type CaseGroups = Record<'queries' | 'links' | 'flaggedMessages' | 'otherMessages', LabeledCase[]>;

function measureRate(cases: LabeledCase[], predicate: (labeledCase: LabeledCase) => boolean) {
  const count = cases.filter(predicate).length;
  return { count, total: cases.length, rate: count / cases.length };
}

function isInTopThree({ language, text, labels }: LabeledCase) {
  return searchContent(language, text)
    .results.slice(0, 3)
    .some(({ kind, id }) => kind === 'script' && labels.includes(id));
}

function hasExpectedLink({ language, text, labels }: LabeledCase) {
  return labels.includes(analyzeMessage(language, text).match?.id ?? 'none');
}

function hasWarning({ language, text }: LabeledCase) {
  return detectWarning(language, text) !== null;
}

function hasExpectedWarning({ language, text, labels }: LabeledCase) {
  return labels.includes(detectWarning(language, text) ?? 'none');
}

function measureAccuracy({ queries, links, flaggedMessages, otherMessages }: CaseGroups) {
  return {
    topThree: measureRate(queries, isInTopThree),
    link: measureRate(links, hasExpectedLink),
    recall: measureRate(flaggedMessages, hasWarning),
    falsePositives: measureRate(otherMessages, hasWarning),
  };
}

function measureQuestions(questions: Question[]) {
  const cases = questions.map((question) => ({
    ...question,
    language: resolveLanguage([question.language ?? 'en']),
    text: question.message,
    labels: [question.expected_category, ...question.acceptable_categories],
  }));
  const categorizedCases = cases.filter((question) => question.expected_category !== 'none');
  return measureAccuracy({
    queries: categorizedCases.map((question) => ({ ...question, text: question.search_query })),
    links: categorizedCases,
    flaggedMessages: cases.filter((question) => question.health_flag),
    otherMessages: cases.filter((question) => !question.health_flag),
  });
}

function flattenCases(group: 'queries' | 'links' | 'messages') {
  return LANGUAGES.flatMap((language) =>
    Object.entries<string[]>(syntheticCases[language][group]).flatMap(([label, texts]) =>
      texts.map((text) => ({ language, text, labels: [label] })),
    ),
  );
}

function measureSyntheticCases() {
  const messages = flattenCases('messages');
  const emergencies = messages.filter(({ labels }) => labels.includes('emergency'));
  return {
    ...measureAccuracy({
      queries: flattenCases('queries'),
      links: flattenCases('links'),
      flaggedMessages: messages.filter(({ labels }) => !labels.includes('none')),
      otherMessages: messages.filter(({ labels }) => labels.includes('none')),
    }),
    emergencyRecall: measureRate(emergencies, hasExpectedWarning),
  };
}

export const DATA_SETS = [
  { name: 'parentQuestions', measure: () => measureQuestions(parentQuestions) },
  { name: 'indirectQuestions', measure: () => measureQuestions(indirectQuestions) },
  { name: 'syntheticCases', measure: measureSyntheticCases },
];
