import { Linking } from 'react-native';

import { openExactAlarmSettings, openNotificationSettings } from '@/services/systemSettings';

describe('systemSettings', () => {
  test('openNotificationSettings opens the app’s settings page', async () => {
    await openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('openExactAlarmSettings sends the exact-alarm intent', async () => {
    Linking.sendIntent.mockResolvedValueOnce(undefined);

    await openExactAlarmSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });

  test('openExactAlarmSettings opens the app’s settings page when the intent fails', async () => {
    Linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));

    await openExactAlarmSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
