import { screen } from 'expo-router/testing-library';

import { expectConsoleError } from '../support/consoleGuard';
import { createDeferred } from '../support/deferred';
import { createFamilyPhone, failWrites } from '../support/familyPhone';
import {
  enterText,
  getControl,
  getHeading,
  getSwitchValues,
  pickDateTime,
  pressControl,
  queryControl,
  renderApp,
  renderAppWithFamily,
  runAndFlush,
  setSwitch,
} from '../support/renderApp';
import { listAnnouncements, SAVE_ERROR_TITLE } from '../support/screenText';

const NAME_LABEL = 'Name of the moment';
const DENIED_MESSAGE = 'Notifications are off, so these moments stay silent.';

function openMoments(options?) {
  return renderAppWithFamily('/settings/moments', options);
}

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

describe('permission', () => {
  async function openMomentsWithDeniedPermission() {
    const phone = await openMoments();
    phone.reminders.setPromptAnswer('denied');
    await setSwitch('Before bath', true);
    return phone;
  }

  test('is requested when the first moment is switched on', async () => {
    const phone = await openMoments();
    expect(phone.reminders.getPermissionRequestCount()).toBe(0);
    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();

    await setSwitch('Wake-up', true);

    expect(phone.reminders.getPermissionRequestCount()).toBe(1);
  });

  test('the denied banner is not shown or announced while the prompt is open', async () => {
    const phone = await openMoments();
    const prompt = createDeferred();
    phone.reminders.requestPermission = () => prompt.promise;

    await setSwitch('Wake-up', true);

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
    await runAndFlush(() => prompt.resolve('granted'));
    expect(listAnnouncements()).toEqual([]);
  });

  test('the denied banner links to the system settings', async () => {
    const phone = await openMomentsWithDeniedPermission();

    await pressControl('Open settings');

    expect(phone.services.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  test('granting it in the system settings clears the banner and schedules on return', async () => {
    const phone = await openMomentsWithDeniedPermission();

    phone.reminders.setSystemPermission('granted');
    await runAndFlush(phone.emitForeground);

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
    expect(screen.queryByText('Silent')).toBeNull();
    expect(phone.reminders.listRemindersDueAt('18:30')).toHaveLength(1);
  });

  test('revoking it in the system settings shows the banner on return', async () => {
    const phone = await openMoments();
    await setSwitch('Before bath', true);

    phone.reminders.setSystemPermission('denied');
    await runAndFlush(phone.emitForeground);

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });
});

describe('scheduling failure', () => {
  const FAILURE_MESSAGE = 'Your moments are saved, but their reminders couldn’t be updated.';
  let phone;

  beforeEach(async () => {
    expectConsoleError(/Scheduling failed/);
    phone = await openMoments();
    phone.reminders.setScheduleError(new Error('Scheduling failed'));
    await setSwitch('Before bath', true);
  });

  test('shows a banner and keeps the moment on', () => {
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(getSwitchValues()).toMatchObject({ 'Before bath': true });
  });

  test('is shown on Today’s next moment', async () => {
    await pressControl('Back');

    expect(getControl('Next: Before bath, 6:30 PM · Reminder not set')).toBeOnTheScreen();
  });

  test('ends when Try again succeeds', async () => {
    phone.reminders.setScheduleError(null);

    await pressControl('Try again');

    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
    expect(phone.reminders.listRemindersDueAt('18:30')).toHaveLength(1);
  });
});

test('during a pause, a banner says that reminders are off and offers Resume', async () => {
  const phone = await createFamilyPhone();
  await phone.enableMoments('bath');
  await phone.actions.pauseProgram();
  await renderApp(phone, '/settings/moments');
  expect(screen.getByText('Reminders are off while you take a break.')).toBeOnTheScreen();

  await pressControl('Resume');

  expect(phone.reminders.listRemindersDueAt('18:30')).toHaveLength(1);
});

describe('exact-alarm row', () => {
  const ROW_NAME = 'Get reminders right on time';

  test('appears with the first reminder and opens the system setting', async () => {
    const openExactAlarmSettings = jest.fn(async () => undefined);
    await openMoments({ services: { openExactAlarmSettings } });
    expect(queryControl(ROW_NAME)).toBeNull();

    await setSwitch('Bedtime', true);
    await pressControl(ROW_NAME);

    expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });

  test('is absent on a phone without that setting', async () => {
    await openMoments({ services: { openExactAlarmSettings: null } });

    await setSwitch('Bedtime', true);

    expect(queryControl(ROW_NAME)).toBeNull();
  });
});
