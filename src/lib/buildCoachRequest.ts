import type { Child, CoachMessage } from '@/types';

import { redactChildName } from './childNameRedaction';
import { MAX_HISTORY_LENGTH, type CoachRequest } from './coachRequest';

interface CoachRequestInput {
  text: string;
  /** The conversation before `text`, oldest first. */
  previousMessages: readonly CoachMessage[];
  child: Child;
  programDay: number;
  language: string;
}

/**
 * Removes `childName` from every text of `request`. A text that was redacted before changes only
 * when the child has since been renamed to a word in it.
 */
export function redactCoachRequest(request: CoachRequest, childName: string): CoachRequest {
  return {
    ...request,
    message: redactChildName(request.message, childName),
    history: request.history.map(({ role, text }) => ({
      role,
      text: redactChildName(text, childName),
    })),
  };
}

export function buildCoachRequest({
  text,
  previousMessages,
  child,
  programDay,
  language,
}: CoachRequestInput): CoachRequest {
  const history = previousMessages
    .filter(({ status }) => status === 'sent')
    .slice(-MAX_HISTORY_LENGTH)
    .map(({ role, redactedText }) => ({ role, text: redactedText }));

  return redactCoachRequest(
    { message: text.trim(), history, ageYears: child.ageYears, programDay, language },
    child.name,
  );
}
