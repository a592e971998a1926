import { screen } from 'expo-router/testing-library';

import { failStatements, failWrites } from '../support/familyPhone';
import {
  advanceTimers,
  getControl,
  getGroup,
  pressControl,
  pressControlsConcurrently,
  queryControl,
  relaunchApp,
  renderAppWithFamily,
  TAB_ROLE,
} from '../support/renderApp';
import {
  EMPTY_LOG_MESSAGE,
  listAnnouncements,
  listEventLabels,
  SAVE_ERROR_TITLE,
} from '../support/screenText';

function listSavedTypes({ database }) {
  return database.sqlite.all('SELECT type FROM events ORDER BY rowid').map(({ type }) => type);
}

test('each button of the bar logs its own type, at home', async () => {
  const phone = await renderAppWithFamily();

  for (const [index, name] of ['Pee', 'Poop', 'Accident', 'Sat (no result)'].entries()) {
    phone.clock.setWallClockSilently(`2027-01-10 15:0${index}`);
    await pressControl(name);
  }
  await pressControl('Log', TAB_ROLE);

  expect(listEventLabels()).toEqual([
    'Sat (no result), 3:03 PM, Home',
    'Pee accident, 3:02 PM, Home',
    'Poop, 3:01 PM, Home',
    'Pee, 3:00 PM, Home',
  ]);
});

test.each([
  ['Dry diaper/pants check', 'dry_check', 'Dry check logged'],
  ['Night dry', 'night_dry', 'Dry night logged'],
  ['Night wet', 'night_wet', 'Wet night logged'],
  ['Poop in diaper', 'diaper_poop', 'Poop in diaper logged'],
])('the More sheet logs %s and closes', async (name, expectedType, expectedTitle) => {
  const phone = await renderAppWithFamily();

  await pressControl('More');
  await pressControl(name);

  expect(listSavedTypes(phone)).toEqual([expectedType]);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('Log something else')).toBeNull();
});

test('closing the More sheet logs nothing', async () => {
  const phone = await renderAppWithFamily();
  await pressControl('More');

  await pressControl('Close');

  expect(screen.queryByText('Log something else')).toBeNull();
  expect(listSavedTypes(phone)).toEqual([]);
});

test('the snackbar closes after 5 seconds and the event stays', async () => {
  const phone = await renderAppWithFamily();
  await pressControl('Pee');

  await advanceTimers(5000);

  expect(queryControl('Undo')).toBeNull();
  expect(listSavedTypes(phone)).toEqual(['pee']);
});

test('a second tap restarts the Undo timeout', async () => {
  await renderAppWithFamily();
  await pressControl('Pee');
  await advanceTimers(4000);

  await pressControl('Pee');
  await advanceTimers(4999);

  expect(getControl('Undo')).toBeOnTheScreen();
});

test('with a screen reader, Undo stays for the longer timeout', async () => {
  await renderAppWithFamily('/', { services: { getAccessibleTimeout: async () => 30_000 } });
  await pressControl('Pee');

  await advanceTimers(29_999);
  expect(getControl('Undo')).toBeOnTheScreen();
  await advanceTimers(1);
  expect(queryControl('Undo')).toBeNull();
});

test('the snackbar is announced once, with its actions', async () => {
  await renderAppWithFamily();

  await pressControl('Accident');

  expect(listAnnouncements()).toEqual([
    expect.stringMatching(/^Accident logged.*It was poop.*Undo$/s),
  ]);
});

test('Undo stays available on another tab and updates it', async () => {
  await renderAppWithFamily();
  await pressControl('Pee');
  await pressControl('Log', TAB_ROLE);

  await pressControl('Undo');

  expect(screen.getByText(EMPTY_LOG_MESSAGE)).toBeOnTheScreen();
});

test('an accident offers a sentence to say and removes no star', async () => {
  await renderAppWithFamily();
  await pressControl('Pee');

  await pressControl('Accident');

  expect(screen.getByText(/^Say: “.+”$/)).toBeOnTheScreen();
  expect(getControl('Rewards, 1 star')).toBeOnTheScreen();
});

test('It was poop changes the accident and adds no event', async () => {
  const phone = await renderAppWithFamily();
  await pressControl('Accident');

  await pressControl('It was poop');

  expect(screen.getByText('Poop accident logged')).toBeOnTheScreen();
  expect(listSavedTypes(phone)).toEqual(['accident_poop']);
});

test('Undo after It was poop removes the accident', async () => {
  const phone = await renderAppWithFamily();
  await pressControl('Accident');
  await pressControl('It was poop');

  await pressControl('Undo');

  expect(listSavedTypes(phone)).toEqual([]);
});

test('an empty sit is acknowledged and awards no star', async () => {
  await renderAppWithFamily();

  await pressControl('Sat (no result)');

  expect(screen.getByText(/Sitting is practice too/)).toBeOnTheScreen();
  expect(getControl('Rewards, 0 stars')).toBeOnTheScreen();
});

test('each of three rapid taps logs one event', async () => {
  await renderAppWithFamily();

  await pressControlsConcurrently('Pee', 'Pee', 'Pee');

  expect(getGroup('3 Successes')).toBeOnTheScreen();
  expect(getGroup('3 Stars today')).toBeOnTheScreen();
});

test('Undo after rapid taps on Pee and Poop removes only the poop', async () => {
  const phone = await renderAppWithFamily();
  await pressControlsConcurrently('Pee', 'Poop');

  await pressControl('Undo');

  expect(listSavedTypes(phone)).toEqual(['pee']);
  expect(getControl('Rewards, 1 star')).toBeOnTheScreen();
});

test('a write that fails at the star shows an error, no success and no event', async () => {
  const phone = await renderAppWithFamily();
  failStatements(phone, /INSERT.*INTO starEntries/s);

  await pressControl('Pee');

  expect(screen.getByText(SAVE_ERROR_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(/Pee logged|New badge/)).toBeNull();
  expect(getGroup('0 Successes')).toBeOnTheScreen();
  expect(listSavedTypes(phone)).toEqual([]);
});

test('a failed Undo shows an error and keeps the event', async () => {
  const phone = await renderAppWithFamily();
  await pressControl('Pee');
  failWrites(phone);

  await pressControl('Undo');

  expect(screen.getByText(SAVE_ERROR_TITLE)).toBeOnTheScreen();
  expect(getGroup('1 Success')).toBeOnTheScreen();
});

test('an event and its star persist across a restart', async () => {
  const phone = await renderAppWithFamily();
  await pressControl('Poop');

  await relaunchApp(phone);

  expect(getGroup('1 Success')).toBeOnTheScreen();
  expect(getControl('Rewards, 1 star')).toBeOnTheScreen();
});
