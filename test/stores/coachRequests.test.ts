import { completeDays, createTestApp, sendFailingMessage } from '../support/testApp';

function getLastRequest(app) {
  return app.phone.services.coachClient.send.mock.lastCall[0];
}

test('a request has the five fields, without the name or the log', async () => {
  const app = await createTestApp({ profile: { name: 'Mia', ageYears: 4 } });
  await app.actions.logEvent('accident_pee');

  await app.coach.sendMessage(' Mia cries ');

  expect(getLastRequest(app)).toStrictEqual({
    message: '[child] cries',
    history: [],
    ageYears: 4,
    programDay: 1,
    language: 'en-US',
  });
});

describe('history', () => {
  test('holds the last 10 delivered messages, oldest first', async () => {
    const app = await createTestApp();
    for (const text of 'abcdef') await app.coach.sendMessage(text);
    await sendFailingMessage(app, 'g');

    await app.coach.sendMessage('h');

    expect(getLastRequest(app).history).toStrictEqual(
      [...'bcdef'].flatMap((text) => [
        { role: 'user', text },
        { role: 'coach', text: 'A calm reply.' },
      ]),
    );
  });

  test('holds neither the old nor the new name after a rename', async () => {
    const app = await createTestApp({ profile: { name: 'Mia' } });
    await app.coach.sendMessage('Mia, or Amelia, cries');
    await app.actions.saveChildProfile({ ...app.getRecords().child, name: 'Amelia' });

    await app.coach.sendMessage('What now?');

    expect(getLastRequest(app).history[0].text).toBe('[child], or [child], cries');
  });

  test('is empty in a new conversation', async () => {
    const app = await createTestApp();
    await app.coach.sendMessage('First');
    await app.coach.startNewConversation();

    await app.coach.sendMessage('Second');

    expect(getLastRequest(app).history).toEqual([]);
  });
});

test('a retry omits a name that was entered in the profile after the failure', async () => {
  const app = await createTestApp({ profile: { name: '' } });
  app.phone.services.coachClient.send.mockRejectedValueOnce(new Error('Network request failed'));
  await app.coach.sendMessage('Mia cries');
  await app.actions.saveChildProfile({ ...app.getRecords().child, name: 'Mia' });

  await app.coach.retryMessage(app.getRecords().coachMessages[0].id);

  expect(getLastRequest(app).message).toBe('[child] cries');
});

describe('language', () => {
  test.each([
    ['the tag of the phone by default', ['es-MX'], null, 'es-MX'],
    ['the tag of the phone when it has no translation', ['ja-JP', 'en-US'], null, 'ja-JP'],
    ['the chosen language when there is one', ['es-MX'], 'nl', 'nl'],
  ])('is %s', async (_description, languageTags, language, expected) => {
    const app = await createTestApp({ deviceSettings: { languageTags } });
    await app.actions.saveSettings({ language });

    await app.coach.sendMessage('Help');

    expect(getLastRequest(app).language).toBe(expected);
  });
});

describe('programDay', () => {
  test.each([
    ['1 before the start', '2027-02-01', 0, 1],
    ['the active day during the program', '2027-01-10', 3, 4],
    ['14 in Maintenance', '2027-01-10', 14, 14],
  ])('is %s', async (_description, startDate, doneDayCount, expected) => {
    const app = await createTestApp({ now: '2027-01-10 15:00', profile: { startDate } });
    await completeDays(app, doneDayCount);

    await app.coach.sendMessage('Help');

    expect(getLastRequest(app).programDay).toBe(expected);
  });
});

describe('sendMessage', () => {
  test('sends 1,000 characters with surrounding whitespace', async () => {
    const app = await createTestApp();

    await app.coach.sendMessage(` ${'a'.repeat(1000)} `);

    expect(getLastRequest(app).message).toHaveLength(1000);
  });

  test.each([
    ['empty text', ''],
    ['whitespace', ' \n\t'],
    ['1,001 characters', 'a'.repeat(1001)],
  ])('neither sends nor saves %s', async (_description, text) => {
    const app = await createTestApp();

    await app.coach.sendMessage(text);

    expect(app.phone.services.coachClient.send).not.toHaveBeenCalled();
    expect(app.getRecords().coachMessages).toEqual([]);
  });

  test('sends nothing offline, and keeps the conversation and the draft', async () => {
    const app = await createTestApp();
    await app.coach.sendMessage('First');
    app.coach.setDraft('Second');
    app.phone.setOnline(false);

    await app.coach.sendMessage('Second');

    expect(getLastRequest(app).message).toBe('First');
    expect(app.getRecords().coachMessages).toHaveLength(2);
    expect(app.coach.state.getState().draft).toBe('Second');
  });

  test('saves nothing in a build without a coach server', async () => {
    const app = await createTestApp({ services: { coachClient: null } });

    await app.coach.sendMessage('Help');

    expect(app.getRecords().coachMessages).toEqual([]);
  });
});
