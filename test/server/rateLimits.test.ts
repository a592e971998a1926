import { startTestServer } from './testServer';

const LIMITS = [
  ['CLIENT_REQUESTS_PER_MINUTE', 60],
  ['CLIENT_REQUESTS_PER_DAY', 86_400],
  ['TOTAL_REQUESTS_PER_DAY', 86_400],
];

function setElapsedSeconds(seconds) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 1) + seconds * 1000);
}

/** Posts one request for each X-Forwarded-For value, in order, and returns the statuses. */
async function collectStatuses(environment, forwardedForValues) {
  const { postCoach } = await startTestServer({ environment });
  const statuses = [];
  for (const value of forwardedForValues) {
    statuses.push((await postCoach({}, { headers: { 'X-Forwarded-For': value } })).status);
  }
  return statuses;
}

describe.each(LIMITS)('%s', (name, windowSeconds) => {
  async function startServerAtLimit() {
    setElapsedSeconds(0);
    const server = await startTestServer({ environment: { [name]: '1' } });
    await server.postCoach();
    return server;
  }

  test('responds 429 with the rest of the window in Retry-After', async () => {
    const { postCoach } = await startServerAtLimit();
    setElapsedSeconds(10);

    const response = await postCoach();

    expect(response.status).toBe(429);
    expect(response.headers.get('Retry-After')).toBe(String(windowSeconds - 10));
  });

  test('resets when the window ends', async () => {
    const { postCoach } = await startServerAtLimit();
    setElapsedSeconds(windowSeconds);

    expect((await postCoach()).status).toBe(200);
  });

  test('bounds the model requests under concurrency', async () => {
    const { postCoach, modelRequests } = await startTestServer({ environment: { [name]: '3' } });

    await Promise.all(Array.from({ length: 10 }, () => postCoach()));

    expect(modelRequests).toHaveLength(3);
  });
});

describe('the total limit', () => {
  const environment = { TRUSTED_PROXY_COUNT: '1', TOTAL_REQUESTS_PER_DAY: '2' };

  test('is shared by all clients', async () => {
    const statuses = await collectStatuses(environment, ['192.0.2.1', '192.0.2.2', '192.0.2.3']);

    expect(statuses).toEqual([200, 200, 429]);
  });

  test('does not count a request that a client limit refused', async () => {
    const addresses = ['192.0.2.1', '192.0.2.1', '192.0.2.2'];

    const statuses = await collectStatuses(
      { ...environment, CLIENT_REQUESTS_PER_DAY: '1' },
      addresses,
    );

    expect(statuses).toEqual([200, 429, 200]);
  });

  test('does not count an invalid request', async () => {
    const { postCoach } = await startTestServer({ environment: { TOTAL_REQUESTS_PER_DAY: '1' } });
    await postCoach({ message: '' });

    expect((await postCoach()).status).toBe(200);
  });
});

describe('client identification', () => {
  function buildEnvironment(trustedProxyCount) {
    return { CLIENT_REQUESTS_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: String(trustedProxyCount) };
  }

  test.each([
    [0, '192.0.2.1', '192.0.2.2'],
    [1, '192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9'],
    [2, '192.0.2.9, 192.0.2.1', '192.0.2.9, 192.0.2.2'],
    [2, '192.0.2.1', '192.0.2.2'],
    [1, 'unknown', ''],
    [1, '192.0.2.1', '192.0.2.1:5000'],
    [1, '2001:db8::1', '[2001:db8::1]:5000'],
    [1, '2001:db8:0:1::1', '2001:DB8:0:1:ffff::2'],
  ])('with %i trusted proxies, "%s" and "%s" are one client', async (proxyCount, first, second) => {
    expect(await collectStatuses(buildEnvironment(proxyCount), [first, second])).toEqual([
      200, 429,
    ]);
  });

  test.each([
    [1, '192.0.2.1', '192.0.2.2'],
    [2, '192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9'],
    [1, '2001:db8:0:1::1', '2001:db8:0:2::1'],
    [1, '::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ])(
    'with %i trusted proxies, "%s" and "%s" are two clients',
    async (proxyCount, first, second) => {
      expect(await collectStatuses(buildEnvironment(proxyCount), [first, second])).toEqual([
        200, 200,
      ]);
    },
  );
});
