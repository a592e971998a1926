import { once } from 'node:events';

import { sendCompletion } from '../../dev/fakeModelEndpoint';
import { createDeferred } from '../support/deferred';
import { startTestServer } from './testServer';

const JSON_HEADERS = { 'Content-Type': 'application/json' };

async function fetchReplyText(content, finishReason) {
  const { postCoach } = await startTestServer({
    sendModelResponse: (response) => sendCompletion(response, content, finishReason),
  });
  return (await (await postCoach()).json()).text;
}

describe('model request', () => {
  test('keeps all free text out of the system message', async () => {
    const { postCoach, modelRequests } = await startTestServer();

    await postCoach({
      message: 'limerick',
      history: [{ role: 'coach', text: 'limerick' }],
      language: 'en-limerick-x-limerick',
    });

    expect(modelRequests[0].body.messages[0].content).not.toMatch(/limerick/i);
  });

  test('limits output tokens through the configured field', async () => {
    const { postCoach, modelRequests } = await startTestServer({
      environment: { COACH_MAX_OUTPUT_TOKENS: '250', COACH_MAX_OUTPUT_TOKENS_FIELD: 'max_tokens' },
    });

    await postCoach();

    expect(modelRequests[0].body).toEqual({
      model: 'fake-model',
      messages: expect.anything(),
      max_tokens: 250,
    });
  });

  test('is aborted when the client disconnects', async () => {
    const modelResponse = createDeferred();
    const { postCoach, logLines } = await startTestServer({
      sendModelResponse: modelResponse.resolve,
    });
    const controller = new AbortController();
    postCoach({}, { signal: controller.signal }).catch(() => {});
    const modelConnectionClosed = once(await modelResponse.promise, 'close');

    controller.abort();
    await modelConnectionClosed;

    expect(JSON.parse(logLines[0])).toMatchObject({ status: 499, error: 'Client disconnected' });
  });
});

describe('reply text', () => {
  test('is trimmed', async () => {
    expect(await fetchReplyText('\nTake a breath. ')).toBe('Take a breath.');
  });

  test('is truncated to 2,000 characters', async () => {
    expect(await fetchReplyText('a'.repeat(2001))).toBe(`${'a'.repeat(1999)}…`);
  });

  test('is not truncated inside a surrogate pair', async () => {
    expect(await fetchReplyText('🦁'.repeat(1001))).toBe(`${'🦁'.repeat(999)}…`);
  });

  test('ends with an ellipsis when the model reaches the token limit', async () => {
    expect(await fetchReplyText('Take a', 'length')).toBe('Take a…');
  });
});

describe('model failure', () => {
  test.each([
    ['status 401', (response) => response.writeHead(401).end()],
    ['status 500', (response) => response.writeHead(500).end()],
    ['status 429', (response) => response.writeHead(429, { 'Retry-After': '60' }).end()],
    ['a closed connection', (response) => response.destroy()],
    ['malformed JSON', (response) => response.writeHead(200, JSON_HEADERS).end('{')],
    ['an HTML body', (response) => response.end('<html>')],
    ['no choices', (response) => response.writeHead(200, JSON_HEADERS).end('{"choices":[]}')],
    ['null content', (response) => sendCompletion(response, null)],
    ['blank content', (response) => sendCompletion(response, ' \n')],
    ['no content at the token limit', (response) => sendCompletion(response, '', 'length')],
  ])('responds 502 without a retry for %s', async (_title, sendModelResponse) => {
    const { postCoach, modelRequests } = await startTestServer({ sendModelResponse });

    const response = await postCoach();

    expect(response.status).toBe(502);
    expect(modelRequests).toHaveLength(1);
  });

  test.each([
    ['headers', () => {}],
    ['body', (response) => response.writeHead(200, JSON_HEADERS).write('{')],
  ])('responds 504 for a timeout on the response %s', async (_title, sendModelResponse) => {
    const environment = { COACH_MODEL_TIMEOUT_MS: '200' };
    const { postCoach } = await startTestServer({ environment, sendModelResponse });

    expect((await postCoach()).status).toBe(504);
  });

  test('omits the upstream error body from the response', async () => {
    const { postCoach } = await startTestServer({
      sendModelResponse: (response) => response.writeHead(401).end('Incorrect key fake-api-key'),
    });

    expect(await (await postCoach()).json()).toEqual({ error: 'Model request failed' });
  });
});
