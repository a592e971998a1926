import { buildCoachRequest } from '@/lib/buildCoachRequest';
import { redactChildName } from '@/lib/childNameRedaction';
import { MAX_HISTORY_LENGTH, MAX_MESSAGE_LENGTH } from '@/lib/coachRequest';
import { CoachRateLimitError, createCoachClient } from '@/services/coachClient';

import { sendCompletion } from '../../dev/fakeModelEndpoint';
import { SYSTEM_INSTRUCTION } from '../../server/systemInstruction';
import { buildRequest, MODEL_REPLY, startTestServer } from './testServer';

function buildMessage(role, text, name) {
  return { role, text, redactedText: redactChildName(text, name), status: 'sent' };
}

describe('the real client, the real server and a fake model endpoint', () => {
  test('the client receives the completion', async () => {
    const { url } = await startTestServer();

    expect(await createCoachClient(url).send(buildRequest())).toEqual({ text: MODEL_REPLY });
  });

  test('the endpoint receives the instruction and the conversation without the name', async () => {
    const { url, modelRequests } = await startTestServer();
    const request = buildCoachRequest({
      text: 'jose no quiere',
      previousMessages: [
        buildMessage('user', 'Pepe llora', 'Pepe'),
        buildMessage('coach', 'Abraza a [child].', 'Pepe'),
      ],
      child: { name: 'José', ageYears: 2 },
      programDay: 7,
      language: 'es',
    });
    const expectedContext =
      "CONTEXT\nChild's age in years: 2\nProgram day: 7\nReply language: Spanish (es)";

    await createCoachClient(url).send(request);

    expect(modelRequests).toEqual([
      {
        url: '/v1/chat/completions',
        headers: expect.objectContaining({ authorization: 'Bearer fake-api-key' }),
        body: {
          model: 'fake-model',
          max_completion_tokens: 600,
          messages: [
            { role: 'system', content: `${SYSTEM_INSTRUCTION}\n\n${expectedContext}` },
            { role: 'user', content: '[child] llora' },
            { role: 'assistant', content: 'Abraza a [child].' },
            { role: 'user', content: '[child] no quiere' },
          ],
        },
      },
    ]);
  });

  test('the client reports a rate limit as CoachRateLimitError', async () => {
    const { url } = await startTestServer({ environment: { CLIENT_REQUESTS_PER_MINUTE: '1' } });
    const client = createCoachClient(url);
    await client.send(buildRequest());

    await expect(client.send(buildRequest())).rejects.toBeInstanceOf(CoachRateLimitError);
  });

  test.each([
    ['a one-letter name', 'J', 'J '],
    ['a one-character name in an unspaced script', '明', '明'],
    ['three-byte characters', 'Ana', 'अ'],
    ['emoji', 'Ana', '🦁'],
    ['characters that JSON escapes', 'Ana', '\u0001'],
  ])('the server accepts the largest conversation made of %s', async (_title, name, fragment) => {
    const { url } = await startTestServer({
      sendModelResponse: (response) => sendCompletion(response, fragment.repeat(10_000)),
    });
    const client = createCoachClient(url);
    const longestReply = await client.send(buildRequest());
    const request = buildCoachRequest({
      text: fragment.repeat(MAX_MESSAGE_LENGTH / fragment.length),
      previousMessages: Array(MAX_HISTORY_LENGTH).fill(
        buildMessage('coach', longestReply.text, name),
      ),
      child: { name, ageYears: 5 },
      programDay: 14,
      language: 'zh-Hant-TW-u-fw-mon-mu-celsius',
    });

    await expect(client.send(request)).resolves.toEqual(longestReply);
  });
});
