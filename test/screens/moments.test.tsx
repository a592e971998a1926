import { screen } from 'expo-router/testing-library';

import { createFamilyPhone, failWrites } from '../support/familyPhone';
import {
  enterText,
  getControl,
  getHeading,
  getSwitchValues,
  openMoments,
  pickDateTime,
  pressControl,
  queryControl,
  renderApp,
  renderAppWithFamily,
  runAndFlush,
  setSwitch,
} from '../support/renderApp';
import { SAVE_ERROR_TITLE } from '../support/screenText';

const NAME_LABEL = 'Name of the moment';

describe('presets', () => {
  test('the six presets start off', async () => {
    await openMoments();

    expect(getSwitchValues()).toEqual({
      'Wake-up': false,
      'Before breakfast': false,
      'Before lunch': false,
      'Before dinner': false,
      'Before bath': false,
      Bedtime: false,
    });
  });

  test('a new time reschedules the reminder', async () => {
    const phone = await openMoments();
    await setSwitch('Before bath', true);

    await pickDateTime(phone, 'Before bath', '19:05');

    expect(getControl('Before bath, 7:05 PM')).toBeOnTheScreen();
    expect(await phone.reminders.listScheduled()).toMatchObject([{ time: '19:05' }]);
  });

  test('switching a moment off cancels only its reminder', async () => {
    const phone = await openMoments();
    await setSwitch('Before dinner', true);
    await setSwitch('Before bath', true);

    await setSwitch('Before bath', false);

    expect(await phone.reminders.listScheduled()).toMatchObject([
      { body: 'Before dinner: time for a calm sit.' },
    ]);
  });

  test('a switch can be turned off while its reminder is being scheduled', async () => {
    const phone = await openMoments();
    phone.reminders.holdSchedule();
    await setSwitch('Bedtime', true);

    await setSwitch('Bedtime', false);
    await runAndFlush(phone.reminders.releaseSchedule);

    expect(getSwitchValues()).toMatchObject({ Bedtime: false });
    expect(await phone.reminders.listScheduled()).toEqual([]);
  });

  test('a failed write shows an error and returns the switch to off', async () => {
    failWrites(await openMoments());

    await setSwitch('Bedtime', true);

    expect(screen.getByText(SAVE_ERROR_TITLE)).toBeOnTheScreen();
    expect(getSwitchValues()).toMatchObject({ Bedtime: false });
  });
});

describe('custom moments', () => {
  async function openCustomMoments(labels: string[]) {
    const phone = await createFamilyPhone();
    for (const label of labels) await phone.actions.addMoment({ label, time: '10:30' });
    await renderApp(phone, '/settings/moments');
    return phone;
  }

  test('an added moment is listed and scheduled', async () => {
    const phone = await openMoments();

    await pressControl('Add a moment');
    await enterText(NAME_LABEL, ' After swimming ');
    await pickDateTime(phone, 'Time', '16:20');
    await pressControl('Save');

    expect(getControl('After swimming, 4:20 PM')).toBeOnTheScreen();
    expect(await phone.reminders.listScheduled()).toMatchObject([
      { time: '16:20', body: 'After swimming: time for a calm sit.' },
    ]);
  });

  test('each suggestion fills in the name', async () => {
    await renderAppWithFamily('/moment/new');

    for (const name of ['After nap', 'After dinner', 'Before going out']) {
      await pressControl(name);
      expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue(name);
    }
  });

  test('a blank name shows an error on Save', async () => {
    await renderAppWithFamily('/moment/new');

    await enterText(NAME_LABEL, '   ');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give this moment a name.');
  });

  test('a name of 31 characters shows an error and disables Save', async () => {
    await renderAppWithFamily('/moment/new');

    await enterText(NAME_LABEL, 'a'.repeat(31));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 30 characters or fewer.');
    expect(getControl('Save')).toBeDisabled();
  });

  test('Close asks before it discards a typed name', async () => {
    await openMoments();
    await pressControl('Add a moment');
    await enterText(NAME_LABEL, 'Snack');

    await pressControl('Close');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('a save that finishes after the form is closed does not pop a second screen', async () => {
    const phone = await openMoments();
    phone.reminders.holdSchedule();
    await pressControl('Add a moment');
    await pressControl('After nap');
    await pressControl('Save');
    await pressControl('Close');
    await pressControl('Discard');

    await runAndFlush(phone.reminders.releaseSchedule);

    expect(screen).toHavePathname('/settings/moments');
  });

  test('renaming changes the row and the reminder text', async () => {
    const phone = await openCustomMoments(['Snack']);

    await pressControl('Edit Snack');
    await enterText(NAME_LABEL, 'Story time');
    await pressControl('Save');

    expect(getControl('Story time, 10:30 AM')).toBeOnTheScreen();
    expect(await phone.reminders.listScheduled()).toMatchObject([
      { body: 'Story time: time for a calm sit.' },
    ]);
  });

  test('deleting removes the row and the reminder', async () => {
    const phone = await openCustomMoments(['Snack']);

    await pressControl('Edit Snack');
    await pressControl('Delete moment');
    await pressControl('Delete');

    expect(getSwitchValues()).not.toHaveProperty('Snack');
    expect(await phone.reminders.listScheduled()).toEqual([]);
  });

  test('the twentieth moment replaces Add with an explanation', async () => {
    await openCustomMoments(Array.from({ length: 19 }, (_, index) => `Moment ${index}`));

    await pressControl('Add a moment');
    await pressControl('After nap');
    await pressControl('Save');

    expect(screen.getByText(/^You have 20 moments of your own/)).toBeOnTheScreen();
    expect(queryControl('Add a moment')).toBeNull();
  });
});
