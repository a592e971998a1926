import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import {
  enterText,
  getControl,
  getHeading,
  pressControl,
  renderApp,
  renderAppWithFamily,
  runAndFlush,
  TAB_ROLE,
} from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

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
