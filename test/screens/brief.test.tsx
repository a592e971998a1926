import { screen } from 'expo-router/testing-library';

import { getContent } from '@/data/content';

import { expectConsoleError } from '../support/consoleGuard';
import { createFamilyPhone, failWrites } from '../support/familyPhone';
import {
  enterText,
  getControl,
  getHeading,
  pressControl,
  relaunchApp,
  renderApp,
  renderAppWithFamily,
} from '../support/renderApp';
import { getPrintedHtml, getSharedText, SAVE_ERROR_TITLE } from '../support/screenText';

const NOTE_LABEL = 'Your note';

test('without favorites or moments, the brief has default phrases and untimed suggestions', async () => {
  const phone = await renderAppWithFamily('/settings');

  await pressControl('Caregiver brief');
  await pressControl('Share');

  expect(getSharedText(phone)).toMatch(
    /PLEASE SAY\nRefusing to sit\n• “.+PLEASE AVOID\n• “.+WHEN TO OFFER A SIT\n• After waking up/s,
  );
});

test('the preview shows every line of the shared text', async () => {
  const phone = await createFamilyPhone();
  await phone.actions.setFavorite('night_routines', true);
  await phone.enableMoments('bedtime');
  await renderApp(phone, '/brief');
  await enterText(NOTE_LABEL, 'Spare clothes are in the blue bag.');

  await pressControl('Share');

  for (const line of getSharedText(phone).split(/\n+/)) {
    expect(screen.getByText(line.replace('• ', ''), { exact: false })).toBeOnTheScreen();
  }
});

test('with every script as a favorite, the shared text has no Markdown or placeholder', async () => {
  const phone = await createFamilyPhone();
  for (const { id } of getContent('en').scripts) await phone.actions.setFavorite(id, true);
  await renderApp(phone, '/brief');

  await pressControl('Share');

  expect(getSharedText(phone)).not.toMatch(/[*_#{}]/);
});

test('silent moments are listed too, in order of time', async () => {
  const phone = await createFamilyPhone();
  phone.reminders.setPromptAnswer('denied');
  await phone.enableMoments('wake', 'bath');
  await phone.actions.addMoment({ label: 'After nap', time: '14:00' });
  await renderApp(phone, '/brief');

  await pressControl('Share');

  expect(getSharedText(phone).match(/\d+:\d\d.*/g)).toEqual([
    '7:00 AM · Wake-up',
    '2:00 PM · After nap',
    '6:30 PM · Before bath',
  ]);
});

describe('note', () => {
  test('persists across a restart', async () => {
    const phone = await renderAppWithFamily('/brief');

    await enterText(NOTE_LABEL, 'We say wee.');
    await relaunchApp(phone, '/brief');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('We say wee.');
  });

  test('of 500 characters is saved, so Back does not ask', async () => {
    await renderAppWithFamily('/settings');
    await pressControl('Caregiver brief');

    await enterText(NOTE_LABEL, 'a'.repeat(500));
    await pressControl('Back');

    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  test('of 501 characters shows an error and disables Share and Print', async () => {
    await renderAppWithFamily('/brief');

    await enterText(NOTE_LABEL, 'a'.repeat(501));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 500 characters or fewer.');
    expect(getControl('Share')).toBeDisabled();
    expect(getControl('Print')).toBeDisabled();
  });

  test('that fails to save shows an error, and Back asks before it is lost', async () => {
    failWrites(await renderAppWithFamily('/settings'));
    await pressControl('Caregiver brief');

    await enterText(NOTE_LABEL, 'We say wee.');
    expect(screen.getByText(SAVE_ERROR_TITLE)).toBeOnTheScreen();
    await pressControl('Back');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });
});

test('the brief’s own language changes the brief and not the interface', async () => {
  const phone = await createFamilyPhone();
  await phone.actions.setFavorite('outings', true);
  await renderApp(phone, '/brief');

  await pressControl('Language of the brief, English');
  await pressControl('Español', 'radio');
  await pressControl('Share');

  const spanishScript = getContent('es').scripts.find(({ id }) => id === 'outings');
  expect(getSharedText(phone)).toContain(spanishScript.say[0]);
  expect(getHeading('Caregiver brief')).toBeOnTheScreen();
});

describe('a name with markup characters', () => {
  const options = { profile: { name: '<b>&"*' } };

  test('is shared as typed', async () => {
    const phone = await renderAppWithFamily('/brief', options);

    await pressControl('Share');

    expect(getSharedText(phone)).toContain('Helping <b>&"* with the potty');
  });

  test('is escaped in the printed page', async () => {
    const phone = await renderAppWithFamily('/brief', options);

    await pressControl('Print');

    expect(getPrintedHtml(phone)).toContain('Helping &#60;b&#62;&#38;&#34;* with the potty');
  });
});

test.each([
  ['Share', 'shareText', 'Couldn’t open sharing'],
  ['Print', 'printHtml', 'Couldn’t start printing'],
])('a failure of %s shows an error', async (name, serviceName, expectedTitle) => {
  expectConsoleError(/Service unavailable/);
  const phone = await renderAppWithFamily('/brief');
  phone.services[serviceName].mockRejectedValueOnce(new Error('Service unavailable'));

  await pressControl(name);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
