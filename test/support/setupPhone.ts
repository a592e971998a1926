import { installConsoleGuard } from './consoleGuard';
import './setupStorage';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's testing library installs this mock of Reanimated, which lacks two functions.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  makeMutable: (value) => ({ value, get: () => value, set: () => undefined }),
  useReducedMotion: jest.fn(() => true),
}));

installConsoleGuard();
