import { HTTPException } from 'hono/http-exception';
import type { UnofficialStatusCode } from 'hono/utils/http-status';
import { APIConnectionTimeoutError, OpenAI } from 'openai';

import type { CoachReply, CoachRequest } from '@/lib/coachRequest';

import type { Config } from './config';
import { buildModelMessages } from './modelMessages';
import { extractReplyText } from './replyText';

/** nginx's status for a client disconnect. It reaches only the log. */
const CLIENT_CLOSED_REQUEST = 499 as UnofficialStatusCode;

interface ModelClient {
  /** Rejects with an HTTPException. An abort of `clientSignal` aborts the upstream request. */
  generateReply(request: CoachRequest, clientSignal: AbortSignal): Promise<CoachReply>;
}

export function createModelClient(config: Config): ModelClient {
  const openai = new OpenAI({
    baseURL: config.COACH_MODEL_BASE_URL,
    apiKey: config.COACH_MODEL_API_KEY,
    // A retry waits for the upstream Retry-After and ignores aborts, so it can outlast the timeout.
    maxRetries: 0,
    // Overrides OPENAI_LOG, whose debug level prints request and error bodies.
    logLevel: 'off',
  });

  async function fetchReplyText(request: CoachRequest, clientSignal: AbortSignal): Promise<string> {
    // The openai client's own timeout ends at the response headers. This one covers the body too.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), config.COACH_MODEL_TIMEOUT_MS);
    clientSignal.addEventListener('abort', () => controller.abort());
    try {
      clientSignal.throwIfAborted();
      const completion = await openai.chat.completions.create(
        {
          model: config.COACH_MODEL_NAME,
          messages: buildModelMessages(request),
          [config.COACH_MAX_OUTPUT_TOKENS_FIELD]: config.COACH_MAX_OUTPUT_TOKENS,
        },
        { signal: controller.signal },
      );
      return extractReplyText(completion);
    } catch (cause) {
      if (clientSignal.aborted) {
        throw new HTTPException(CLIENT_CLOSED_REQUEST, { message: 'Client disconnected' });
      }
      if (controller.signal.aborted || cause instanceof APIConnectionTimeoutError) {
        throw new HTTPException(504, { message: 'Model request timed out' });
      }
      throw new HTTPException(502, { message: 'Model request failed', cause });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async generateReply(request, clientSignal) {
      const text = await fetchReplyText(request, clientSignal);
      if (text === '') throw new HTTPException(502, { message: 'Model completion is empty' });
      return { text };
    },
  };
}
