import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { Linking, useColorScheme } from 'react-native';

import { getContent } from '@/data/content';
import spanishText from '@/locales/es.json';
import frenchText from '@/locales/fr.json';
import dutchText from '@/locales/nl.json';
import { themes } from '@/theme';

import { createFamilyPhone, failWrites } from '../support/familyPhone';
import {
  enterText,
  getControl,
  getGroup,
  getHeading,
  pickDateTime,
  pressControl,
  queryControl,
  relaunchApp,
  renderApp,
  renderAppWithFamily,
  runAndFlush,
  TAB_ROLE,
} from '../support/renderApp';
import { getEnglishCard, SAVE_ERROR_TITLE } from '../support/screenText';

const NAME_LABEL = 'First name or nickname (optional)';

describe('child profile', () => {
  async function openProfile(doneDayCount = 0) {
    const phone = await createFamilyPhone();
    await phone.completePastDays(doneDayCount);
    await renderApp(phone, '/settings');
    await pressControl(/^Mia, 3 years/);
    return phone;
  }

  test('a saved name and age show in Settings', async () => {
    await openProfile();

    await enterText(NAME_LABEL, 'Noor');
    await pressControl('5 years', 'radio');
    await pressControl('Save');

    expect(getControl('Noor, 5 years · started Jan 10')).toBeOnTheScreen();
  });

  test('Back asks before it discards a change', async () => {
    await openProfile();
    await enterText(NAME_LABEL, 'Noor');

    await pressControl('Back');
    await pressControl('Discard');

    expect(getControl(/^Mia, 3 years/)).toBeOnTheScreen();
  });

  test('a failed save shows an error and keeps the typed name', async () => {
    failWrites(await openProfile());

    await enterText(NAME_LABEL, 'Noor');
    await pressControl('Save');

    expect(screen.getByText(SAVE_ERROR_TITLE)).toBeOnTheScreen();
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Noor');
  });

  test('a new start date moves Day 1', async () => {
    const phone = await openProfile();

    await pickDateTime(phone, 'Start date', '2027-01-16');
    await pressControl('Save');
    await pressControl('Back');

    expect(screen.getByText('You start on Saturday, January 16')).toBeOnTheScreen();
  });

  test('after Day 1 is done, the start date says that it will not change the day', async () => {
    await openProfile(1);

    expect(screen.getByText('Won’t change your current day')).toBeOnTheScreen();
  });
});

