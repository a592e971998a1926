import { createTestApp, flushPromises } from '../support/testApp';

describe('while schedule is pending', () => {
  let app;
  let reminders;
  let bathId;

  beforeEach(async () => {
    app = await createTestApp();
    reminders = app.phone.reminders;
    bathId = app.getMoment('bath').id;
    reminders.holdSchedule();
    void app.actions.setMomentEnabled(bathId, true);
    await flushPromises();
  });

  /** Lets the started actions commit, then settles the pending call and its successors. */
  async function releaseSchedule() {
    await flushPromises();
    expect(reminders.getPendingScheduleCount()).toBe(1);
    reminders.releaseSchedule();
    await flushPromises();
  }

  test.each([
    [[false], 0],
    [[false, true], 1],
    [[false, true, false, true, false], 0],
    [[true, true, false, true], 1],
  ])('toggling to %j leaves %i notifications', async (toggles, expectedCount) => {
    for (const enabled of toggles) void app.actions.setMomentEnabled(bathId, enabled);
    await releaseSchedule();

    expect(await reminders.listScheduled()).toHaveLength(expectedCount);
  });

  test('a toggle is published without waiting for it', async () => {
    void app.actions.setMomentEnabled(bathId, false);
    await flushPromises();

    expect(app.getMoment('bath').enabled).toBe(false);
  });

  test('two time changes leave one notification at the last time', async () => {
    void app.actions.editMoment(bathId, { time: '19:00' });
    void app.actions.editMoment(bathId, { time: '19:15' });
    await releaseSchedule();

    expect(await reminders.listScheduled()).toMatchObject([
      { id: app.getMoment('bath').notificationId, time: '19:15' },
    ]);
  });

  test('pauseProgram leaves no notification', async () => {
    void app.actions.pauseProgram();
    await releaseSchedule();

    expect(await reminders.listScheduled()).toEqual([]);
  });

  test('deleteAllData leaves no notification, also for a queued toggle', async () => {
    void app.actions.setMomentEnabled(app.getMoment('wake').id, true);
    void app.session.deleteAllData();
    await releaseSchedule();

    expect(await reminders.listScheduled()).toEqual([]);
    expect(app.getRecords().moments).toEqual([]);
  });

  test('deleteAllData and a new setup leave only the notification of the new family', async () => {
    const profile = { ...app.getRecords().child, name: 'Leo' };

    void app.session.deleteAllData();
    await flushPromises();
    void app.actions.saveChildProfile(profile);
    void app.actions.addMoment({ label: 'After nap', time: '16:00' });
    await releaseSchedule();

    expect(await reminders.listScheduled()).toMatchObject([{ time: '16:00' }]);
  });
});
