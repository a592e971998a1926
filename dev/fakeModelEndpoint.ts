import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { startHttpServer } from '../server/httpServer';

interface ModelRequest {
  url: string | undefined;
  headers: IncomingHttpHeaders;
  body: unknown;
}

interface FakeModelEndpoint {
  /** The variables that point a coach server at this endpoint. */
  environment: Record<string, string>;
  close(): Promise<void>;
}

export function sendCompletion(
  response: ServerResponse,
  content: string | null,
  finishReason = 'stop',
): void {
  const choice = { index: 0, message: { role: 'assistant', content }, finish_reason: finishReason };
  response.writeHead(200, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify({ object: 'chat.completion', choices: [choice] }));
}

/** Starts a Chat Completions endpoint on loopback that passes each request to `handleRequest`. */
export async function startFakeModelEndpoint(
  handleRequest: (request: ModelRequest, response: ServerResponse) => void,
): Promise<FakeModelEndpoint> {
  const server = await startHttpServer(
    (request, response) => {
      json(request).then(
        (body) => handleRequest({ url: request.url, headers: request.headers, body }, response),
        () => response.writeHead(400).end(),
      );
    },
    '127.0.0.1',
    0,
  );

  return {
    environment: {
      COACH_MODEL_BASE_URL: `${server.url}/v1`,
      COACH_MODEL_API_KEY: 'fake-api-key',
      COACH_MODEL_NAME: 'fake-model',
    },
    close: () => server.close(0),
  };
}
