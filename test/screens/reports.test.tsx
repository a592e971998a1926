import { screen } from 'expo-router/testing-library';

import { createFamilyPhone, failEventReads } from '../support/familyPhone';
import {
  getControl,
  getGroup,
  getHeading,
  pressControl,
  renderApp,
  renderAppWithFamily,
  setSwitch,
} from '../support/renderApp';
import { getPrintedHtml, getSharedText, listLabels } from '../support/screenText';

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
    const endFailure = failEventReads(phone);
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
