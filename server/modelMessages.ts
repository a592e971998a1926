import type OpenAI from 'openai';

import type { CoachRequest } from '@/lib/coachRequest';

import { SYSTEM_INSTRUCTION } from './systemInstruction';

const MODEL_ROLES = { user: 'user', coach: 'assistant' } as const;
const languageNames = new Intl.DisplayNames('en', { type: 'language' });

/** Drops the variants and extensions of `tag`, which can carry arbitrary words. */
function describeLanguage(tag: string): string {
  const { language, script, region } = new Intl.Locale(tag);
  const { baseName } = new Intl.Locale(language, { script, region });
  return `${languageNames.of(baseName)} (${baseName})`;
}

/** Free text from the request goes into user and assistant messages, never the system message. */
export function buildModelMessages(request: CoachRequest): OpenAI.ChatCompletionMessageParam[] {
  const systemMessage = `${SYSTEM_INSTRUCTION}

CONTEXT
Child's age in years: ${request.ageYears}
Program day: ${request.programDay}
Reply language: ${describeLanguage(request.language)}`;

  return [
    { role: 'system', content: systemMessage },
    ...request.history.map(({ role, text }) => ({ role: MODEL_ROLES[role], content: text })),
    { role: 'user', content: request.message },
  ];
}
