import type { CoachRequest } from '@/lib/coachRequest';
import type { CoachMessage } from '@/types';

import { getRequiredRow, type Connection } from '../connection';

// The table holds one conversation, so its first message generates the conversation id.
const CONVERSATION_ID = `coalesce(
  (SELECT conversationId FROM coachMessages LIMIT 1), lower(hex(randomblob(16))))`;
const NEXT_SEQUENCE_NUMBER = '(SELECT coalesce(max(sequenceNumber), 0) + 1 FROM coachMessages)';

export function listCoachMessages(connection: Connection): Promise<CoachMessage[]> {
  return connection.getAllAsync(
    `SELECT id, conversationId, role, text, redactedText, at, status
     FROM coachMessages ORDER BY sequenceNumber`,
    [],
  );
}

/** Returns the new id. `request` is kept for Retry until the message is delivered. */
export async function insertCoachMessage(
  connection: Connection,
  { role, text, redactedText, at, status }: Omit<CoachMessage, 'id' | 'conversationId'>,
  request: CoachRequest | null,
): Promise<string> {
  const { id } = await getRequiredRow<{ id: string }>(
    connection,
    `INSERT INTO coachMessages
       (conversationId, sequenceNumber, role, text, redactedText, at, status, requestJson)
     VALUES (${CONVERSATION_ID}, ${NEXT_SEQUENCE_NUMBER}, ?, ?, ?, ?, ?, ?) RETURNING id`,
    [role, text, redactedText, at, status, request && JSON.stringify(request)],
  );
  return id;
}

/** Moves an undelivered message to the end, where its reply will follow, and returns its request. */
export async function markMessageSending(
  connection: Connection,
  id: string,
): Promise<CoachRequest> {
  const { requestJson } = await getRequiredRow<{ requestJson: string }>(
    connection,
    `UPDATE coachMessages SET status = 'sending', sequenceNumber = ${NEXT_SEQUENCE_NUMBER}
     WHERE id = ? RETURNING requestJson`,
    [id],
  );
  return JSON.parse(requestJson) as CoachRequest;
}

export async function markMessageSent(connection: Connection, id: string): Promise<void> {
  await connection.runAsync(
    `UPDATE coachMessages SET status = 'sent', requestJson = NULL WHERE id = ?`,
    [id],
  );
}

export async function markSendingMessagesFailed(connection: Connection): Promise<void> {
  await connection.runAsync(
    `UPDATE coachMessages SET status = 'failed' WHERE status = 'sending'`,
    [],
  );
}

export async function deleteCoachMessages(connection: Connection): Promise<void> {
  await connection.runAsync('DELETE FROM coachMessages', []);
}