describe('language', () => {
  test.each([
    ['Español', 'es', spanishText],
    ['Français', 'fr', frenchText],
    ['Nederlands', 'nl', dutchText],
  ])(
    '%s applies at once to the interface, the day card and the reminders',
    async (name, language, text) => {
      const phone = await createFamilyPhone();
      await phone.enableMoments('bath');
      await renderApp(phone);
      await pressControl('Settings');

      await pressControl('Language, Same as phone');
      await pressControl(name, 'radio');

      expect(getControl(`${text.settings.language}, ${name}`)).toBeOnTheScreen();
      expect(await phone.reminders.listScheduled()).toMatchObject([
        { body: text.reminders.body.replace('{{moment}}', text.moments.presets.bath) },
      ]);
      await pressControl(text.common.back);
      expect(screen.getByText(getContent(language).days[0].focus)).toBeOnTheScreen();
    },
  );

  test('a chosen language overrides the phone’s after a restart', async () => {
    const phone = await renderAppWithFamily('/settings');
    await pressControl('Language');
    await pressControl('English', 'radio');

    phone.deviceSettings.languageTags = ['es-ES'];
    await relaunchApp(phone);

    expect(screen.getByText(getEnglishCard(1).focus)).toBeOnTheScreen();
  });

  test('by default, the app follows a change of the phone’s language on foreground', async () => {
    const phone = await renderAppWithFamily();

    phone.deviceSettings.languageTags = ['es-ES'];
    await runAndFlush(phone.emitForeground);

    expect(screen.getByText(getContent('es').days[0].focus)).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  afterEach(() => useColorScheme.mockReturnValue('light'));

  test('follows a dark phone by default', async () => {
    useColorScheme.mockReturnValue('dark');

    await renderAppWithFamily('/settings');

    expect(getHeading('Settings')).toHaveStyle({ color: themes.dark.colors.text });
  });

  test.each([
    ['Dark', 'light', 'dark'],
    ['Light', 'dark', 'light'],
  ])(
    '%s on a %s phone applies to the screen and to native controls',
    async (name, phoneScheme, expectedScheme) => {
      useColorScheme.mockReturnValue(phoneScheme);
      const phone = await renderAppWithFamily('/settings');

      await pressControl('Appearance, Same as phone');
      await pressControl(name, 'radio');

      expect(getHeading('Settings')).toHaveStyle({ color: themes[expectedScheme].colors.text });
      expect(phone.services.applyAppearance).toHaveBeenLastCalledWith(expectedScheme);
    },
  );
});

describe('Reset program', () => {
  beforeEach(async () => {
    const phone = await createFamilyPhone();
    await phone.completePastDays(2);
    await phone.insertEventsAt('2027-01-10 09:00', ['pee']);
    await renderApp(phone, '/settings');
    await pressControl('Reset program');
  });

  test('returns to Day 1 and keeps the child, the events and the stars', async () => {
    await pressControl('Start again');
    await pressControl('Back');

    expect(getHeading('Day 1 of 14')).toBeOnTheScreen();
    expect(getHeading('Mia’s day')).toBeOnTheScreen();
    expect(getGroup('1 Success')).toBeOnTheScreen();
    expect(getControl('Rewards, 7 stars')).toBeOnTheScreen();
  });

  test('keeps the day when the confirmation is cancelled', async () => {
    await pressControl('Cancel');
    await pressControl('Back');

    expect(getHeading('Day 3 of 14')).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  test('Settings says that the data is left out of cloud backups', async () => {
    await renderAppWithFamily('/settings');

    expect(screen.getByText(/left out of iCloud and Google backups/)).toBeOnTheScreen();
  });

  test('the page has the not-medical-advice notice', async () => {
    await renderAppWithFamily('/settings');

    await pressControl('Privacy and sources');

    expect(getHeading('Not medical advice')).toBeOnTheScreen();
  });

  test('a source opens in the browser', async () => {
    Linking.openURL.mockResolvedValue(undefined);
    await renderAppWithFamily('/settings/privacy');

    await pressControl('American Academy of Pediatrics', 'link');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^https:/));
  });
});

describe('Delete all data', () => {
  const INPUT_LABEL = 'Type DELETE to confirm';

  async function deleteAllData() {
    await pressControl('Settings');
    await pressControl('Delete all data');
    await enterText(INPUT_LABEL, 'DELETE');
    await pressControl('Delete everything');
  }

  test('is disabled for any word other than DELETE', async () => {
    await renderAppWithFamily('/settings/delete');

    for (const text of ['', 'DELET', 'DELETE ALL']) {
      await enterText(INPUT_LABEL, text);
      expect(getControl('Delete everything')).toBeDisabled();
    }
  });

  test('accepts DELETE in any letter case and with surrounding spaces, also in Spanish', async () => {
    await renderAppWithFamily('/settings/delete', { deviceSettings: { languageTags: ['es-ES'] } });

    await enterText(/DELETE/, ' Delete ');

    expect(getControl(spanishText.deleteAll.confirm)).toBeEnabled();
  });

  test('clears the navigation history and the stored flags', async () => {
    await renderAppWithFamily();
    expect(await AsyncStorage.getAllKeys()).not.toEqual([]);

    await deleteAllData();

    expect(router.canGoBack()).toBe(false);
    expect(screen.queryAllByText(/Mia/, { includeHiddenElements: true })).toHaveLength(0);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('leaves nothing of the old family after a new setup', async () => {
    await renderAppWithFamily('/coach');
    await enterText('Message to the coach', 'An unsent draft');
    await pressControl('Today', TAB_ROLE);
    await pressControl('Pee');

    await deleteAllData();
    for (const name of ['Get started', 'Continue', 'Finish setup']) await pressControl(name);

    expect(getHeading('Your child’s day')).toBeOnTheScreen();
    expect(getControl('Rewards, 0 stars')).toBeOnTheScreen();
    expect(queryControl('Undo')).toBeNull();
    await pressControl('Coach', TAB_ROLE);
    expect(screen.getByLabelText('Message to the coach')).toHaveDisplayValue('');
  });

  test('shows an error and keeps the data and the reminders when the write fails', async () => {
    const phone = await createFamilyPhone();
    await phone.enableMoments('bath');
    await renderApp(phone);
    failWrites(phone);

    await deleteAllData();

    expect(screen.getByText(SAVE_ERROR_TITLE)).toBeOnTheScreen();
    expect(phone.database.sqlite.all('SELECT name FROM child')).toEqual([{ name: 'Mia' }]);
    expect(await phone.reminders.listScheduled()).toHaveLength(1);
  });
});
