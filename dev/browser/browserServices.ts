import type { Services } from '@/services/services';
import type { DeviceSettings } from '@/types';

import { devSettings } from '../devSettings';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserReminders } from './browserReminders';
import { systemUi } from './systemUi';

function getBrowserSettings(): DeviceSettings {
  // Chromium reports `en-US@posix`, which is not a BCP-47 tag, on a system without a locale.
  const languageTags = navigator.languages.map((tag) => tag.replace(/@.*/, ''));
  const [locale = 'en'] = languageTags;
  return {
    languageTags,
    regionCode: new Intl.Locale(locale).region ?? null,
    uses24HourClock: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
    fontScale: devSettings.getState().fontScale,
  };
}

async function openSystemSettings(): Promise<void> {
  systemUi.setState({ dialog: { kind: 'settings' } });
}

/** Replaces each of `services` that a browser lacks. SQLite stays real. */
export function createBrowserServices(services: Services): Services {
  return {
    ...services,
    reminders: createBrowserReminders(services.clock),
    DateTimePicker: BrowserDateTimePicker,
    getDeviceSettings: getBrowserSettings,
    // react-native-web always reports a screen reader.
    getAccessibleTimeout: async (timeoutMs) => timeoutMs,
    // A browser's screen reader follows the status and alert roles instead.
    announceText: () => undefined,
    applyAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    shareText: async (text) => systemUi.setState({ dialog: { kind: 'share', text } }),
    printHtml: async (html) => systemUi.setState({ dialog: { kind: 'print', html } }),
    openNotificationSettings: openSystemSettings,
    openExactAlarmSettings: devSettings.getState().hasExactAlarmSetting ? openSystemSettings : null,
    subscribeToForeground(listener) {
      const unsubscribePage = services.subscribeToForeground(listener);
      const unsubscribeSettings = systemUi.subscribe(({ dialog }, previous) => {
        if (!dialog && previous.dialog?.kind === 'settings') listener();
      });
      return () => {
        unsubscribePage();
        unsubscribeSettings();
      };
    },
  };
}
