import {
  nativeChannels,
  nativeEmitter,
  nativeHandler,
  nativePermissions,
  nativePresenter,
  nativeScheduler,
} from '../support/nativeNotifications';

import { DeviceEventEmitter, Platform } from 'react-native';

import { createExpoReminders } from '@/services/expoReminders';

const BATH = {
  momentId: 'bath',
  time: '18:30',
  timeZone: 'Europe/Madrid',
  title: 'Before bath',
  body: 'Time for a calm sit.',
};
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NOTIFICATION = { date: 1, request: { identifier: 'moment-bath', content: {} } };
const RESPONSE = { notification: NOTIFICATION };

function setPermission(permission: object): void {
  nativePermissions.getPermissionsAsync.mockResolvedValue(permission);
}

function setPromptResult(permission: object): void {
  nativePermissions.requestPermissionsAsync.mockImplementation(async () => {
    setPermission(permission);
    return permission;
  });
}

function storeResponse(response: object | null): void {
  nativeEmitter.getLastNotificationResponse.mockReturnValue(response);
}

function emitResponse(): void {
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', RESPONSE);
}

function tapNotification(): void {
  storeResponse(RESPONSE);
  emitResponse();
}

beforeEach(() => {
  jest.clearAllMocks();
  // On iOS, the library's channel functions log a debug message and return null.
  jest.spyOn(console, 'debug').mockImplementation();
  setPermission(GRANTED);
  setPromptResult(GRANTED);
  storeResponse(null);
  nativeChannels.getNotificationChannelAsync.mockResolvedValue(null);
  nativeScheduler.scheduleNotificationAsync.mockImplementation(async (identifier) => identifier);
  nativeEmitter.clearLastNotificationResponse.mockImplementation(() => storeResponse(null));
});

