/** The contract of `POST /coach`, shared by the app and the server. */

import type { CoachMessage } from '@/types';

/** Stands for the child's name in every request and reply. */
export const CHILD_PLACEHOLDER = '[child]';

export const COACH_TIMEOUT_MS = 30_000;
export const MAX_HISTORY_LENGTH = 10;

// Redaction can lengthen a text, so the server counts each CHILD_PLACEHOLDER as one character.
// A text that meets one of these limits before redaction therefore meets it afterwards.
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_REPLY_LENGTH = 2000;

export interface CoachTurn {
  role: CoachMessage['role'];
  text: string;
}

export interface CoachRequest {
  message: string;
  /** The last delivered messages, oldest first. */
  history: CoachTurn[];
  ageYears: number;
  programDay: number;
  /** A BCP-47 tag. */
  language: string;
}

export interface CoachReply {
  text: string;
}
