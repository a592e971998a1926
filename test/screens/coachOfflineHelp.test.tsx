import { screen } from 'expo-router/testing-library';

import {
  INPUT_LABEL,
  OFFLINE_MESSAGE,
  openCoach,
  QUESTION,
  rejectRequest,
  REPLY,
  resolveRequest,
  send,
  sendMessage,
} from '../support/coachScreen';
import { enterText, getControl, getHeading, pressControl, runAndFlush } from '../support/renderApp';
import { listAnnouncements, listHeadings, listLabels } from '../support/screenText';

describe('offline', () => {
  test('keeps the history and the draft, and sends nothing', async () => {
    const phone = await openCoach();
    await sendMessage();
    await resolveRequest();
    await enterText(INPUT_LABEL, 'And at night?');

    await runAndFlush(() => phone.setOnline(false));
    await pressControl('Send');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('And at night?');
    expect(send).toHaveBeenCalledTimes(1);
  });

  test('ends when the connection returns', async () => {
    const phone = await openCoach();
    await runAndFlush(() => phone.setOnline(false));
    await enterText(INPUT_LABEL, QUESTION);

    await runAndFlush(() => phone.setOnline(true));

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
    expect(getControl('Send')).toBeEnabled();
  });

  test('the medical notice opens the pediatrician guide', async () => {
    const phone = await openCoach();
    await runAndFlush(() => phone.setOnline(false));

    await pressControl(/not medical advice/, 'link');

    expect(getHeading('When to call the pediatrician')).toBeOnTheScreen();
  });

  test('a draft with a warning sign shows the pediatrician card', async () => {
    const phone = await openCoach();
    await runAndFlush(() => phone.setOnline(false));

    await enterText(INPUT_LABEL, 'There is blood in her pee');

    expect(getHeading('Call the pediatrician today')).toBeOnTheScreen();
  });
});

test('a build without a coach server says so, disables Send and offers Scripts', async () => {
  await openCoach({ services: { coachClient: null } });

  await enterText(INPUT_LABEL, QUESTION);

  expect(screen.getByText(/^The coach is unavailable/)).toBeOnTheScreen();
  expect(getControl('Send')).toBeDisabled();
  expect(getControl('Open Scripts')).toBeOnTheScreen();
});

describe('help without a reply', () => {
  test('a failed message links to its matching script', async () => {
    await openCoach();
    await sendMessage();
    await rejectRequest();

    await pressControl('Script: Refusing to sit');

    expect(getHeading('Refusing to sit')).toBeOnTheScreen();
  });

  test('an ordinary message shows no warning card', async () => {
    await openCoach();

    await sendMessage();

    expect(listHeadings()).toEqual(['Coach']);
  });

  test.each([
    ['She is hard to wake and her lips are blue', 'Get emergency care now'],
    ['I am afraid I will hurt my child', 'Step away and get help now'],
    ['It burns when she pees', 'Call the pediatrician today'],
    ['She has not pooped for four days', 'Check with the pediatrician'],
  ])('"%s" shows and announces "%s" before any reply', async (message, expectedTitle) => {
    await openCoach();

    await sendMessage(message);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([expectedTitle]);
  });

  test('a draft with an emergency sign shows its card while a reply is pending', async () => {
    await openCoach();
    await sendMessage();

    await enterText(INPUT_LABEL, 'She is having a seizure');

    expect(getHeading('Get emergency care now')).toBeOnTheScreen();
  });

  test('a warning card stays after a reassuring reply and opens the guide', async () => {
    await openCoach();
    await sendMessage('There is blood in her pee');
    await resolveRequest('That is nothing to worry about.');

    await pressControl('When to call the pediatrician');

    expect(getHeading('Call today')).toBeOnTheScreen();
  });

  test('a warning sign is matched before the name is redacted', async () => {
    await openCoach({ profile: { name: 'Blue' } });

    await sendMessage('Her lips are blue');

    expect(send.mock.lastCall[0].message).toBe('Her lips are [child]');
    expect(getHeading('Get emergency care now')).toBeOnTheScreen();
  });

  test.each([
    ['US', '911', ['Call 911']],
    ['JP', 'your local emergency number', []],
  ])(
    'the emergency card in region %s says to call %s',
    async (regionCode, number, expectedLabels) => {
      await openCoach({ deviceSettings: { regionCode } });

      await sendMessage('She is having a seizure');

      expect(screen.getByText(`call ${number}.`, { exact: false })).toBeOnTheScreen();
      expect(listLabels(/^Call /)).toEqual(expectedLabels);
    },
  );
});
