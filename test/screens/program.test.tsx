import { screen } from 'expo-router/testing-library';

import { createFamilyPhone, failWrites } from '../support/familyPhone';
import {
  advanceTimers,
  getControl,
  getGroup,
  getHeading,
  pressControl,
  pressControlsConcurrently,
  queryControl,
  renderApp,
  renderAppWithFamily,
  runAndFlush,
  TAB_ROLE,
} from '../support/renderApp';
import {
  expectContentLines,
  getEnglishCard,
  listLabels,
  SAVE_ERROR_TITLE,
} from '../support/screenText';

async function renderWithDoneDays(dayCount: number, initialUrl = '/') {
  const phone = await createFamilyPhone({ now: '2027-01-10 15:00' });
  await phone.completePastDays(dayCount);
  await renderApp(phone, initialUrl);
  return phone;
}

describe('Mark day done', () => {
  test('shows the next day at once and awards 3 stars', async () => {
    await renderAppWithFamily();

    await pressControl('Mark day done');

    expect(screen.getByText('Day 1 done')).toBeOnTheScreen();
    expect(screen.getByText(getEnglishCard(2).focus)).toBeOnTheScreen();
    expect(getGroup('3 Stars today')).toBeOnTheScreen();
  });

  test('completes one day on a double tap', async () => {
    await renderAppWithFamily();

    await pressControlsConcurrently('Mark day done', 'Mark day done');

    expect(getHeading('Day 2 of 14')).toBeOnTheScreen();
    expect(getControl('Rewards, 3 stars')).toBeOnTheScreen();
  });

  test('is replaced by a line of text until the next date', async () => {
    const phone = await renderAppWithFamily();

    await pressControl('Mark day done');

    expect(queryControl('Mark day done')).toBeNull();
    expect(screen.getByText('You can mark this day done tomorrow.')).toBeOnTheScreen();
    await runAndFlush(() => phone.clock.setWallClock('2027-01-11 00:00'));
    expect(getControl('Mark day done')).toBeOnTheScreen();
  });

  test('shows an error and keeps the day when the write fails', async () => {
    const phone = await renderAppWithFamily();
    failWrites(phone);

    await pressControl('Mark day done');

    expect(screen.getByText(SAVE_ERROR_TITLE)).toBeOnTheScreen();
    expect(getHeading('Day 1 of 14')).toBeOnTheScreen();
    expect(getControl('Rewards, 0 stars')).toBeOnTheScreen();
  });
});

describe('day variant', () => {
  test('five days without opening the app leave Day 4 current', async () => {
    const phone = await createFamilyPhone();
    await phone.completePastDays(3);

    phone.clock.setWallClock('2027-01-15 09:00');
    await renderApp(phone);

    expect(getHeading('Day 4 of 14')).toBeOnTheScreen();
  });

  test('Go slower shows the slower card of the same day', async () => {
    await renderAppWithFamily();

    await pressControl('Go slower');

    expect(screen.getByText(getEnglishCard(1, 'slower').focus)).toBeOnTheScreen();
  });

  test('Back to the usual pace restores the standard card, without Repeat', async () => {
    await renderAppWithFamily();
    await pressControl('Go slower');

    await pressControl('Back to the usual pace');

    expect(screen.getByText(getEnglishCard(1).focus)).toBeOnTheScreen();
    expect(queryControl('Repeat this day')).toBeNull();
  });

  test('Repeat keeps the day for one more date, also on a double tap', async () => {
    await renderAppWithFamily();
    await pressControl('Go slower');

    await pressControlsConcurrently('Repeat this day', 'Repeat this day');

    expect(getHeading('Day 1 of 14')).toBeOnTheScreen();
    expect(screen.getByText('You can mark this day done tomorrow.')).toBeOnTheScreen();
    expect(queryControl('Repeat this day')).toBeNull();
  });

  test('Repeat is offered again on the next date', async () => {
    const phone = await renderAppWithFamily();
    await pressControl('Go slower');
    await pressControl('Repeat this day');

    await runAndFlush(() => phone.clock.setWallClock('2027-01-11 08:00'));

    expect(getControl('Repeat this day')).toBeOnTheScreen();
  });
});

describe('Program', () => {
  test('lists all 14 days with their status', async () => {
    await renderWithDoneDays(2);

    await pressControl('All days');

    expect(getControl(/^Day 1, .*, Done · Jan 8$/)).toBeOnTheScreen();
    expect(getControl(/^Day 2, .*, Done · Jan 9$/)).toBeOnTheScreen();
    expect(getControl(/^Day 3, .*, Current$/)).toBeOnTheScreen();
    expect(screen.getAllByText('Locked')).toHaveLength(11);
  });

  test('marks a repeated day', async () => {
    await renderAppWithFamily();
    await pressControl('Go slower');
    await pressControl('Repeat this day');

    await pressControl('All days');

    expect(getControl(/^Day 1, .*, Repeated$/)).toBeOnTheScreen();
  });

  test('opens a done day read-only', async () => {
    await renderWithDoneDays(2, '/today/program');

    await pressControl(/^Day 1, /);

    expectContentLines([getEnglishCard(1).focus, ...getEnglishCard(1).steps]);
    expect(queryControl(/Mark day done|Go slower|Repeat this day/)).toBeNull();
  });

  test('returns to Today from the current day', async () => {
    await renderWithDoneDays(2, '/today/program');

    await pressControl(/^Day 3, /);

    expect(getControl('Mark day done')).toBeOnTheScreen();
  });

  test('has no button for a locked day', async () => {
    await renderAppWithFamily('/today/program');

    expect(screen.getAllByRole('button', { name: /^Day \d+, / })).toHaveLength(1);
  });

  test('labels a locked day with its number, title and status', async () => {
    await renderAppWithFamily('/today/program');

    expect(getGroup(`Day 2, ${getEnglishCard(2).title}, Locked`)).toBeOnTheScreen();
  });

  test('closes when the Today tab is pressed', async () => {
    await renderAppWithFamily();
    await pressControl('All days');

    await pressControl('Today', TAB_ROLE);
    await advanceTimers(100);

    expect(getHeading('Mia’s day')).toBeOnTheScreen();
  });
});

describe('after Day 14', () => {
  test('the Maintenance card replaces the day card', async () => {
    await renderWithDoneDays(13);

    await pressControl('Mark day done');

    expect(getHeading('Maintenance')).toBeOnTheScreen();
    expect(screen.queryByText(/^Day \d+ of 14$/)).toBeNull();
    expect(queryControl('Mark day done')).toBeNull();
  });

  test('the summary totals the program and reassures a family that is not there yet', async () => {
    const phone = await createFamilyPhone();
    await phone.completePastDays(14);
    await phone.insertEventsAt('2026-12-28 10:00', ['pee', 'accident_pee', 'accident_poop']);
    await phone.insertEventsAt('2027-01-09 10:00', ['poop', 'accident_pee']);
    await renderApp(phone);

    await pressControl('Program summary');

    expect(getHeading('Dec 27 – Jan 9')).toBeOnTheScreen();
    expect(listLabels(/^\d+ (Success|Accident|Star)/)).toEqual([
      '2 Successes',
      '3 Accidents',
      '44 Stars in all',
    ]);
    expect(getHeading(/^Not there yet/)).toBeOnTheScreen();
  });
});
