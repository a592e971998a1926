import { COACH_TIMEOUT_MS, type CoachReply, type CoachRequest } from '@/lib/coachRequest';
import { isBlank } from '@/lib/text';

export interface CoachClient {
  /** Rejects when the request fails, when `signal` aborts, or after COACH_TIMEOUT_MS. */
  send(request: CoachRequest, signal?: AbortSignal): Promise<CoachReply>;
}

export class CoachRateLimitError extends Error {
  constructor() {
    super('POST /coach responded with status 429');
    this.name = 'CoachRateLimitError';
  }
}

async function fetchReply(
  url: string,
  { message, history, ageYears, programDay, language }: CoachRequest,
  signal: AbortSignal,
): Promise<CoachReply> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ message, history, ageYears, programDay, language }),
    credentials: 'omit',
    signal,
  });
  if (response.status === 429) throw new CoachRateLimitError();
  if (!response.ok) throw new Error(`POST /coach responded with status ${response.status}`);

  const body = (await response.json()) as { text?: unknown } | null;
  if (typeof body?.text !== 'string' || isBlank(body.text)) {
    throw new Error('POST /coach responded without a non-blank text field');
  }
  return { text: body.text };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('POST /coach was aborted')));
  });
}

export function createCoachClient(baseUrl: string): CoachClient {
  const url = `${baseUrl.replace(/\/+$/, '')}/coach`;

  return {
    async send(request, callerSignal) {
      const timeout = new AbortController();
      const timer = setTimeout(() => timeout.abort(), COACH_TIMEOUT_MS);
      const signal = callerSignal
        ? AbortSignal.any([callerSignal, timeout.signal])
        : timeout.signal;
      try {
        // On Android, expo/fetch never settles response.json() once the request is aborted.
        return await Promise.race([fetchReply(url, request, signal), rejectOnAbort(signal)]);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
