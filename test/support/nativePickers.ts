// Mocks of the Android modules behind datetimepicker, whose JavaScript runs unmocked.
// Import this file before datetimepicker, which looks up its native modules on import.
import { NativeModules } from 'react-native';

export const nativeDatePicker = { open: jest.fn(), dismiss: jest.fn() };
export const nativeTimePicker = { open: jest.fn(), dismiss: jest.fn() };

Object.assign(NativeModules, {
  RNCDatePicker: nativeDatePicker,
  RNCTimePicker: nativeTimePicker,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
