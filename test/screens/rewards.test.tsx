import { screen } from 'expo-router/testing-library';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';

import { createFamilyPhone } from '../support/familyPhone';
import {
  advanceTimers,
  getGroup,
  pressControl,
  pressControlsConcurrently,
  renderApp,
  renderAppWithFamily,
} from '../support/renderApp';
import { listAnnouncements, listLabels } from '../support/screenText';

describe('Rewards', () => {
  test('lists six locked badges with their conditions for a new family', async () => {
    await renderAppWithFamily();

    await pressControl('Rewards, 0 stars');

    expect(listLabels(/, Locked, /)).toEqual([
      'First pee, Locked, Log a pee in the potty',
      'First poop, Locked, Log a poop in the potty',
      'Three in a day, Locked, 3 successes in one day · 0 of 3',
      'First dry night, Locked, Log a dry night',
      'Five days, Locked, Finish 5 days · 0 of 5',
      'Program complete, Locked, Finish Day 14 · 0 of 14',
    ]);
  });

  describe('after 2 done days and 3 successes', () => {
    beforeEach(async () => {
      const phone = await createFamilyPhone();
      await phone.completePastDays(2);
      await phone.insertEventsAt('2027-01-09 10:00', ['poop']);
      await phone.insertEventsAt('2027-01-10 10:00', ['pee', 'pee', 'accident_pee']);
      await renderApp(phone, '/rewards');
    });

    test('shows the star total', () => {
      expect(getGroup(/^9 stars so far/)).toBeOnTheScreen();
    });

    test('shows the date of each earned badge', () => {
      expect(listLabels(/, Earned /)).toEqual([
        'First pee, Earned Jan 10',
        'First poop, Earned Jan 9',
      ]);
    });

    test('shows the progress of locked badges', () => {
      expect(getGroup(/^Three in a day, Locked, .* 2 of 3$/)).toBeOnTheScreen();
      expect(getGroup(/^Five days, Locked, .* 2 of 5$/)).toBeOnTheScreen();
    });
  });
});

describe('celebration', () => {
  test('shows and announces a new badge', async () => {
    await renderAppWithFamily();

    await pressControl('Poop');

    expect(screen.getByText('New badge')).toBeOnTheScreen();
    expect(screen.getByText('First poop')).toBeOnTheScreen();
    expect(listAnnouncements()).toEqual([expect.stringContaining('First poop')]);
  });

  test('names both badges that one tap earns', async () => {
    await renderAppWithFamily();
    await pressControlsConcurrently('Pee', 'Pee');

    await pressControl('Poop');

    expect(screen.getByText(/First poop/)).toBeOnTheScreen();
    expect(screen.getByText(/Three in a day/)).toBeOnTheScreen();
  });

  test('follows the fifth done day', async () => {
    const phone = await createFamilyPhone();
    await phone.completePastDays(4);
    await renderApp(phone);

    await pressControl('Mark day done');

    expect(screen.getByText('Five days')).toBeOnTheScreen();
  });

  test('ends without a tap', async () => {
    await renderAppWithFamily();
    await pressControl('Poop');

    await advanceTimers(5000);

    expect(screen.queryByText('New badge')).toBeNull();
  });

  test('does not repeat for a badge from an earlier launch', async () => {
    const phone = await createFamilyPhone();
    await phone.insertEventsAt('2027-01-09 10:00', ['poop']);
    await renderApp(phone);

    await pressControl('Poop');

    expect(screen.queryByText('New badge')).toBeNull();
  });

  test('ends on Undo, which locks the badge again', async () => {
    await renderAppWithFamily();
    await pressControl('Poop');

    await pressControl('Undo');

    expect(screen.queryByText('New badge')).toBeNull();
    await pressControl('Rewards, 0 stars');
    expect(getGroup(/^First poop, Locked/)).toBeOnTheScreen();
  });

  test('repeats for the first poop after an undone one', async () => {
    await renderAppWithFamily();
    await pressControl('Poop');
    await pressControl('Undo');
    await advanceTimers(5000);

    await pressControl('Poop');

    expect(screen.getByText('First poop')).toBeOnTheScreen();
  });
});

describe('confetti', () => {
  afterEach(() => useReducedMotion.mockReturnValue(true));

  test.each([
    { reducesMotion: false, expectedCount: 1 },
    { reducesMotion: true, expectedCount: 0 },
  ])(
    'mounts $expectedCount times when reduced motion is $reducesMotion',
    async ({ reducesMotion, expectedCount }) => {
      useReducedMotion.mockReturnValue(reducesMotion);
      await renderAppWithFamily();

      await pressControl('Poop');

      expect(screen.UNSAFE_queryAllByType(ConfettiCannon).length).toBe(expectedCount);
    },
  );
});
