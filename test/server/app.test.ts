import { startTestServer } from './testServer';

const ORIGIN = 'https://preview.test';

describe('routes', () => {
  test('GET /health responds without a model request', async () => {
    const { url, modelRequests } = await startTestServer();

    const response = await fetch(`${url}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
    expect(modelRequests).toEqual([]);
  });

  test('GET /health is not rate limited', async () => {
    const { url, postCoach } = await startTestServer({
      environment: { CLIENT_REQUESTS_PER_MINUTE: '1' },
    });
    await postCoach();

    expect((await fetch(`${url}/health`)).status).toBe(200);
  });

  test('an unknown route responds 404', async () => {
    const { url } = await startTestServer();

    expect((await fetch(`${url}/unknown`)).status).toBe(404);
  });
});

describe('browser origins', () => {
  const environment = { ALLOWED_ORIGINS: ORIGIN };

  test('every origin is refused by default, before the model request', async () => {
    const { postCoach, modelRequests } = await startTestServer();

    const response = await postCoach({}, { headers: { Origin: ORIGIN } });

    expect(response.status).toBe(403);
    expect(modelRequests).toEqual([]);
  });

  test('an origin outside ALLOWED_ORIGINS is refused', async () => {
    const { postCoach } = await startTestServer({ environment });

    expect((await postCoach({}, { headers: { Origin: 'https://other.test' } })).status).toBe(403);
  });

  test('an allowed origin passes the preflight', async () => {
    const { url } = await startTestServer({ environment });

    const response = await fetch(`${url}/coach`, {
      method: 'OPTIONS',
      headers: { Origin: ORIGIN },
    });

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'access-control-allow-origin': ORIGIN,
      'access-control-allow-headers': 'Content-Type',
    });
  });

  test.each([
    [200, 'Help'],
    [400, ''],
  ])('an allowed origin can read a %i response', async (expectedStatus, message) => {
    const { postCoach } = await startTestServer({ environment });

    const response = await postCoach({ message }, { headers: { Origin: ORIGIN } });

    expect(response.status).toBe(expectedStatus);
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(ORIGIN);
  });
});

describe('request log', () => {
  test('has no message text and no client address', async () => {
    const { postCoach, logLines } = await startTestServer();

    await postCoach();

    expect(logLines.map((line) => JSON.parse(line))).toEqual([
      {
        time: expect.any(String),
        method: 'POST',
        route: '/coach',
        status: 200,
        durationMs: expect.any(Number),
      },
    ]);
  });

  test('omits the requested URL', async () => {
    const { url, logLines } = await startTestServer();

    await fetch(`${url}/Ana?name=Ana`);

    expect(logLines).toEqual([expect.not.stringContaining('Ana')]);
  });
});