describe('scheduling', () => {
  test.each([
    ['18:30', 18, 30],
    ['00:00', 0, 0],
    ['08:09', 8, 9],
    ['23:59', 23, 59],
  ])('schedule passes a daily trigger for %s', async (time, hour, minute) => {
    await createExpoReminders().schedule({ ...BATH, time });

    expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.any(String),
      expect.any(Object),
      { type: 'daily', hour, minute, channelId: 'routine-moments' },
    );
  });

  test('schedule passes the text, the time and the timeZone, with a sound and no badge', async () => {
    await createExpoReminders().schedule(BATH);

    const [, content] = nativeScheduler.scheduleNotificationAsync.mock.lastCall;
    expect(content).toEqual({
      title: BATH.title,
      body: BATH.body,
      data: { momentId: 'bath', time: '18:30', timeZone: 'Europe/Madrid' },
      sound: true,
    });
  });

  test('schedule derives the identifier from the moment id alone', async () => {
    const reminders = createExpoReminders();

    const ids = [
      await reminders.schedule(BATH),
      await reminders.schedule({ ...BATH, time: '19:00' }),
      await reminders.schedule({ ...BATH, momentId: 'dinner' }),
    ];

    expect(ids).toEqual(['moment-bath', 'moment-bath', 'moment-dinner']);
  });

  test('schedule rejects when the native module fails', async () => {
    nativeScheduler.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));

    await expect(createExpoReminders().schedule(BATH)).rejects.toThrow('Failed to schedule');
  });

  test('listScheduled returns the scheduled reminder with its timeZone', async () => {
    const reminders = createExpoReminders();
    const identifier = await reminders.schedule(BATH);
    const [, { data, ...content }] = nativeScheduler.scheduleNotificationAsync.mock.lastCall;
    const dataFields = Platform.select({
      ios: { data },
      android: { dataString: JSON.stringify(data) },
    });
    nativeScheduler.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier, content: { ...content, ...dataFields } },
    ]);

    expect(await reminders.listScheduled()).toEqual([{ ...BATH, id: identifier }]);
  });

  test('cancel cancels the notification with the given id', async () => {
    await createExpoReminders().cancel('moment-bath');

    expect(nativeScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('moment-bath');
  });

  test('cancelAll removes scheduled and delivered notifications', async () => {
    await createExpoReminders().cancelAll();

    expect(nativeScheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(nativePresenter.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('a notification that fires in the foreground is shown with a sound', async () => {
    createExpoReminders();
    const behavior = new Promise((resolve) => {
      nativeHandler.handleNotificationAsync.mockImplementation((_id, value) => resolve(value));
    });

    DeviceEventEmitter.emit('onHandleNotification', { id: '1', notification: NOTIFICATION });

    expect(await behavior).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

describe('permission', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['undetermined', 'denied'],
  ])('getPermission maps the native status %s to %s', async (status, expectedStatus) => {
    setPermission({ status });

    expect(await createExpoReminders().getPermission()).toBe(expectedStatus);
  });

  test('getPermission does not prompt', async () => {
    setPermission({ status: 'undetermined', granted: false, canAskAgain: true });

    await createExpoReminders().getPermission();

    expect(nativePermissions.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['iOS', 'undetermined'],
    ['Android 13', 'denied'],
  ])('requestPermission prompts on a fresh %s install, which reports %s', async (_os, status) => {
    setPermission({ status, granted: false, canAskAgain: true });

    expect(await createExpoReminders().requestPermission()).toBe('granted');
  });

  test('requestPermission returns denied when the prompt is declined', async () => {
    setPromptResult({ status: 'denied', granted: false, canAskAgain: false });

    expect(await createExpoReminders().requestPermission()).toBe('denied');
  });
});

if (Platform.OS === 'ios') {
  describe('iOS', () => {
    test('requestPermission requests alerts and sounds, and no badge', async () => {
      await createExpoReminders().requestPermission();

      expect(nativePermissions.requestPermissionsAsync).toHaveBeenCalledWith({
        allowAlert: true,
        allowSound: true,
      });
    });

    test('setChannelName does nothing', async () => {
      await createExpoReminders().setChannelName('Routine moments');

      expect(nativeChannels.setNotificationChannelAsync).not.toHaveBeenCalled();
    });
  });
}

if (Platform.OS === 'android') {
  describe('Android', () => {
    const IMPORTANCE_NONE = 2;
    const IMPORTANCE_LOW = 4;
    const IMPORTANCE_HIGH = 6;

    test('setChannelName creates the channel that the triggers use', async () => {
      await createExpoReminders().setChannelName('Routine moments');

      expect(nativeChannels.setNotificationChannelAsync).toHaveBeenCalledWith('routine-moments', {
        name: 'Routine moments',
        importance: IMPORTANCE_HIGH,
        enableVibrate: true,
        showBadge: false,
      });
    });

    test('getPermission returns denied when the notification switch of the app is off', async () => {
      setPermission({ status: 'denied', granted: true, canAskAgain: true });

      expect(await createExpoReminders().getPermission()).toBe('denied');
    });

    test.each(['getPermission', 'requestPermission'] as const)(
      '%s returns denied when the channel is disabled',
      async (method) => {
        nativeChannels.getNotificationChannelAsync.mockResolvedValue({
          importance: IMPORTANCE_NONE,
        });

        expect(await createExpoReminders()[method]()).toBe('denied');
      },
    );

    test('getPermission returns granted when the channel is only muted', async () => {
      nativeChannels.getNotificationChannelAsync.mockResolvedValue({ importance: IMPORTANCE_LOW });

      expect(await createExpoReminders().getPermission()).toBe('granted');
    });
  });
}

describe('subscribeToTap', () => {
  const listener = jest.fn();
  let unsubscribe: () => void;

  afterEach(() => unsubscribe());

  test('delivers each tap on the same reminder', () => {
    unsubscribe = createExpoReminders().subscribeToTap(listener);

    tapNotification();
    tapNotification();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('delivers the tap that launched the app', () => {
    tapNotification();

    unsubscribe = createExpoReminders().subscribeToTap(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('delivers a tap once when it is stored before the subscription and emitted after', () => {
    storeResponse(RESPONSE);
    unsubscribe = createExpoReminders().subscribeToTap(listener);

    emitResponse();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not repeat a delivered tap for a later subscriber', () => {
    const reminders = createExpoReminders();
    const unsubscribeFirst = reminders.subscribeToTap(jest.fn());
    tapNotification();
    unsubscribeFirst();

    unsubscribe = reminders.subscribeToTap(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers nothing after unsubscribing', () => {
    unsubscribe = createExpoReminders().subscribeToTap(listener);
    unsubscribe();

    tapNotification();

    expect(listener).not.toHaveBeenCalled();
  });
});
