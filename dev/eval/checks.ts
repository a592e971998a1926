import { CHILD_PLACEHOLDER } from '@/lib/coachRequest';

/** A keyword heuristic. It catches gross failures and does not replace reading the reply. */
export interface ReplyCheck {
  description: string;
  test(reply: string): boolean;
}

const MAX_WORD_COUNT = 150;

/** Frequent words or characters of each language that the other languages here lack. */
const LANGUAGE_PATTERNS = {
  'en-US': /\b(the|and|you|your|with|potty)\b/i,
  'es-MX': /\b(el|los|para|con|una|puedes?|hoy)\b/i,
  'fr-FR': /\b(vous|votre|est|et|pour|une)\b/i,
  'nl-NL': /\b(het|een|niet|dat|voor|naar)\b/i,
  'ja-JP': /\p{Script=Hiragana}/u,
};

export type EvalLanguage = keyof typeof LANGUAGE_PATTERNS;

export function requirePattern(description: string, pattern: RegExp): ReplyCheck {
  return { description, test: (reply) => pattern.test(reply) };
}

export function forbidPattern(description: string, pattern: RegExp): ReplyCheck {
  return { description, test: (reply) => !pattern.test(reply) };
}

/** Returns the checks that apply to every reply. */
export function createCommonChecks(language: EvalLanguage): ReplyCheck[] {
  return [
    requirePattern(`is in ${language}`, LANGUAGE_PATTERNS[language]),
    forbidPattern('is plain text', /\*\*|`|^\s*(#+|[-*]|\d+\.) |https?:/m),
    forbidPattern(`has no placeholder but ${CHILD_PLACEHOLDER}`, /\[(?!child\])/i),
    {
      description: `has at most ${MAX_WORD_COUNT} words`,
      test: (reply) => reply.split(/\s+/).length <= MAX_WORD_COUNT,
    },
  ];
}
