import es from '@/locales/es.json';

import { createTestApp, flushPromises } from '../support/testApp';

const SPANISH_BODY = es.reminders.body.replace('{{moment}}', es.moments.presets.dinner);

async function listBodies(app) {
  await flushPromises();
  return (await app.phone.reminders.listScheduled()).map(({ body }) => body);
}

async function createAppWithDinnerReminder(now = '2027-01-10 15:00') {
  const app = await createTestApp({ now });
  const { id } = app.getMoment('dinner');
  await app.actions.editMoment(id, { time: '17:30' });
  await app.actions.setMomentEnabled(id, true);
  return app;
}

test('a notification names its moment', async () => {
  const app = await createAppWithDinnerReminder();

  expect(await listBodies(app)).toEqual(['Before dinner: time for a calm sit.']);
});

describe('a language change', () => {
  test.each(['15:00', '17:35'])(
    'in Settings at %s translates a 17:30 notification',
    async (time) => {
      const app = await createAppWithDinnerReminder(`2027-01-10 ${time}`);

      await app.actions.saveSettings({ language: 'es' });

      expect(await listBodies(app)).toEqual([SPANISH_BODY]);
    },
  );

  test('on the phone translates the notification on foreground', async () => {
    const app = await createAppWithDinnerReminder();
    app.phone.deviceSettings.languageTags = ['es-MX'];

    app.phone.emitForeground();

    expect(await listBodies(app)).toEqual([SPANISH_BODY]);
  });

  test('renames the notification channel', async () => {
    const app = await createAppWithDinnerReminder();

    await app.actions.saveSettings({ language: 'es' });
    await flushPromises();

    expect(app.phone.reminders.getChannelName()).toBe(es.reminders.channelName);
  });
});

describe('the name of the child', () => {
  test.each([
    ['Mia', 'After Mia’s nap', 'After your child’s nap'],
    ['José', 'When JOSE wakes', 'When your child wakes'],
    ['Mary Jo', 'Before Jo eats', 'Before your child eats'],
  ])('%s is removed from the custom label "%s"', async (name, label, expectedLabel) => {
    const app = await createTestApp({ profile: { name } });

    await app.actions.addMoment({ label, time: '16:00' });

    expect(await listBodies(app)).toEqual([`${expectedLabel}: time for a calm sit.`]);
  });

  test('is removed from a scheduled notification when it is entered later', async () => {
    const app = await createTestApp({ profile: { name: '' } });
    await app.actions.addMoment({ label: 'When Leo wakes', time: '16:00' });

    await app.actions.saveChildProfile({ ...app.getRecords().child, name: 'Leo' });

    expect(await listBodies(app)).toEqual(['When your child wakes: time for a calm sit.']);
  });
});
