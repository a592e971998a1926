import { screen } from 'expo-router/testing-library';

import { getContent } from '@/data/content';

import { createFamilyPhone } from '../support/familyPhone';
import {
  getControl,
  getGroup,
  getHeading,
  pressControl,
  pressControlsConcurrently,
  queryControl,
  relaunchApp,
  renderApp,
  renderAppWithFamily,
  runAndFlush,
} from '../support/renderApp';
import {
  expectContentLines,
  getEnglishCard,
  getEnglishScript,
  listLabels,
} from '../support/screenText';

const { cards } = getContent('en');

describe('day card', () => {
  test('shows the Focus, Normal and Don’t-worry sections', async () => {
    const { focus, steps, normal, dontWorry } = getEnglishCard(1);

    await renderAppWithFamily();

    expectContentLines([focus, ...steps, ...normal, ...dontWorry]);
  });

  test('shows the night tip with night training', async () => {
    await renderAppWithFamily('/', { profile: { nightTraining: true } });

    expectContentLines([getEnglishCard(1).nightTip]);
  });

  test('has no night tip without night training', async () => {
    await renderAppWithFamily('/', { profile: { nightTraining: false } });

    expect(screen.queryByText(getEnglishCard(1).nightTip)).toBeNull();
  });

  test('shows a name with Markdown and template characters as typed', async () => {
    const name = '**Mi_a_** <b>&"$& {{name}}';
    const step = getEnglishCard(1).steps.find((line) => line.includes('{{name}}'));

    await renderAppWithFamily('/', { profile: { name } });

    expect(getHeading(`${name}’s day`)).toBeOnTheScreen();
    expect(screen.getByText(step.replace('{{name}}', () => name))).toBeOnTheScreen();
  });

  test('links to its related script', async () => {
    const { title } = getEnglishScript(getEnglishCard(1).scriptId);
    await renderAppWithFamily();

    await pressControl(`Handy today: ${title}`);

    expect(getHeading(title)).toBeOnTheScreen();
  });
});

describe('before a future start', () => {
  const options = { now: '2027-01-10 15:00', profile: { startDate: '2027-01-16' } };

  test('logging works', async () => {
    await renderAppWithFamily('/', options);

    await pressControl('Pee');

    expect(getGroup('1 Success')).toBeOnTheScreen();
  });

  test('Today links to the Getting ready guide', async () => {
    await renderAppWithFamily('/', options);

    await pressControl('Getting ready');

    expect(getHeading('Getting ready')).toBeOnTheScreen();
  });

  test('Mark day done appears on the start date', async () => {
    const phone = await renderAppWithFamily('/', options);

    await runAndFlush(() => phone.clock.setWallClock('2027-01-16 00:00'));

    expect(getControl('Mark day done')).toBeOnTheScreen();
    expect(screen.queryByText(/^You start on/)).toBeNull();
  });
});

describe('date change', () => {
  test('midnight resets today’s tallies and keeps the star total', async () => {
    const phone = await renderAppWithFamily('/', { now: '2027-01-10 23:59' });
    await pressControlsConcurrently('Pee', 'Accident');

    await runAndFlush(() => phone.clock.setWallClock('2027-01-11 00:00'));

    expect(listLabels(/^\d+ (Success|Accident|Star)/)).toEqual([
      '0 Successes',
      '0 Accidents',
      '0 Stars today',
    ]);
    expect(getControl('Rewards, 1 star')).toBeOnTheScreen();
  });

  test('returning to the foreground on a later date resets today’s tallies', async () => {
    const phone = await renderAppWithFamily();
    await pressControl('Pee');

    phone.clock.setWallClockSilently('2027-01-11 07:00');
    await runAndFlush(phone.emitForeground);

    expect(getGroup('0 Successes')).toBeOnTheScreen();
  });
});

describe('next moment', () => {
  async function renderWithMoments(now: string, promptAnswer = 'granted') {
    const phone = await createFamilyPhone({ now });
    phone.reminders.setPromptAnswer(promptAnswer);
    await phone.enableMoments('wake', 'bath');
    await renderApp(phone);
    return phone;
  }

  test('is the first enabled moment after the current time', async () => {
    await renderWithMoments('2027-01-10 15:00');

    expect(getControl('Next: Before bath, 6:30 PM')).toBeOnTheScreen();
  });

  test('becomes tomorrow’s first once the last has passed', async () => {
    const phone = await renderWithMoments('2027-01-10 18:30');

    await runAndFlush(() => phone.clock.setWallClock('2027-01-10 18:31'));

    expect(getControl('Next: Wake-up, Tomorrow · 7:00 AM')).toBeOnTheScreen();
  });

  test('is marked silent without the permission', async () => {
    await renderWithMoments('2027-01-10 15:00', 'denied');

    expect(getControl('Next: Before bath, 6:30 PM · Silent')).toBeOnTheScreen();
  });

  test('is a link to Routine moments when none is on', async () => {
    await renderAppWithFamily();

    await pressControl('Choose when to be reminded');

    expect(getHeading('Routine moments')).toBeOnTheScreen();
  });
});

describe('pause', () => {
  async function renderPausedProgram() {
    const phone = await createFamilyPhone();
    await phone.completePastDays(2);
    await phone.enableMoments('bath');
    await renderApp(phone);
    await pressControl('Take a break');
    await pressControl('Start the break');
    return phone;
  }

  test('replaces the day card and cancels the reminders', async () => {
    const phone = await renderPausedProgram();

    expect(getHeading(cards.paused.title)).toBeOnTheScreen();
    expect(queryControl('Mark day done')).toBeNull();
    expect(await phone.reminders.listScheduled()).toEqual([]);
  });

  test('does not start when the confirmation is cancelled', async () => {
    await renderAppWithFamily();

    await pressControl('Take a break');
    await pressControl('Cancel');

    expect(getHeading('Day 1 of 14')).toBeOnTheScreen();
  });

  test('leaves logging available', async () => {
    await renderPausedProgram();

    await pressControl('Pee');

    expect(getGroup('1 Success')).toBeOnTheScreen();
  });

  test('Resume after a restart restores the day and the reminders', async () => {
    const phone = await renderPausedProgram();
    await relaunchApp(phone);

    await pressControl('Resume');

    expect(getHeading('Day 3 of 14')).toBeOnTheScreen();
    expect(phone.reminders.listRemindersDueAt('18:30')).toHaveLength(1);
  });
});
