import type OpenAI from 'openai';

import { MAX_REPLY_LENGTH } from '@/lib/coachRequest';

const ELLIPSIS = '…';
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/**
 * Returns the text of `completion`, or '' when it has none. The app sends replies back as history,
 * so the text is truncated to MAX_REPLY_LENGTH. An incomplete text ends with an ellipsis.
 */
export function extractReplyText(completion: OpenAI.ChatCompletion): string {
  const [choice] = completion.choices;
  const text = choice?.message.content?.trim() ?? '';
  const isComplete = choice?.finish_reason !== 'length' && text.length <= MAX_REPLY_LENGTH;
  if (text === '' || isComplete) return text;

  const truncatedText = text.slice(0, MAX_REPLY_LENGTH - ELLIPSIS.length);
  return truncatedText.replace(TRAILING_HIGH_SURROGATE, '') + ELLIPSIS;
}
