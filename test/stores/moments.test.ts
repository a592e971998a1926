import { spyOnConsoleError } from '../support/consoleError';
import { createTestApp } from '../support/testApp';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

test('setup creates the six presets, disabled', () => {
  const presets = ['wake', 'breakfast', 'lunch', 'dinner', 'bath', 'bedtime'];

  expect(app.getRecords().moments).toMatchObject(
    presets.map((preset) => ({ preset, enabled: false })),
  );
});

test('addMoment saves an enabled custom moment with a trimmed label', async () => {
  await app.actions.addMoment({ label: ' After nap ', time: '15:00' });

  expect(app.getMoment('After nap')).toMatchObject({
    preset: 'custom',
    time: '15:00',
    enabled: true,
  });
});

test('addMoment rejects the 21st custom moment, also when the calls overlap', async () => {
  spyOnConsoleError();
  const inputs = Array.from({ length: 21 }, (_, index) => ({
    label: `Sit ${index}`,
    time: '10:00',
  }));

  const results = await Promise.all(inputs.map(app.actions.addMoment));

  expect(results.map(({ ok }) => ok)).toEqual([...Array(20).fill(true), false]);
  expect(await app.phone.reminders.listScheduled()).toHaveLength(20);
});

test('editMoment renames a custom moment and keeps its time', async () => {
  await app.actions.addMoment({ label: 'After nap', time: '15:00' });
  const { id } = app.getMoment('After nap');

  await app.actions.editMoment(id, { label: 'After snack' });

  expect(app.getMoment('After snack')).toMatchObject({ id, time: '15:00', enabled: true });
});

test('deleteMoment removes a custom moment and its notification', async () => {
  await app.actions.addMoment({ label: 'After nap', time: '15:00' });

  await app.actions.deleteMoment(app.getMoment('After nap').id);

  expect(app.getMoment('After nap')).toBeUndefined();
  expect(await app.phone.reminders.listScheduled()).toEqual([]);
});

test('deleteMoment does not remove a preset', async () => {
  await app.actions.deleteMoment(app.getMoment('bath').id);

  expect(app.getMoment('bath')).toBeDefined();
});
