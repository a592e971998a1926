import { CoachRateLimitError, createCoachClient } from '@/services/coachClient';

const REQUEST = { message: 'Help', history: [], ageYears: 3, programDay: 4, language: 'en' };
const client = createCoachClient('https://coach.test');

function mockResponse(body = '{"text":"Take a breath."}', status = 200) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, { status }));
}

/** Models expo/fetch on Android, where an abort does not settle a body read. */
function mockStalledBody() {
  const response = { ok: true, status: 200, json: () => new Promise(() => {}) };
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('CoachClient.send', () => {
  test('resolves with the reply', async () => {
    mockResponse();

    await expect(client.send(REQUEST)).resolves.toEqual({ text: 'Take a breath.' });
  });

  test.each([
    ['https://coach.test', 'https://coach.test/coach'],
    ['https://coach.test/', 'https://coach.test/coach'],
    ['https://coach.test/api/', 'https://coach.test/api/coach'],
  ])('posts to /coach under %s', async (baseUrl, expectedUrl) => {
    const fetchMock = mockResponse();

    await createCoachClient(baseUrl).send(REQUEST);

    expect(fetchMock).toHaveBeenCalledWith(
      expectedUrl,
      expect.objectContaining({ method: 'POST' }),
    );
  });

  test('sends only the five request fields', async () => {
    const fetchMock = mockResponse();

    await client.send({ ...REQUEST, name: 'Ana' });

    expect(JSON.parse(fetchMock.mock.calls[0][1].body)).toEqual(REQUEST);
  });

  test('omits credentials', async () => {
    const fetchMock = mockResponse();

    await client.send(REQUEST);

    expect(fetchMock.mock.calls[0][1].credentials).toBe('omit');
  });

  test('rejects with CoachRateLimitError for status 429', async () => {
    mockResponse('{}', 429);

    await expect(client.send(REQUEST)).rejects.toBeInstanceOf(CoachRateLimitError);
  });

  test.each([400, 502, 504])('rejects for status %i', async (status) => {
    mockResponse('{"text":"Not a reply"}', status);

    await expect(client.send(REQUEST)).rejects.toThrow(`status ${status}`);
  });

  test.each(['', '<html>', 'null', '{}', '{"text":3}', '{"text":" "}'])(
    'rejects for status 200 with the body "%s"',
    async (body) => {
      mockResponse(body);

      await expect(client.send(REQUEST)).rejects.toThrow();
    },
  );

  test('rejects for a network error', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network request failed'));

    await expect(client.send(REQUEST)).rejects.toThrow('Network request failed');
  });

  test('aborts the request at 30 seconds and no sooner', async () => {
    const fetchMock = mockStalledBody();
    client.send(REQUEST).catch(() => {});
    const { signal } = fetchMock.mock.calls[0][1];

    await jest.advanceTimersByTimeAsync(29_999);
    expect(signal.aborted).toBe(false);

    await jest.advanceTimersByTimeAsync(1);
    expect(signal.aborted).toBe(true);
  });

  test('rejects when the timeout expires while it reads the body', async () => {
    mockStalledBody();
    const reply = client.send(REQUEST, new AbortController().signal);
    await jest.advanceTimersByTimeAsync(1000);

    jest.advanceTimersByTime(29_000);

    await expect(reply).rejects.toThrow('aborted');
  });

  test('rejects when the caller aborts', async () => {
    mockStalledBody();
    const controller = new AbortController();
    const reply = client.send(REQUEST, controller.signal);

    controller.abort();

    await expect(reply).rejects.toThrow('aborted');
  });

  test('clears its timer after a reply', async () => {
    mockResponse();

    await client.send(REQUEST);

    expect(jest.getTimerCount()).toBe(0);
  });
});
