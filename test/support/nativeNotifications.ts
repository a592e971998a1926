// Mocks of the Swift and Kotlin modules behind expo-notifications, whose JavaScript runs unmocked.
// Import this file before expo-notifications, which looks up its native modules on import.

// jest-expo imitates Expo Go, where the library takes other code paths than in a release build.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

export const nativeScheduler = {
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
};
export const nativePermissions = {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
};
export const nativeChannels = {
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
};
export const nativePresenter = { dismissAllNotificationsAsync: jest.fn() };
export const nativeHandler = {
  handleNotificationAsync: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
export const nativeEmitter = {
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

Object.assign(globalThis.expo.modules, {
  ExpoNotificationScheduler: nativeScheduler,
  ExpoNotificationPermissionsModule: nativePermissions,
  ExpoNotificationChannelManager: nativeChannels,
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationPresenter: nativePresenter,
  ExpoNotificationsHandlerModule: nativeHandler,
  ExpoNotificationsEmitter: nativeEmitter,
});
