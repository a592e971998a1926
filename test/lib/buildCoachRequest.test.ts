import { buildCoachRequest } from '@/lib/buildCoachRequest';

function buildInput(overrides) {
  return {
    text: 'What now?',
    previousMessages: [],
    child: { id: 'child-1', name: 'Ana', ageYears: 3, startDate: '2027-01-04' },
    programDay: 4,
    language: 'es-MX',
    ...overrides,
  };
}

function buildMessage(text, overrides) {
  return { id: text, role: 'user', text, redactedText: text, status: 'sent', ...overrides };
}

describe('buildCoachRequest', () => {
  test('returns exactly the five request fields', () => {
    expect(buildCoachRequest(buildInput())).toStrictEqual({
      message: 'What now?',
      history: [],
      ageYears: 3,
      programDay: 4,
      language: 'es-MX',
    });
  });

  test('trims the message', () => {
    expect(buildCoachRequest(buildInput({ text: ' Help\n' })).message).toBe('Help');
  });

  test('redacts the name in the message', () => {
    expect(buildCoachRequest(buildInput({ text: 'Ana cries' })).message).toBe('[child] cries');
  });

  test('keeps the last 10 messages, oldest first', () => {
    const previousMessages = [...'abcdefghijkl'].map((text) => buildMessage(text));

    const { history } = buildCoachRequest(buildInput({ previousMessages }));

    expect(history.map(({ text }) => text)).toEqual([...'cdefghijkl']);
  });

  test('omits undelivered messages before it takes the last 10', () => {
    const previousMessages = [
      ...[...'abcdefghij'].map((text) => buildMessage(text)),
      buildMessage('k', { status: 'failed' }),
      buildMessage('l', { status: 'sending' }),
    ];

    const { history } = buildCoachRequest(buildInput({ previousMessages }));

    expect(history.map(({ text }) => text)).toEqual([...'abcdefghij']);
  });

  test('does not expose a previous name through the history', () => {
    const previousMessages = [buildMessage('Mia cries', { redactedText: '[child] cries' })];

    const { history } = buildCoachRequest(buildInput({ previousMessages }));

    expect(history).toStrictEqual([{ role: 'user', text: '[child] cries' }]);
  });

  test('redacts the current name in messages written before a rename', () => {
    const previousMessages = [buildMessage('Give Ana time', { role: 'coach' })];

    const { history } = buildCoachRequest(buildInput({ previousMessages }));

    expect(history).toStrictEqual([{ role: 'coach', text: 'Give [child] time' }]);
  });
});
