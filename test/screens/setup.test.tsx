import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { failWrites } from '../support/familyPhone';
import {
  enterText,
  getControl,
  getHeading,
  getSwitchValues,
  pickDateTime,
  pressControl,
  queryControl,
  relaunchApp,
  renderApp,
  setSwitch,
} from '../support/renderApp';
import { SAVE_ERROR_TITLE } from '../support/screenText';
import { createTestPhone } from '../support/testPhone';

const NAME_LABEL = 'First name or nickname (optional)';

async function openChildSetup() {
  const phone = createTestPhone({ now: '2027-01-10 15:00' });
  await renderApp(phone);
  await pressControl('Get started');
  return phone;
}

async function finishSetup() {
  await pressControl('Continue');
  await pressControl('Finish setup');
}

test('Welcome shows the not-medical-advice notice', async () => {
  await renderApp(createTestPhone());

  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
});

test('a link to a tab opens Welcome before setup', async () => {
  await renderApp(createTestPhone(), '/log');

  expect(getControl('Get started')).toBeOnTheScreen();
});

test('setup saves the trimmed name, the age, night training and a start today', async () => {
  const phone = await openChildSetup();

  await enterText(NAME_LABEL, '  Noor ');
  await pressControl('4 years', 'radio');
  await setSwitch('Night training', true);
  await finishSetup();

  expect(getHeading('Noor’s day')).toBeOnTheScreen();
  expect(phone.database.sqlite.all('SELECT * FROM child')).toMatchObject([
    { name: 'Noor', ageYears: 4, nightTraining: 1, startDate: '2027-01-10' },
  ]);
});

test('without a name, the app says "your child"', async () => {
  await openChildSetup();

  await finishSetup();

  expect(getHeading('Your child’s day')).toBeOnTheScreen();
});

test('a name of 30 characters is accepted', async () => {
  await openChildSetup();

  await enterText(NAME_LABEL, 'a'.repeat(30));
  await pressControl('Continue');

  expect(getHeading('Your family’s moments')).toBeOnTheScreen();
});

test('a name of 31 characters is kept, shows an error and disables Continue', async () => {
  await openChildSetup();

  await enterText(NAME_LABEL, 'a'.repeat(31));

  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('a'.repeat(31));
  expect(screen.getByRole('alert')).toHaveTextContent('Use 30 characters or fewer.');
  expect(getControl('Continue')).toBeDisabled();
});

test('a failed save shows an error and keeps the typed name', async () => {
  const phone = await openChildSetup();
  await enterText(NAME_LABEL, 'Noor');
  failWrites(phone);

  await pressControl('Continue');

  expect(screen.getByText(SAVE_ERROR_TITLE)).toBeOnTheScreen();
  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Noor');
});

test('an interrupted setup resumes with the saved profile and moments', async () => {
  const phone = await openChildSetup();
  await enterText(NAME_LABEL, 'Noor');
  await pressControl('Continue');
  await setSwitch('Bedtime', true);

  await relaunchApp(phone);
  await pressControl('Get started');

  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Noor');
  await pressControl('Continue');
  expect(getSwitchValues()).toMatchObject({ Bedtime: true });
});

test('a custom moment can be added during setup', async () => {
  await openChildSetup();
  await pressControl('Continue');

  await pressControl('Add a moment');
  await pressControl('After nap');
  await pressControl('Save');

  expect(getSwitchValues()).toMatchObject({ 'After nap': true });
  expect(getControl('Finish setup')).toBeOnTheScreen();
});

test('setup without a moment does not ask for the notification permission', async () => {
  const phone = await openChildSetup();

  await finishSetup();

  expect(phone.reminders.getPermissionRequestCount()).toBe(0);
});

test('Back cannot return to a finished setup', async () => {
  await openChildSetup();

  await finishSetup();

  expect(router.canGoBack()).toBe(false);
});

test('a future start shows Day 1 with its date and without Mark day done', async () => {
  const phone = await openChildSetup();

  await pickDateTime(phone, 'Start date', '2027-01-16');
  await finishSetup();

  expect(getHeading('Day 1 of 14')).toBeOnTheScreen();
  expect(screen.getByText('You start on Saturday, January 16')).toBeOnTheScreen();
  expect(queryControl('Mark day done')).toBeNull();
});

test('a past start begins at Day 1', async () => {
  const phone = await openChildSetup();

  await pickDateTime(phone, 'Start date', '2027-01-04');
  await finishSetup();

  expect(getHeading('Day 1 of 14')).toBeOnTheScreen();
  expect(getControl('Mark day done')).toBeOnTheScreen();
});

test('Back asks before it discards a typed name', async () => {
  await openChildSetup();
  await enterText(NAME_LABEL, 'Mia');

  await pressControl('Back');

  expect(getHeading('Discard your changes?')).toBeOnTheScreen();
});
