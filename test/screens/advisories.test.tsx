import { screen } from 'expo-router/testing-library';

import { getContent } from '@/data/content';

import { createFamilyPhone } from '../support/familyPhone';
import {
  getHeading,
  pressControl,
  relaunchApp,
  renderApp,
  runAndFlush,
} from '../support/renderApp';

const { cards } = getContent('en');

describe('no-poop card', () => {
  async function renderWithoutPoop() {
    const phone = await createFamilyPhone();
    for (const day of ['07', '08', '09'])
      await phone.insertEventsAt(`2027-01-${day} 10:00`, ['pee']);
    await renderApp(phone);
    expect(getHeading(cards.noPoop.title)).toBeOnTheScreen();
    return phone;
  }

  test('links to the pediatrician guide', async () => {
    await renderWithoutPoop();

    await pressControl('When to call');

    expect(getHeading('When to call the pediatrician')).toBeOnTheScreen();
  });

  test('closes when a poop in a diaper is logged', async () => {
    await renderWithoutPoop();

    await pressControl('More');
    await pressControl('Poop in diaper');

    expect(screen.queryByText(cards.noPoop.title)).toBeNull();
  });

  test('closes when a missed poop is added from it', async () => {
    await renderWithoutPoop();

    await pressControl('Add a missed poop');
    await pressControl('Yesterday');
    await pressControl('Save');

    expect(getHeading('Mia’s day')).toBeOnTheScreen();
    expect(screen.queryByText(cards.noPoop.title)).toBeNull();
  });

  test('is dismissed for one date only', async () => {
    const phone = await renderWithoutPoop();

    await pressControl('Dismiss');
    expect(screen.queryByText(cards.noPoop.title)).toBeNull();
    await runAndFlush(() => phone.clock.setWallClock('2027-01-11 00:00'));

    expect(getHeading(cards.noPoop.title)).toBeOnTheScreen();
  });
});

describe('regression card', () => {
  /** Accidents of 1, 1, 1 and 4 after Day 7, with one `successType` on each earlier date. */
  async function renderWithRegression(successType = 'poop') {
    const phone = await createFamilyPhone();
    await phone.completePastDays(7);
    for (const day of ['07', '08', '09']) {
      await phone.insertEventsAt(`2027-01-${day} 10:00`, ['accident_pee', successType]);
    }
    await phone.insertEventsAt('2027-01-10 10:00', Array(4).fill('accident_pee'));
    await renderApp(phone);
    return phone;
  }

  test('links to the Regression script', async () => {
    await renderWithRegression();
    expect(getHeading(cards.regression.title)).toBeOnTheScreen();

    await pressControl('Script: Regression');

    expect(getHeading('Regression')).toBeOnTheScreen();
  });

  test('stays dismissed after a restart on the next date', async () => {
    const phone = await renderWithRegression();

    await pressControl('Dismiss');
    phone.clock.setWallClockSilently('2027-01-11 08:00');
    await relaunchApp(phone);

    expect(screen.queryByText(cards.regression.title)).toBeNull();
  });

  test('appears only after the no-poop card is dismissed', async () => {
    await renderWithRegression('pee');
    expect(screen.queryByText(cards.regression.title)).toBeNull();

    await pressControl('Dismiss');

    expect(getHeading(cards.regression.title)).toBeOnTheScreen();
  });
});
