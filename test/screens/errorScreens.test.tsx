import { screen } from 'expo-router/testing-library';

import { expectConsoleError } from '../support/consoleGuard';
import { getGroup, getHeading, pressControl, renderAppWithFamily } from '../support/renderApp';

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
