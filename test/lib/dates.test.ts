import { countDaysBetween, shiftDate } from '@/lib/localDate';
import { fromPickerDate, toPickerDate } from '@/lib/pickerDate';
import { toEditedInstant, toInstant, toTimestamp } from '@/lib/wallClock';
import { listWeekDates } from '@/lib/weekly';

const NEW_YORK = 'America/New_York';
const TIME_ZONES = [NEW_YORK, 'Pacific/Pago_Pago', 'Asia/Kathmandu', 'Pacific/Kiritimati'];

describe('calendar dates', () => {
  test.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-15', -1, '2027-03-14'],
    ['2027-11-07', 1, '2027-11-08'],
  ])('shiftDate moves %s by %i to %s', (date, dayCount, expected) => {
    expect(shiftDate(date, dayCount)).toBe(expected);
  });

  test('countDaysBetween is negative when the end precedes the start', () => {
    expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2);
  });

  test('the week at 00:30 after the spring transition has seven distinct dates', () => {
    const { localDate } = toTimestamp(Date.parse('2027-03-15T00:30-04:00'), NEW_YORK);

    expect(listWeekDates(localDate)).toEqual(
      ['09', '10', '11', '12', '13', '14', '15'].map((day) => `2027-03-${day}`),
    );
  });
});

describe('toTimestamp', () => {
  test.each([
    ['2027-01-11T02:00Z', 'America/Los_Angeles', '2027-01-10', '18:00'],
    ['2027-01-10T05:00Z', NEW_YORK, '2027-01-10', '00:00'],
    ['2027-01-10T18:30Z', 'Asia/Kathmandu', '2027-01-11', '00:15'],
  ])('reads %s in %s as %s %s', (instant, timeZone, localDate, localTime) => {
    const at = Date.parse(instant);

    expect(toTimestamp(at, timeZone)).toEqual({ at, localDate, localTime });
  });
});

describe('toInstant', () => {
  test.each([
    ['a time after the spring transition with the new offset', '2027-03-14', '03:00', '-04:00'],
    ['a skipped time with the old offset', '2027-03-14', '02:30', '-05:00'],
    ['a repeated time to its first occurrence', '2027-11-07', '01:30', '-04:00'],
    ['a time after the autumn transition with the new offset', '2027-11-07', '02:00', '-05:00'],
  ])('resolves %s', (_description, localDate, localTime, offset) => {
    expect(toInstant({ localDate, localTime }, NEW_YORK)).toBe(
      Date.parse(`${localDate}T${localTime}${offset}`),
    );
  });
});

describe('toEditedInstant', () => {
  test('keeps the offset of an event from another zone', () => {
    const original = toTimestamp(Date.parse('2027-01-10T19:30-06:00'), 'America/Chicago');

    const at = toEditedInstant(original, { ...original, localTime: '19:00' }, 'Europe/Madrid');

    expect(at).toBe(Date.parse('2027-01-10T19:00-06:00'));
  });

  test('takes the new offset when the edit crosses a transition', () => {
    const original = toTimestamp(Date.parse('2027-03-14T10:00-04:00'), NEW_YORK);

    const at = toEditedInstant(original, { ...original, localDate: '2027-03-13' }, NEW_YORK);

    expect(at).toBe(Date.parse('2027-03-13T10:00-05:00'));
  });

  test('stays in the second occurrence of a repeated hour', () => {
    const original = toTimestamp(Date.parse('2027-11-07T01:30-05:00'), NEW_YORK);

    const at = toEditedInstant(original, { ...original, localTime: '01:25' }, NEW_YORK);

    expect(at).toBe(Date.parse('2027-11-07T01:25-05:00'));
  });
});

describe.each(TIME_ZONES)('the picker in %s', (timeZone) => {
  test.each([
    ['time', '00:15'],
    ['time', '02:30'],
    ['time', '12:15'],
    ['time', '22:30'],
    ['date', '2027-03-14'],
    ['date', '2027-12-31'],
  ])('returns the %s %s unchanged', (mode, value) => {
    expect(fromPickerDate(mode, toPickerDate(mode, value, timeZone), timeZone)).toBe(value);
  });
});
