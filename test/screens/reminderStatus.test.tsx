import { screen } from 'expo-router/testing-library';

import { expectConsoleError } from '../support/consoleGuard';
import { createDeferred } from '../support/deferred';
import { createFamilyPhone } from '../support/familyPhone';
import {
  getControl,
  getSwitchValues,
  openMoments,
  pressControl,
  queryControl,
  renderApp,
  runAndFlush,
  setSwitch,
} from '../support/renderApp';
import { listAnnouncements } from '../support/screenText';

const DENIED_MESSAGE = 'Notifications are off, so these moments stay silent.';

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

  test('the denied banner stays while a second moment is switched on', async () => {
    const phone = await openMomentsWithDeniedPermission();
    const request = createDeferred();
    phone.reminders.requestPermission = () => request.promise;

    await setSwitch('Bedtime', true);
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    await runAndFlush(() => request.resolve('denied'));

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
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
