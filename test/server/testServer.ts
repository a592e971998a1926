import { getRequestListener } from '@hono/node-server';

import { sendCompletion, startFakeModelEndpoint } from '../../dev/fakeModelEndpoint';
import { createApp } from '../../server/app';
import { parseConfig } from '../../server/config';
import { startHttpServer } from '../../server/httpServer';

export const MODEL_REPLY = 'Take a breath.';

const cleanups = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  jest.restoreAllMocks();
});

export function registerCleanup(cleanup) {
  cleanups.push(cleanup);
}

export function buildRequest(overrides) {
  return { message: 'Help', history: [], ageYears: 3, programDay: 4, language: 'en', ...overrides };
}

/** Starts the real server and a fake model endpoint on loopback. Both close after the test. */
export async function startTestServer({
  environment = {},
  sendModelResponse = (response) => sendCompletion(response, MODEL_REPLY),
} = {}) {
  const logLines = [];
  jest.spyOn(console, 'log').mockImplementation((line) => logLines.push(line));

  const modelRequests = [];
  const model = await startFakeModelEndpoint((request, response) => {
    modelRequests.push(request);
    sendModelResponse(response);
  });
  registerCleanup(model.close);

  const config = parseConfig({ ...model.environment, PORT: '0', ...environment });
  const listener = getRequestListener(createApp(config).fetch);
  const server = await startHttpServer(listener, config.HOST, config.PORT);
  registerCleanup(() => server.close(0));

  function postCoach(overrides, { headers, ...options } = {}) {
    return fetch(`${server.url}/coach`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(buildRequest(overrides)),
      ...options,
    });
  }

  return { url: server.url, postCoach, modelRequests, logLines };
}
