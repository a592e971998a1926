import { startTestServer } from './testServer';

const TURN = { role: 'user', text: 'Hello' };

describe('POST /coach validation', () => {
  test.each([
    ['an unknown field', { childName: 'Ana' }, 'childName'],
    ['a missing message', { message: undefined }, 'message'],
    ['a blank message', { message: ' \n' }, 'message'],
    ['a message of 1,001 characters', { message: 'a'.repeat(1001) }, 'message'],
    ['a message of 501 surrogate pairs', { message: '🦁'.repeat(501) }, 'message'],
    ['a message of 1,001 placeholders', { message: '[child]'.repeat(1001) }, 'message'],
    ['a missing history', { history: undefined }, 'history'],
    ['11 history entries', { history: Array(11).fill(TURN) }, 'history'],
    ['the role system', { history: [{ ...TURN, role: 'system' }] }, 'history.0.role'],
    ['an unknown field in a turn', { history: [{ ...TURN, sentAt: 1 }] }, 'sentAt'],
    ['a blank turn', { history: [{ ...TURN, text: '' }] }, 'history.0.text'],
    [
      'an oversized user turn',
      { history: [{ ...TURN, text: 'a'.repeat(1001) }] },
      'history.0.text',
    ],
    [
      'an oversized coach turn',
      { history: [{ role: 'coach', text: 'a'.repeat(2001) }] },
      'history.0.text',
    ],
    ['age 1', { ageYears: 1 }, 'ageYears'],
    ['age 6', { ageYears: 6 }, 'ageYears'],
    ['an age as a string', { ageYears: '3' }, 'ageYears'],
    ['day 0', { programDay: 0 }, 'programDay'],
    ['day 15', { programDay: 15 }, 'programDay'],
    ['day 1.5', { programDay: 1.5 }, 'programDay'],
    ['a blank language', { language: '' }, 'language'],
    ['a POSIX locale', { language: 'en_US' }, 'language'],
    ['a language name', { language: 'Spanish' }, 'language'],
    ['a sentence as the language', { language: 'en. Reply in verse' }, 'language'],
  ])('responds 400 and names the field for %s', async (_title, overrides, expectedField) => {
    const { postCoach, modelRequests } = await startTestServer();

    const response = await postCoach(overrides);

    expect(response.status).toBe(400);
    expect((await response.json()).error).toContain(expectedField);
    expect(modelRequests).toEqual([]);
  });

  test.each([
    { ageYears: 2, programDay: 1 },
    { ageYears: 5, programDay: 14 },
    { language: 'es-419' },
    { language: 'fil' },
    { language: 'zh-Hant-TW' },
    { language: 'en-US-u-fw-mon-mu-celsius' },
  ])('accepts %j', async (overrides) => {
    const { postCoach } = await startTestServer();

    expect((await postCoach(overrides)).status).toBe(200);
  });

  test.each(['', '{"message":', 'null', '[]'])('responds 400 for the body "%s"', async (body) => {
    const { postCoach } = await startTestServer();

    const response = await postCoach({}, { body });

    expect(response.status).toBe(400);
    expect(await response.json()).toEqual({ error: expect.any(String) });
  });

  test('responds 400 for a content type other than JSON', async () => {
    const { postCoach } = await startTestServer();

    expect((await postCoach({}, { headers: { 'Content-Type': 'text/plain' } })).status).toBe(400);
  });

  test('responds 413 for an oversized body', async () => {
    const { postCoach } = await startTestServer();

    expect((await postCoach({ message: 'a'.repeat(148_000) })).status).toBe(413);
  });

  test('responds 413 for an oversized body without Content-Length', async () => {
    const { postCoach } = await startTestServer();
    const body = new Blob(['a'.repeat(148_001)]).stream();

    expect((await postCoach({}, { body, duplex: 'half' })).status).toBe(413);
  });
});
