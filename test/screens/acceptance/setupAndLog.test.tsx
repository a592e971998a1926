import { screen } from 'expo-router/testing-library';

import {
  advanceTimers,
  getControl,
  getGroup,
  getHeading,
  pickDateTime,
  pressControl,
  renderApp,
  renderAppWithFamily,
  runAndFlush,
  TAB_ROLE,
} from '../../support/renderApp';
import { EMPTY_LOG_MESSAGE, getEnglishCard, listEventLabels } from '../../support/screenText';
import { createTestPhone } from '../../support/testPhone';

test('acceptance check 1: setup leads to Day 1 and an empty log', async () => {
  await renderApp(createTestPhone());

  await pressControl('Get started');
  await pressControl('3 years', 'radio');
  await pressControl('Continue');
  await pressControl('Finish setup');

  expect(getHeading('Day 1 of 14')).toBeOnTheScreen();
  await pressControl('Log', TAB_ROLE);
  expect(screen.getByText(EMPTY_LOG_MESSAGE)).toBeOnTheScreen();
});

test('acceptance check 2: one tap logs a pee at the current time and gives a star', async () => {
  await renderAppWithFamily('/', { now: '2027-01-10 15:07' });

  await pressControl('Pee');

  expect(screen.getByText('Pee logged')).toBeOnTheScreen();
  expect(getControl('Rewards, 1 star')).toBeOnTheScreen();
  await pressControl('Log', TAB_ROLE);
  expect(listEventLabels()).toEqual(['Pee, 3:07 PM, Home']);
});

test('acceptance check 3: Undo within 5 seconds leaves no event and no star', async () => {
  await renderAppWithFamily();

  await pressControl('Poop');
  await advanceTimers(4999);
  await pressControl('Undo');

  expect(getControl('Rewards, 0 stars')).toBeOnTheScreen();
  await pressControl('Log', TAB_ROLE);
  expect(screen.getByText(EMPTY_LOG_MESSAGE)).toBeOnTheScreen();
});

test('acceptance check 4: a pee edited to an accident changes the tallies and loses its star', async () => {
  await renderAppWithFamily();
  await pressControl('Pee');

  await pressControl('Log', TAB_ROLE);
  await pressControl('Pee, 3:00 PM, Home');
  await pressControl('Pee accident', 'radio');
  await pressControl('Save');
  await pressControl('Today', TAB_ROLE);

  expect(getGroup('0 Successes')).toBeOnTheScreen();
  expect(getGroup('1 Accident')).toBeOnTheScreen();
  expect(getControl('Rewards, 0 stars')).toBeOnTheScreen();
});

test('acceptance check 5: an event 8 days ago is blocked with an error', async () => {
  const phone = await renderAppWithFamily('/log', { now: '2027-01-10 15:00' });

  await pressControl('Add past event');
  await pickDateTime(phone, 'Date', '2027-01-02');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Pick a date in the last 7 days (Jan 3 or later).',
  );
  expect(phone.database.sqlite.all('SELECT * FROM events')).toEqual([]);
});

test('acceptance check 6: two days of 3 accidents and 1 success make Day 3 slower, with Repeat', async () => {
  const phone = await renderAppWithFamily('/', { now: '2027-01-10 08:00' });

  for (const wallClock of ['2027-01-10 18:00', '2027-01-11 18:00']) {
    await runAndFlush(() => phone.clock.setWallClock(wallClock));
    for (const name of ['Accident', 'Accident', 'Accident', 'Pee']) await pressControl(name);
    await pressControl('Mark day done');
  }

  expect(getHeading('Day 3 of 14')).toBeOnTheScreen();
  expect(screen.getByText(getEnglishCard(3, 'slower').focus)).toBeOnTheScreen();
  expect(getControl('Repeat this day')).toBeOnTheScreen();
});
