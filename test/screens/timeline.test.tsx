import { fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import { createFamilyPhone, failEventReads } from '../support/familyPhone';
import {
  getHeading,
  pressControl,
  renderApp,
  renderAppWithFamily,
  runAndFlush,
  TAB_ROLE,
} from '../support/renderApp';
import { listEventLabels, listHeadings } from '../support/screenText';

describe('timeline', () => {
  test('groups events by date, newest first', async () => {
    const phone = await createFamilyPhone();
    await phone.insertEventsAt('2027-01-10 14:00', ['poop']);
    await phone.insertEventsAt('2027-01-07 09:00', ['dry_check']);
    await phone.insertEventsAt('2027-01-09 23:30', ['night_wet']);
    await phone.insertEventsAt('2027-01-10 00:15', ['pee']);

    await renderApp(phone, '/log');

    expect(listHeadings()).toEqual(['Log', 'Today', 'Yesterday', 'Thu, Jan 7']);
    expect(listEventLabels()).toEqual([
      'Poop, 2:00 PM, Home',
      'Pee, 12:15 AM, Home',
      'Night wet, 11:30 PM, Home',
      'Dry check, 9:00 AM, Home',
    ]);
  });

  test('shows a date’s success rate', async () => {
    const phone = await createFamilyPhone();
    await phone.insertEventsAt('2027-01-10 09:00', [
      'pee',
      'poop',
      'accident_pee',
      'sit_no_result',
    ]);

    await renderApp(phone, '/log');

    expect(screen.getByText('2 of 3 in the potty · 67%')).toBeOnTheScreen();
  });

  test('shows "—" for a date with no success and no accident', async () => {
    const phone = await createFamilyPhone();
    await phone.insertEventsAt('2027-01-10 09:00', ['sit_no_result']);

    await renderApp(phone, '/log');

    expect(screen.getByText('Success rate —')).toBeOnTheScreen();
  });

  test('follows a change to the phone’s 24-hour setting on foreground', async () => {
    const phone = await createFamilyPhone();
    await phone.insertEventsAt('2027-01-10 14:05', ['pee']);
    await renderApp(phone, '/log');

    phone.deviceSettings.uses24HourClock = true;
    await runAndFlush(phone.emitForeground);

    expect(listEventLabels()).toEqual(['Pee, 14:05, Home']);
  });

  test('keeps an event’s date and time after a move from Chicago to Madrid', async () => {
    const phone = await renderAppWithFamily('/', {
      now: '2027-01-10 19:30',
      timeZone: 'America/Chicago',
    });
    await pressControl('Pee');

    await runAndFlush(() => phone.clock.setTimeZone('Europe/Madrid'));
    await pressControl('Log', TAB_ROLE);

    expect(getHeading('Yesterday')).toBeOnTheScreen();
    expect(listEventLabels()).toEqual(['Pee, 7:30 PM, Home']);
  });

  test('shows an event that was logged since its last visit', async () => {
    await renderAppWithFamily('/log');

    await pressControl('Today', TAB_ROLE);
    await pressControl('Poop');
    await pressControl('Log', TAB_ROLE);

    expect(listEventLabels()).toEqual(['Poop, 3:00 PM, Home']);
  });

  test('offers a retry instead of the empty state when loading fails', async () => {
    const phone = await renderAppWithFamily();
    await pressControl('Pee');
    const endFailure = failEventReads(phone);

    await pressControl('Log', TAB_ROLE);
    expect(getHeading('Couldn’t load your log')).toBeOnTheScreen();
    endFailure();
    await pressControl('Try again');

    expect(listEventLabels()).toEqual(['Pee, 3:00 PM, Home']);
  });
});

describe('timeline with 100 events on one date', () => {
  beforeEach(async () => {
    const phone = await createFamilyPhone();
    await phone.insertEventsAt('2027-01-10 08:00', Array(25).fill('accident_pee'));
    await phone.insertEventsAt('2027-01-10 09:00', Array(75).fill('pee'));
    await renderApp(phone, '/log');
  });

  // The test renderer has no layout, so the list never mounts the rows of a later page.
  function listLoadedEventIds() {
    return screen.UNSAFE_getByType(FlatList).props.data.flatMap(({ event }) => event?.id ?? []);
  }

  function scrollToEnd() {
    return runAndFlush(() => fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached'));
  }

  test('loads one page and mounts only a part of it', () => {
    expect(listLoadedEventIds().length).toBeLessThan(100);
    expect(listEventLabels().length).toBeLessThan(listLoadedEventIds().length);
  });

  test('rates the whole date before all of it is loaded', () => {
    expect(screen.getByText('75 of 100 in the potty · 75%')).toBeOnTheScreen();
  });

  test('loads each remaining event once at the end of the list', async () => {
    await scrollToEnd();
    await scrollToEnd();

    expect(listLoadedEventIds()).toHaveLength(100);
    expect(new Set(listLoadedEventIds()).size).toBe(100);
  });
});
