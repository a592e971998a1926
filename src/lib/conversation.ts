import type { CoachMessage } from '@/types';

import { MAX_MESSAGE_LENGTH } from './coachRequest';
import { exceedsLength, isBlank } from './text';

export interface Exchange {
  question: CoachMessage;
  reply: CoachMessage | undefined;
}

export function isSendableMessage(text: string): boolean {
  return !isBlank(text) && !exceedsLength(text, MAX_MESSAGE_LENGTH);
}

/** Pairs each of the parent's messages with the reply that follows it. */
export function groupExchanges(messages: readonly CoachMessage[]): Exchange[] {
  return messages.flatMap((question, index) => {
    if (question.role !== 'user') return [];
    const nextMessage = messages[index + 1];
    return [{ question, reply: nextMessage?.role === 'coach' ? nextMessage : undefined }];
  });
}
