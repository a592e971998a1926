import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';

import { DATABASE_VERSION } from '@/db/migrations';

import { expectConsoleError } from '../support/consoleGuard';
import { createDeferred } from '../support/deferred';
import { createFamilyPhone, failStatements } from '../support/familyPhone';
import {
  getControl,
  getHeading,
  pressControl,
  queryControl,
  relaunchApp,
  renderApp,
  renderAppWithFamily,
  runAndFlush,
  TAB_ROLE,
} from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const ERROR_TITLE = 'Pipit couldn’t open your data';

describe('last tab', () => {
  test('is restored after a restart', async () => {
    const phone = await renderAppWithFamily();
    await pressControl('Scripts', TAB_ROLE);

    await relaunchApp(phone);

    expect(getControl('Scripts', TAB_ROLE)).toBeSelected();
  });

  test('is Today when the stored flag names no tab', async () => {
    await AsyncStorage.setItem('lastTab', 'settings/delete');

    await renderAppWithFamily();

    expect(getControl('Today', TAB_ROLE)).toBeSelected();
  });

  test('is Today, with the family’s data, when the flags cannot be read', async () => {
    const phone = await createFamilyPhone();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Storage unavailable'));

    await renderApp(phone);

    expect(getHeading('Mia’s day')).toBeOnTheScreen();
  });

  test('does not skip setup when the database is empty', async () => {
    await AsyncStorage.setItem('lastTab', 'log');

    await renderApp(createTestPhone());

    expect(getControl('Get started')).toBeOnTheScreen();
  });
});

describe('database', () => {
  test('the splash screen stays, and Welcome does not show, until the database opens', async () => {
    const phone = await createFamilyPhone();
    const connection = createDeferred();
    phone.services.openDatabase.mockReturnValueOnce(connection.promise);

    await renderApp(phone);
    expect(SplashScreen.hide).not.toHaveBeenCalled();
    expect(queryControl('Get started')).toBeNull();
    await runAndFlush(() => connection.resolve(phone.database.connection));

    expect(SplashScreen.hide).toHaveBeenCalled();
    expect(getHeading('Mia’s day')).toBeOnTheScreen();
  });

  test('a failure to open replaces the splash screen with a retry that finds the data', async () => {
    expectConsoleError(/SQLITE_CANTOPEN/);
    const phone = await createFamilyPhone();
    phone.services.openDatabase.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));

    await renderApp(phone);
    expect(getHeading(ERROR_TITLE)).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
    await pressControl('Try again');

    expect(getHeading('Mia’s day')).toBeOnTheScreen();
  });

  test('a failed migration can be retried until it succeeds', async () => {
    const phone = createTestPhone();
    const endFailure = failStatements(phone, /CREATE TABLE/);
    await renderApp(phone);

    await pressControl('Try again');
    expect(getHeading(ERROR_TITLE)).toBeOnTheScreen();
    endFailure();
    await pressControl('Try again');

    expect(getControl('Get started')).toBeOnTheScreen();
  });

  test('a database from a newer version asks for an update and keeps its data and reminders', async () => {
    expectConsoleError(/user_version/);
    const phone = await createFamilyPhone();
    const { sqlite } = phone.database;
    await phone.enableMoments('bath');
    sqlite.exec(`PRAGMA user_version = ${DATABASE_VERSION + 1}`);

    await renderApp(phone);

    expect(getHeading('Please update Pipit')).toBeOnTheScreen();
    expect(sqlite.get('PRAGMA user_version')).toEqual({ user_version: DATABASE_VERSION + 1 });
    expect(sqlite.all('SELECT name FROM child')).toEqual([{ name: 'Mia' }]);
    expect(await phone.reminders.listScheduled()).toHaveLength(1);
  });
});

describe('splash screen', () => {
  /** Launches the app, and returns for each call of `hide` whether `text` was rendered by then. */
  async function recordVisibilityAtHide(phone, text: string) {
    SplashScreen.hide.mockImplementation(() => screen.queryByText(text) !== null);
    await renderApp(phone);
    return SplashScreen.hide.mock.results.map(({ value }) => value);
  }

  afterEach(() => SplashScreen.hide.mockReset());

  test.each([
    ['Welcome', createTestPhone, 'Get started'],
    ['Today', createFamilyPhone, 'Mia’s day'],
  ])('is hidden only once %s has rendered', async (_screenName, createPhone, text) => {
    expect(await recordVisibilityAtHide(await createPhone(), text)).toEqual([true]);
  });

  test('is hidden only once the launch error has rendered', async () => {
    const phone = createTestPhone();
    failStatements(phone, /CREATE TABLE/);

    expect(await recordVisibilityAtHide(phone, ERROR_TITLE)).toEqual([true]);
  });
});
