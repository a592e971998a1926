import { screen } from 'expo-router/testing-library';

import spanishText from '@/locales/es.json';

import { createFakeCoachClient, FAKE_COACH_MODES } from '../../../dev/fakeCoachClient';
import { createFamilyPhone } from '../../support/familyPhone';
import {
  advanceTimers,
  enterText,
  getControl,
  getSwitchValues,
  pickDateTime,
  pressControl,
  renderApp,
  renderAppWithFamily,
  setSwitch,
  TAB_ROLE,
} from '../../support/renderApp';
import { expectContentLines, getEnglishScript, getSharedText } from '../../support/screenText';

test('acceptance check 7: Before bath notifies at 18:30 and at no other time', async () => {
  const phone = await renderAppWithFamily();
  await pressControl('Settings');
  await pressControl('Routine moments');
  await pickDateTime(phone, 'Before bath', '17:45');
  expect(getControl('Before bath, 5:45 PM')).toBeOnTheScreen();

  await pickDateTime(phone, 'Before bath', '18:30');
  await setSwitch('Before bath', true);

  expect(phone.reminders.listRemindersDueAt('18:30')).toMatchObject([
    { body: 'Before bath: time for a calm sit.' },
  ]);
  expect(await phone.reminders.listScheduled()).toHaveLength(1);
});

test('acceptance check 8: a denied permission shows the banner and a silent moment', async () => {
  const phone = await renderAppWithFamily('/settings/moments');
  phone.reminders.setPromptAnswer('denied');

  await setSwitch('Before bath', true);

  expect(
    screen.getByText('Notifications are off, so these moments stay silent.'),
  ).toBeOnTheScreen();
  expect(getSwitchValues()).toMatchObject({ 'Before bath': true });
  expect(screen.getAllByText('Silent')).toHaveLength(1);
  expect(await phone.reminders.listScheduled()).toEqual([]);
});

test('acceptance check 9: the offline coach leads to Scripts with their full content', async () => {
  const phone = await createFamilyPhone();
  phone.setOnline(false);
  await renderApp(phone);

  await pressControl('Coach', TAB_ROLE);
  expect(screen.getByText('The coach needs a connection. Scripts work offline.')).toBeOnTheScreen();
  await pressControl('Open Scripts');
  expect(getControl('Scripts', TAB_ROLE)).toBeSelected();
  await pressControl('Refusing to sit');

  const script = getEnglishScript('refusing_to_sit');
  expectContentLines([...script.say, ...script.do, ...script.avoid]);
  expect(phone.services.coachClient.send).not.toHaveBeenCalled();
});

test('acceptance check 10: a Spanish phone gets a Spanish reply and sends no child name', async () => {
  const coachClient = createFakeCoachClient(() => 'reply');
  const send = jest.spyOn(coachClient, 'send');
  await renderAppWithFamily('/', {
    profile: { name: 'José' },
    deviceSettings: { languageTags: ['es-MX'], regionCode: 'MX' },
    services: { coachClient },
  });

  await pressControl(spanishText.tabs.coach, TAB_ROLE);
  await enterText(spanishText.coach.inputLabel, '¿Qué hago si José no quiere sentarse?');
  await pressControl(spanishText.coach.send);
  await advanceTimers(FAKE_COACH_MODES.reply.delayMs);

  expect(screen.getByText(/^Esta es una respuesta de ejemplo/)).toBeOnTheScreen();
  expect(send.mock.calls.map(([request]) => request)).toEqual([
    {
      message: '¿Qué hago si [child] no quiere sentarse?',
      history: [],
      ageYears: 3,
      programDay: 1,
      language: 'es-MX',
    },
  ]);
});

test('acceptance check 11: the shared brief holds both favorites and the routine moments', async () => {
  const scripts = [getEnglishScript('holding_pee'), getEnglishScript('outings')];
  const phone = await createFamilyPhone();
  await phone.enableMoments('wake', 'bath');
  await renderApp(phone, '/scripts');

  for (const { title } of scripts) {
    await pressControl(title);
    await pressControl('Add to favorites');
    await pressControl('Back');
  }
  await pressControl('Caregiver brief');
  await pressControl('Share');

  const text = getSharedText(phone);
  for (const line of scripts.flatMap(({ say, avoid }) => [...say, ...avoid])) {
    expect(text).toContain(line);
  }
  expect(text).toContain('7:00 AM · Wake-up');
  expect(text).toContain('6:30 PM · Before bath');
});

test('acceptance check 12: Delete all data returns to Welcome and leaves no notification', async () => {
  const phone = await createFamilyPhone();
  await phone.enableMoments('wake', 'bath');
  await renderApp(phone);
  expect(await phone.reminders.listScheduled()).toHaveLength(2);

  await pressControl('Settings');
  await pressControl('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete everything');

  expect(getControl('Get started')).toBeOnTheScreen();
  expect(await phone.reminders.listScheduled()).toEqual([]);
});
