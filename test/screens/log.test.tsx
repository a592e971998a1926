import { fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import { createFamilyPhone, failStatements } from '../support/familyPhone';
import {
  getControl,
  getGroup,
  getHeading,
  pressControl,
  renderApp,
  renderAppWithFamily,
  runAndFlush,
  setSwitch,
  TAB_ROLE,
} from '../support/renderApp';
import {
  getPrintedHtml,
  getSharedText,
  listEventLabels,
  listHeadings,
  listLabels,
} from '../support/screenText';

const EVENT_READ_PATTERN = /^\s*SELECT.*FROM events/s;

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
    const endFailure = failStatements(phone, EVENT_READ_PATTERN);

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

describe('Weekly', () => {
  async function openWeekly(phone) {
    await renderApp(phone, '/log');
    await pressControl('Weekly', 'radio');
  }

  async function openWeeklyWithAccidentPattern() {
    const phone = await createFamilyPhone();
    for (const wallClock of ['2027-01-07 10:05', '2027-01-08 10:20', '2027-01-09 10:50']) {
      await phone.insertEventsAt(wallClock, ['accident_pee']);
    }
    await openWeekly(phone);
    return phone;
  }

  test('shows an empty state when the last 7 dates have no events', async () => {
    const phone = await createFamilyPhone();
    await phone.insertEventsAt('2027-01-03 23:59', ['pee']);

    await openWeekly(phone);

    expect(screen.getByText(/^Nothing logged in the last 7 days/)).toBeOnTheScreen();
  });

  test('speaks each date of the chart, and distinguishes nothing logged from zero', async () => {
    const phone = await createFamilyPhone();
    await phone.insertEventsAt('2027-01-04 09:00', ['pee', 'accident_pee', 'accident_poop']);
    await phone.insertEventsAt('2027-01-08 09:00', ['sit_no_result']);
    await phone.insertEventsAt('2027-01-10 09:00', ['pee', 'poop', 'accident_pee']);

    await openWeekly(phone);

    expect(listLabels(/January \d+: /)).toEqual([
      'Monday, January 4: 1 success, 2 accidents',
      'Tuesday, January 5: Nothing logged',
      'Wednesday, January 6: Nothing logged',
      'Thursday, January 7: Nothing logged',
      'Friday, January 8: 0 successes, 0 accidents',
      'Saturday, January 9: Nothing logged',
      'Sunday, January 10: 2 successes, 1 accident',
    ]);
  });

  test('shows the pooled success rate', async () => {
    const phone = await createFamilyPhone();
    await phone.insertEventsAt('2027-01-09 09:00', ['pee']);
    await phone.insertEventsAt('2027-01-10 09:00', ['pee', ...Array(8).fill('accident_pee')]);

    await openWeekly(phone);

    expect(getGroup('20% Success rate · 2 of 10')).toBeOnTheScreen();
  });

  test('counts dry nights, which have no success rate', async () => {
    const phone = await createFamilyPhone();
    await phone.insertEventsAt('2027-01-09 06:30', ['night_dry']);
    await phone.insertEventsAt('2027-01-10 06:30', ['night_dry']);

    await openWeekly(phone);

    expect(getGroup('2 Dry nights')).toBeOnTheScreen();
    expect(getGroup('— Success rate')).toBeOnTheScreen();
  });

  test('shows the last poop, also one in a diaper', async () => {
    const phone = await createFamilyPhone();
    await phone.insertEventsAt('2027-01-08 09:00', ['poop']);
    await phone.insertEventsAt('2027-01-09 17:45', ['diaper_poop']);

    await openWeekly(phone);

    expect(screen.getByText('Yesterday, 5:45 PM')).toBeOnTheScreen();
  });

  test('offers a retry when loading fails', async () => {
    const phone = await renderAppWithFamily('/log');
    const endFailure = failStatements(phone, EVENT_READ_PATTERN);
    await pressControl('Weekly', 'radio');

    endFailure();
    await pressControl('Try again');

    expect(screen.getByText('Last poop logged')).toBeOnTheScreen();
  });

  test('offers an unnamed moment 15 minutes before recurring accidents', async () => {
    await openWeeklyWithAccidentPattern();

    await pressControl('Add a moment at 9:50 AM');

    expect(getControl('Time, 9:50 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name of the moment')).toHaveDisplayValue('');
  });

  test('schedules the suggested moment and stops suggesting it', async () => {
    const phone = await openWeeklyWithAccidentPattern();

    await pressControl('Add a moment at 9:50 AM');
    await pressControl('Before going out');
    await pressControl('Save');

    expect(phone.reminders.listRemindersDueAt('09:50')).toHaveLength(1);
    expect(getControl('Weekly', 'radio')).toBeChecked();
    expect(screen.queryByText('A pattern in your log')).toBeNull();
  });

  test('opens the summary for the pediatrician, also with an empty log', async () => {
    await openWeekly(await createFamilyPhone());

    await pressControl('Summary for the pediatrician');

    expect(getHeading('Potty log for Mia')).toBeOnTheScreen();
    expect(screen.getByText('No poop has been logged.')).toBeOnTheScreen();
  });
});

describe('summary for the pediatrician', () => {
  const NOTE = 'Hard stool <b>&"*';
  let phone;

  beforeEach(async () => {
    phone = await createFamilyPhone({ now: '2027-01-10 15:00' });
    await phone.insertEventsAt('2027-01-05 08:00', ['diaper_poop']);
    await phone.insertEventsAt('2027-01-10 07:00', ['night_dry', 'pee', 'pee', 'accident_pee']);
    await phone.actions.addPastEvent({
      type: 'poop',
      localDate: '2027-01-09',
      localTime: '10:00',
      place: 'home',
      note: NOTE,
    });
    await renderApp(phone, '/health-summary');
  });

  test('lists 14 dates and marks those with nothing logged', () => {
    expect(screen.getByText('3 years · Dec 28, 2026 – Jan 10, 2027')).toBeOnTheScreen();
    expect(
      getGroup(/^Sun, Jan 10: Pees in potty 2 .* Pee accidents 1 .* Night before dry$/),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('Nothing logged')).toHaveLength(11);
  });

  test('shows the time since the last poop', () => {
    expect(
      screen.getByText('Time since the last logged poop: 1 day and 5 hours (Jan 9, 10:00 AM).'),
    ).toBeOnTheScreen();
  });

  test('marks a longest gap that contains dates with nothing logged', () => {
    expect(
      screen.getByText(
        /^Longest gap between poops: 4 days and 2 hours .* Includes dates with nothing logged\.$/,
      ),
    ).toBeOnTheScreen();
  });

  test('leaves notes out by default', async () => {
    await pressControl('Share');
    await pressControl('Print');

    expect(screen.queryByText(/Hard stool/)).toBeNull();
    expect(getSharedText(phone)).not.toContain('Hard stool');
    expect(getPrintedHtml(phone)).not.toContain('Hard stool');
  });

  test('previews and shares included notes as typed', async () => {
    await setSwitch('Include my notes', true);
    await pressControl('Share');

    expect(screen.getByText(NOTE, { exact: false })).toBeOnTheScreen();
    expect(getSharedText(phone)).toContain(NOTE);
  });

  test('escapes included notes in the printed page', async () => {
    await setSwitch('Include my notes', true);
    await pressControl('Print');

    expect(getPrintedHtml(phone)).toContain('Hard stool &#60;b&#62;&#38;&#34;*');
  });
});
