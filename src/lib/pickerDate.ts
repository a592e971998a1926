import { toInstant, toTimestamp } from './wallClock';

export type PickerMode = 'date' | 'time';
/** A LocalDate in `date` mode, and a LocalTime in `time` mode. */
export type PickerValue = string;

/** No zone changed its offset on this date, so every time of day exists exactly once. */
const TIME_PICKER_DATE = '2025-01-15';

export function toPickerDate(mode: PickerMode, value: PickerValue, timeZone: string): Date {
  const wallClock =
    mode === 'date'
      ? { localDate: value, localTime: '12:00' }
      : { localDate: TIME_PICKER_DATE, localTime: value };
  return new Date(toInstant(wallClock, timeZone));
}

export function fromPickerDate(mode: PickerMode, date: Date, timeZone: string): PickerValue {
  const { localDate, localTime } = toTimestamp(date.getTime(), timeZone);
  return mode === 'date' ? localDate : localTime;
}
