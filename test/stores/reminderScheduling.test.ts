import { createTestApp, flushPromises, relaunchTestApp, setWallClock } from '../support/testApp';

let app;
let reminders;
let bathId;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-01-10 15:00' });
  reminders = app.phone.reminders;
  bathId = app.getMoment('bath').id;
  await app.actions.editMoment(bathId, { time: '18:30' });
});

async function returnToForeground() {
  app.phone.emitForeground();
  await flushPromises();
}

describe('the permission', () => {
  test('is not requested by setup, a launch or a time change', () => {
    expect(reminders.getPermissionRequestCount()).toBe(0);
  });

  test('when denied leaves the moment enabled without a notification', async () => {
    reminders.setPromptAnswer('denied');

    await app.actions.setMomentEnabled(bathId, true);

    expect(app.reminders.state.getState().permission).toBe('denied');
    expect(app.getMoment('bath')).toMatchObject({ enabled: true, notificationId: null });
    expect(await reminders.listScheduled()).toEqual([]);
  });

  test('when granted in system settings schedules the silent moment on foreground', async () => {
    reminders.setPromptAnswer('denied');
    await app.actions.setMomentEnabled(bathId, true);
    reminders.setSystemPermission('granted');

    await returnToForeground();

    expect(app.reminders.state.getState().permission).toBe('granted');
    expect(await reminders.listScheduled()).toMatchObject([{ momentId: bathId }]);
  });

  test('when revoked in system settings cancels the notification on foreground', async () => {
    await app.actions.setMomentEnabled(bathId, true);
    reminders.setSystemPermission('denied');

    await returnToForeground();

    expect(await reminders.listScheduled()).toEqual([]);
  });
});

describe('an enabled moment', () => {
  beforeEach(() => app.actions.setMomentEnabled(bathId, true));

  test('has one notification at its time, whose id it stores', async () => {
    expect(await reminders.listScheduled()).toMatchObject([
      { id: app.getMoment('bath').notificationId, time: '18:30' },
    ]);
  });

  test('has one notification after five relaunches', async () => {
    for (let index = 0; index < 5; index += 1) app = await relaunchTestApp(app);

    expect(await reminders.listScheduled()).toMatchObject([
      { id: app.getMoment('bath').notificationId, time: '18:30' },
    ]);
  });

  test('has no notification once it is disabled', async () => {
    await app.actions.setMomentEnabled(bathId, false);

    expect(await reminders.listScheduled()).toEqual([]);
    expect(app.getMoment('bath').notificationId).toBeNull();
  });

  test('cancels its old id before it schedules a new time', async () => {
    reminders.holdSchedule();

    void app.actions.editMoment(bathId, { time: '19:00' });
    await flushPromises();

    expect(reminders.getPendingScheduleCount()).toBe(1);
    expect(await reminders.listScheduled()).toEqual([]);
  });

  test('has one notification at its new time after an edit', async () => {
    await app.actions.editMoment(bathId, { time: '19:00' });

    expect(await reminders.listScheduled()).toMatchObject([{ time: '19:00' }]);
  });

  test('is restored at launch after the system lost its notification', async () => {
    await reminders.cancelAll();

    await relaunchTestApp(app);

    expect(await reminders.listScheduled()).toMatchObject([{ momentId: bathId }]);
  });

  test('has the only notification after a launch with a duplicate and an unknown one', async () => {
    const [reminder] = await reminders.listScheduled();
    await reminders.schedule(reminder);
    await reminders.schedule({ ...reminder, momentId: 'unknown' });

    await relaunchTestApp(app);

    expect(await reminders.listScheduled()).toMatchObject([{ momentId: bathId }]);
  });

  test('is scheduled again on foreground in another time zone', async () => {
    const schedule = jest.spyOn(reminders, 'schedule');
    app.phone.clock.setTimeZone('Europe/Madrid');

    await returnToForeground();

    expect(schedule.mock.calls).toMatchObject([[{ time: '18:30' }]]);
  });

  test('keeps its possibly pending notification on foreground 5 minutes after its time', async () => {
    const scheduledReminders = await reminders.listScheduled();
    await setWallClock(app, '2027-01-10 18:35');

    await returnToForeground();

    expect(await reminders.listScheduled()).toEqual(scheduledReminders);
  });

  test('is rescheduled 5 minutes after its time when the time zone has changed', async () => {
    app.phone.clock.setTimeZone('America/Chicago');
    app.phone.clock.setWallClockSilently('2027-01-10 18:35');

    await returnToForeground();

    expect(await reminders.listScheduled()).toMatchObject([
      { time: '18:30', timeZone: 'America/Chicago' },
    ]);
  });
});

describe('a pause', () => {
  beforeEach(async () => {
    await app.actions.setMomentEnabled(bathId, true);
    await app.actions.pauseProgram();
  });

  test('cancels the notifications', async () => {
    expect(await reminders.listScheduled()).toEqual([]);
  });

  test('keeps the notifications off after a relaunch', async () => {
    await relaunchTestApp(app);

    expect(await reminders.listScheduled()).toEqual([]);
  });

  test('schedules nothing for a newly enabled moment', async () => {
    await app.actions.setMomentEnabled(app.getMoment('wake').id, true);

    expect(await reminders.listScheduled()).toEqual([]);
  });

  test('ends with the notifications restored', async () => {
    await app.actions.resumeProgram();

    expect(await reminders.listScheduled()).toMatchObject([{ momentId: bathId }]);
  });
});
