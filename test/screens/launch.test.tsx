import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';

import { DATABASE_VERSION } from '@/db/migrations';

import { expectConsoleError } from '../support/consoleGuard';
import { createDeferred } from '../support/deferred';
import { createFamilyPhone, failStatements } from '../support/familyPhone';
import {
  enterText,
  getControl,
  getGroup,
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
  const ERROR_TITLE = 'Pipit couldn’t open your data';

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

describe('crash', () => {
  beforeEach(async () => {
    expectConsoleError(/Render failed/);
    const phone = await renderAppWithFamily();
    phone.services.DateTimePicker.mockImplementation(() => {
      throw new Error('Render failed');
    });
    await pressControl('Routine moments');
    await pressControl(/^Bedtime, /);
  });

  test('a render error shows the crash screen without the error’s text', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(/Render failed/)).toBeNull();
  });

  test('Try again returns to a working app', async () => {
    await pressControl('Try again');
    await pressControl('Pee');

    expect(getGroup('1 Success')).toBeOnTheScreen();
  });
});

describe('not found', () => {
  test.each([
    ['an unknown path', '/unknown'],
    ['an unknown script', '/script/unknown'],
    ['an unknown guide', '/guide/unknown'],
    ['a deleted event', '/event/unknown'],
    ['a deleted moment', '/moment/unknown'],
    ['a locked day', '/today/day/5'],
    ['the summary of an unfinished program', '/today/summary'],
  ])('a link to %s shows the not-found screen, which leads to Today', async (_, url) => {
    await renderAppWithFamily(url);
    expect(getHeading('This page has flown off')).toBeOnTheScreen();

    await pressControl('Go back');

    expect(getHeading('Mia’s day')).toBeOnTheScreen();
  });
});

describe('a notification tap', () => {
  async function openScreens(urls: string[]) {
    const phone = await renderAppWithFamily();
    for (const url of urls) await runAndFlush(() => router.navigate(url));
    return phone;
  }

  /** Hidden elements count, so that a second copy of Today in the history fails the assertion. */
  function expectOnlyToday() {
    expect(getHeading('Mia’s day')).toBeOnTheScreen();
    expect(screen.getAllByText('Mia’s day', { includeHiddenElements: true }).length).toBe(1);
    expect(router.canDismiss()).toBe(false);
    expect(screen).toHavePathname('/today');
  }

  test.each([
    ['Today', []],
    ['another tab', ['/coach']],
    ['Program', ['/today/program']],
    ['another tab while Program is open', ['/today/program', '/log']],
    ['a page of Settings', ['/settings', '/settings/privacy']],
    ['a script above Program', ['/today/program', '/script/accidents']],
    ['an unchanged form above another tab', ['/log', '/event/new']],
  ])('opens Today from %s', async (_, urls) => {
    const phone = await openScreens(urls);

    await runAndFlush(phone.reminders.emitTap);

    expectOnlyToday();
  });

  test('opens Today a second time', async () => {
    const phone = await openScreens(['/coach']);
    await runAndFlush(phone.reminders.emitTap);
    await pressControl('All days');
    await pressControl('Log', TAB_ROLE);

    await runAndFlush(phone.reminders.emitTap);

    expectOnlyToday();
  });

  test('opens Today from a screen that a link launched', async () => {
    const phone = await renderAppWithFamily('/script/accidents');

    await runAndFlush(phone.reminders.emitTap);

    expectOnlyToday();
  });

  test('that launches the app opens Today instead of the last tab', async () => {
    const phone = await renderAppWithFamily();
    await pressControl('Coach', TAB_ROLE);
    screen.unmount();

    phone.reminders.emitTap();
    await renderApp(phone);

    expectOnlyToday();
  });

  test('leaves Welcome open before setup', async () => {
    const phone = createTestPhone();
    await renderApp(phone);

    await runAndFlush(phone.reminders.emitTap);

    expect(getControl('Get started')).toBeOnTheScreen();
  });

  describe('on a form with unsaved text', () => {
    beforeEach(async () => {
      const phone = await openScreens(['/log', '/event/new']);
      await enterText('Note (optional)', 'Unsaved');
      await runAndFlush(phone.reminders.emitTap);
    });

    test('keeps the text after Keep editing', async () => {
      await pressControl('Keep editing');

      expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Unsaved');
    });

    test('opens Today after Discard', async () => {
      await pressControl('Discard');

      expectOnlyToday();
    });
  });
});
