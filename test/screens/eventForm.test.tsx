import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { createFamilyPhone, failWrites } from '../support/familyPhone';
import {
  enterText,
  getControl,
  getHeading,
  pickDateTime,
  pressControl,
  pressControlsConcurrently,
  renderApp,
  renderAppWithFamily,
  runAndFlush,
  TAB_ROLE,
} from '../support/renderApp';
import {
  EMPTY_LOG_MESSAGE,
  listAnnouncements,
  listEventLabels,
  listHeadings,
  listLabels,
  SAVE_ERROR_TITLE,
} from '../support/screenText';

const NOTE_LABEL = 'Note (optional)';

async function openNewEvent() {
  const phone = await renderAppWithFamily('/log', { now: '2027-01-10 15:00' });
  await pressControl('Add past event');
  return phone;
}

async function openSavedPee(localDate = '2027-01-10') {
  const phone = await createFamilyPhone({ now: '2027-01-10 15:00' });
  await phone.insertEventsAt(`${localDate} 09:00`, ['pee']);
  await renderApp(phone, '/log');
  await pressControl('Pee, 9:00 AM, Home');
  return phone;
}

describe('edit', () => {
  test('saves the type, time, place and trimmed note to the timeline', async () => {
    const phone = await openSavedPee();

    await pressControl('Poop', 'radio');
    await pickDateTime(phone, 'Time', '12:15');
    await pressControl('Out', 'radio');
    await enterText(NOTE_LABEL, '  At the park ');
    await pressControl('Save');

    expect(listEventLabels()).toEqual(['Poop, 12:15 PM, Out · At the park']);
  });

  test('saves a note on a 10-day-old event', async () => {
    await openSavedPee('2026-12-31');

    await enterText(NOTE_LABEL, 'At grandma’s');
    await pressControl('Save');

    expect(listEventLabels()).toEqual(['Pee, 9:00 AM, Home · At grandma’s']);
  });
});

describe('delete', () => {
  test('removes the event and its star after confirmation', async () => {
    await openSavedPee();

    await pressControl('Delete event');
    await pressControl('Delete');

    expect(screen.getByText(EMPTY_LOG_MESSAGE)).toBeOnTheScreen();
    await pressControl('Today', TAB_ROLE);
    expect(getControl('Rewards, 0 stars')).toBeOnTheScreen();
  });

  test('keeps the event when the confirmation is cancelled', async () => {
    await openSavedPee();

    await pressControl('Delete event');
    await pressControl('Cancel');
    await pressControl('Close');

    expect(listEventLabels()).toEqual(['Pee, 9:00 AM, Home']);
  });

  test('does not ask about unsaved changes', async () => {
    await openSavedPee();
    await enterText(NOTE_LABEL, 'Unsaved');

    await pressControl('Delete event');
    await pressControl('Delete');

    expect(screen.getByText(EMPTY_LOG_MESSAGE)).toBeOnTheScreen();
  });

  test('shows an error and keeps the form open when the write fails', async () => {
    failWrites(await openSavedPee());

    await pressControl('Delete event');
    await pressControl('Delete');

    expect(screen.getByText(SAVE_ERROR_TITLE)).toBeOnTheScreen();
    expect(getHeading('Edit event')).toBeOnTheScreen();
  });
});

describe('add', () => {
  test.each([
    ['15 min ago', ['Date, Today', 'Time, 12:15 AM']],
    ['1 hour ago', ['Date, Yesterday', 'Time, 11:30 PM']],
    ['Yesterday', ['Date, Yesterday', 'Time, 12:30 AM']],
  ])('"%s" at 00:30 selects %j', async (name, expectedLabels) => {
    await renderAppWithFamily('/event/new', { now: '2027-01-10 00:30' });

    await pressControl(name);

    expect(listLabels(/^(Date|Time), /)).toEqual(expectedLabels);
  });

  test('accepts the morning of the seventh date back', async () => {
    const phone = await openNewEvent();

    await pickDateTime(phone, 'Date', '2027-01-03');
    await pickDateTime(phone, 'Time', '08:00');
    await pressControl('Save');

    expect(getHeading('Sun, Jan 3')).toBeOnTheScreen();
    expect(listEventLabels()).toEqual(['Pee, 8:00 AM, Home']);
  });

  test('saves one event on a double tap', async () => {
    await openNewEvent();

    await pressControlsConcurrently('Save', 'Save');

    expect(listEventLabels()).toEqual(['Pee, 3:00 PM, Home']);
  });

  test('Save and add another saves once when it is pressed again after the write', async () => {
    await openNewEvent();

    await pressControl('Save and add another');
    await pressControl('Save and add another');
    await pressControl('Close');

    expect(listEventLabels()).toEqual(['Pee, 3:00 PM, Home']);
  });

  test('Save closes the untouched form after Save and add another without a duplicate', async () => {
    await openNewEvent();
    await pressControl('Save and add another');

    await pressControl('Save');

    expect(screen).toHavePathname('/log');
    expect(listEventLabels()).toEqual(['Pee, 3:00 PM, Home']);
  });

  test('Save and add another keeps the date and the place, and clears the note', async () => {
    const phone = await openNewEvent();
    await pressControl('Yesterday');
    await pressControl('Out', 'radio');
    await pickDateTime(phone, 'Time', '09:30');
    await enterText(NOTE_LABEL, 'Daycare');

    await pressControl('Save and add another');
    await pressControl('Poop', 'radio');
    await pickDateTime(phone, 'Time', '11:00');
    await pressControl('Save');

    expect(listHeadings()).toEqual(['Log', 'Yesterday']);
    expect(listEventLabels()).toEqual(['Poop, 11:00 AM, Out', 'Pee, 9:30 AM, Out · Daycare']);
  });
});

