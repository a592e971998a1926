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

export function buildCoachRequest({
  text,
  previousMessages,
  child,
  programDay,
  language,
}: CoachRequestInput): CoachRequest {
  // redactedText can contain the current name if the parent typed it before a rename.
  const history = previousMessages
    .filter(({ status }) => status === 'sent')
    .slice(-MAX_HISTORY_LENGTH)
    .map(({ role, redactedText }) => ({ role, text: redactChildName(redactedText, child.name) }));

  return {
    message: redactChildName(text.trim(), child.name),
    history,
    ageYears: child.ageYears,
    programDay,
    language,
  };
}
