import { spyOnConsoleError } from '../support/consoleError';
import { createTestApp } from '../support/testApp';

const SCHEDULE_ERROR = new Error('Failed to schedule the notification');

let app;
let reminders;
let bathId;

beforeEach(async () => {
  spyOnConsoleError();
  app = await createTestApp();
  reminders = app.phone.reminders;
  bathId = app.getMoment('bath').id;
});

test('a scheduling failure is shown and keeps the moment enabled', async () => {
  reminders.setScheduleError(SCHEDULE_ERROR);

  await app.actions.setMomentEnabled(bathId, true);

  expect(app.reminders.state.getState().hasSyncFailed).toBe(true);
  expect(app.getMoment('bath')).toMatchObject({ enabled: true, notificationId: null });
});

test('the next synchronization schedules the failed moment and clears the failure', async () => {
  reminders.setScheduleError(SCHEDULE_ERROR);
  await app.actions.setMomentEnabled(bathId, true);
  reminders.setScheduleError(null);

  await app.reminders.syncReminders();

  expect(app.reminders.state.getState().hasSyncFailed).toBe(false);
  expect(await reminders.listScheduled()).toMatchObject([{ momentId: bathId }]);
});

test('a failed rescheduling clears the id of the cancelled notification', async () => {
  await app.actions.setMomentEnabled(bathId, true);
  reminders.setScheduleError(SCHEDULE_ERROR);

  await app.actions.editMoment(bathId, { time: '19:00' });

  expect(app.getMoment('bath')).toMatchObject({ time: '19:00', notificationId: null });
});

test('a failed rescheduling keeps the unchanged reminder', async () => {
  await app.actions.setMomentEnabled(bathId, true);
  const { notificationId } = app.getMoment('bath');
  reminders.setScheduleError(SCHEDULE_ERROR);

  await app.reminders.syncReminders();

  expect(await reminders.listScheduled()).toMatchObject([{ id: notificationId }]);
});

test('a failure for one moment does not leave a later moment at its old time', async () => {
  await app.actions.setMomentEnabled(app.getMoment('wake').id, true);
  await app.actions.setMomentEnabled(bathId, true);
  jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(SCHEDULE_ERROR);

  await app.actions.editMoment(bathId, { time: '19:00' });

  expect(await reminders.listScheduled()).toMatchObject([
    { time: '07:00' },
    { id: app.getMoment('bath').notificationId, time: '19:00' },
  ]);
});

test('a failure to read the permission is shown and cancels nothing', async () => {
  await app.actions.setMomentEnabled(bathId, true);
  jest.spyOn(reminders, 'getPermission').mockRejectedValueOnce(new Error('Module unavailable'));

  await app.reminders.syncReminders();

  expect(app.reminders.state.getState().hasSyncFailed).toBe(true);
  expect(await reminders.listScheduled()).toHaveLength(1);
});

test('a failure to store the notification id is a synchronization failure, not a failed save', async () => {
  app.phone.database.setFailurePredicate((sql) => sql.includes('SET notificationId'));

  await app.actions.setMomentEnabled(bathId, true);

  expect(app.getMoment('bath').enabled).toBe(true);
  expect(app.reminders.state.getState().hasSyncFailed).toBe(true);
  expect(app.getSnackbar()).toBeNull();
});
