import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connection } from '@/db/connection';
import type { Database } from '@/db/database';
import {
  deleteCoachMessages,
  insertCoachMessage,
  markMessageSending,
  markMessageSent,
  markSendingMessagesFailed,
} from '@/db/tables/coachMessages';
import { buildCoachRequest, redactCoachRequest } from '@/lib/buildCoachRequest';
import { redactChildName } from '@/lib/childNameRedaction';
import type { CoachRequest } from '@/lib/coachRequest';
import { isSendableMessage } from '@/lib/conversation';
import { findActiveDay, PROGRAM_DAY_COUNT } from '@/lib/program';
import { CoachRateLimitError, type CoachClient } from '@/services/coachClient';
import type { Child, Timestamp } from '@/types';

import type { DeviceStore } from './deviceStore';
import type { RecordStore, WriteResult } from './recordStore';

export interface CoachState {
  draft: string;
  /** Aborts the one request in flight. Null when there is none. */
  requestController: AbortController | null;
  /** The message that the server last refused with status 429. */
  rateLimitedMessageId: string | null;
}

export interface CoachStore {
  state: StoreApi<CoachState>;
  setDraft: (draft: string) => void;
  sendMessage: (text: string) => Promise<void>;
  retryMessage: (messageId: string) => Promise<void>;
  abortRequest: () => void;
  startNewConversation: () => Promise<WriteResult>;
}

interface OutgoingMessage {
  messageId: string;
  request: CoachRequest;
}

type SaveOutgoingMessage = (connection: Connection, now: Timestamp) => Promise<OutgoingMessage>;

export function createCoachStore(
  coachClient: CoachClient | null,
  database: Database,
  records: RecordStore,
  device: DeviceStore,
): CoachStore {
  const state = createStore<CoachState>(() => ({
    draft: '',
    requestController: null,
    rateLimitedMessageId: null,
  }));

  function getChildName(): string {
    return records.state.getState().child?.name ?? '';
  }

  function buildRequest(text: string, child: Child): CoachRequest {
    const { coachMessages, programDays, settings } = records.state.getState();
    return buildCoachRequest({
      text,
      previousMessages: coachMessages,
      child,
      programDay: findActiveDay(programDays)?.dayIndex ?? PROGRAM_DAY_COUNT,
      language: settings.language ?? device.state.getState().settings.languageTags[0] ?? 'en',
    });
  }

  function saveReply(messageId: string, text: string): Promise<WriteResult> {
    const redactedText = redactChildName(text, getChildName());
    return records.write(['coachMessages'], async (connection, { at }) => {
      await markMessageSent(connection, messageId);
      await insertCoachMessage(
        connection,
        { role: 'coach', text, redactedText, at, status: 'sent' },
        null,
      );
    });
  }

  async function deliverMessage(
    client: CoachClient,
    { messageId, request }: OutgoingMessage,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      const reply = await client.send(request, signal);
      if (!signal.aborted) await saveReply(messageId, reply.text);
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof CoachRateLimitError) state.setState({ rateLimitedMessageId: messageId });
      await records.write(['coachMessages'], markSendingMessagesFailed);
    }
  }

  /** Saves a message and delivers it, unless the phone is offline or a request is in flight. */
  async function runRequest(saveMessage: SaveOutgoingMessage, onSaved?: () => void): Promise<void> {
    if (!coachClient || !device.state.getState().isOnline || state.getState().requestController)
      return;
    const requestController = new AbortController();
    const { signal } = requestController;
    state.setState({ requestController, rateLimitedMessageId: null });
    const saved = await records.write(['coachMessages'], async (connection, now) => {
      // An earlier message is still `sending` when its outcome could not be saved.
      await markSendingMessagesFailed(connection);
      return saveMessage(connection, now);
    });
    if (saved.ok && !signal.aborted) {
      onSaved?.();
      await deliverMessage(coachClient, saved.value, signal);
    }
    if (!signal.aborted) state.setState({ requestController: null });
  }

  function abortRequest(): void {
    state.getState().requestController?.abort();
    state.setState({ requestController: null, rateLimitedMessageId: null });
  }

  return {
    state,
    setDraft: (draft) => state.setState({ draft }),
    async sendMessage(text) {
      const { child } = records.state.getState();
      if (!child || !isSendableMessage(text)) return;
      const request = buildRequest(text, child);
      const message = {
        role: 'user',
        text: text.trim(),
        redactedText: request.message,
        status: 'sending',
      } as const;
      await runRequest(
        async (connection, { at }) => ({
          messageId: await insertCoachMessage(connection, { ...message, at }, request),
          request,
        }),
        () => state.setState(({ draft }) => ({ draft: draft === text ? '' : draft })),
      );
    },
    retryMessage: (messageId) =>
      runRequest(async (connection) => ({
        messageId,
        request: redactCoachRequest(
          await markMessageSending(connection, messageId),
          getChildName(),
        ),
      })),
    abortRequest,
    async startNewConversation() {
      abortRequest();
      const result = await records.write(['coachMessages'], deleteCoachMessages);
      // After a failure, the checkpoint at the next launch removes the text from the WAL.
      if (result.ok) await database.compact().catch(console.error);
      return result;
    },
  };
}