describe('errors', () => {
  const FUTURE_ERROR = 'That’s in the future. Pick a time that has already passed.';

  async function saveFutureEvent() {
    const phone = await openNewEvent();
    await enterText(NOTE_LABEL, 'After lunch');
    await pickDateTime(phone, 'Time', '15:01');
    await pressControl('Save');
    return phone;
  }

  test('a future time shows and announces an error, and keeps the typed note', async () => {
    await saveFutureEvent();

    expect(screen.getByRole('alert')).toHaveTextContent(FUTURE_ERROR);
    expect(listAnnouncements()).toEqual([FUTURE_ERROR]);
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('After lunch');
  });

  test('a second blocked save announces the error again', async () => {
    await saveFutureEvent();

    await pressControl('Save');

    expect(listAnnouncements()).toEqual([FUTURE_ERROR, FUTURE_ERROR]);
  });

  test('changing the time clears its error', async () => {
    await saveFutureEvent();

    await pressControl('15 min ago');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the time is validated against the clock at the time of saving', async () => {
    const phone = await openNewEvent();
    await pickDateTime(phone, 'Date', '2027-01-03');

    await runAndFlush(() => phone.clock.setWallClock('2027-01-11 00:00'));
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Jan 4 or later/);
  });

  test('a note of 200 characters is saved', async () => {
    await openNewEvent();

    await enterText(NOTE_LABEL, 'a'.repeat(200));
    await pressControl('Save');

    expect(listEventLabels()).toEqual([`Pee, 3:00 PM, Home · ${'a'.repeat(200)}`]);
  });

  test('a note of 201 characters is kept, shows an error and disables saving', async () => {
    await openNewEvent();

    await enterText(NOTE_LABEL, 'a'.repeat(201));

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('a'.repeat(201));
    expect(screen.getByRole('alert')).toHaveTextContent('Use 200 characters or fewer.');
    expect(getControl('Save')).toBeDisabled();
    expect(getControl('Save and add another')).toBeDisabled();
  });

  test('a failed write keeps the typed note for another attempt', async () => {
    const endFailure = failWrites(await openNewEvent());
    await enterText(NOTE_LABEL, 'After lunch');

    await pressControl('Save');
    expect(screen.getByText(SAVE_ERROR_TITLE)).toBeOnTheScreen();
    endFailure();
    await pressControl('Save');

    expect(listEventLabels()).toEqual(['Pee, 3:00 PM, Home · After lunch']);
  });
});

describe('discard guard', () => {
  test('Close after Save and add another does not ask', async () => {
    await openNewEvent();
    await enterText(NOTE_LABEL, 'Daycare');
    await pressControl('Save and add another');

    await pressControl('Close');

    expect(listEventLabels()).toEqual(['Pee, 3:00 PM, Home · Daycare']);
  });

  test('Keep editing keeps the typed note', async () => {
    await openSavedPee();
    await enterText(NOTE_LABEL, 'Unsaved');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Unsaved');
  });

  test('Discard leaves the event unchanged', async () => {
    await openSavedPee();
    await enterText(NOTE_LABEL, 'Unsaved');

    await pressControl('Close');
    await pressControl('Discard');

    expect(listEventLabels()).toEqual(['Pee, 9:00 AM, Home']);
  });

  test('a back action from the system asks too', async () => {
    await openSavedPee();
    await pressControl('Poop', 'radio');

    await runAndFlush(() => router.back());

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });
});
