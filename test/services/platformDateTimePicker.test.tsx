import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { nativeDatePicker, nativeTimePicker } from '../support/nativePickers';

import { PlatformDateTimePicker } from '@/components/shared/PlatformDateTimePicker';

import { createDeferred } from '../support/deferred';
import { getControl, pressControl, renderAppWithFamily, runAndFlush } from '../support/renderApp';

// UTC+13 in January, so a date or a time read in UTC or in the process's zone is wrong.
const TIME_ZONE = 'Pacific/Auckland';

const iosPicker = {
  getOptions() {
    const { props } = screen.UNSAFE_getByType('RNDateTimePicker');
    return { ...props, value: props.date };
  },
  async selectInstant(timestamp: number) {
    const view = screen.UNSAFE_getByType('RNDateTimePicker');
    await runAndFlush(() => fireEvent(view, 'change', { nativeEvent: { timestamp } }));
  },
  async confirmInstant(timestamp: number) {
    await iosPicker.selectInstant(timestamp);
    await pressControl('Done');
  },
  dismiss: () => pressControl('Close'),
};

let androidDialog;
const androidPicker = {
  getOptions: () => androidDialog.options,
  confirmInstant: (timestamp: number) =>
    runAndFlush(() =>
      androidDialog.resolve({ action: `${androidDialog.options.mode}SetAction`, timestamp }),
    ),
  dismiss: () => runAndFlush(() => androidDialog.resolve({ action: 'dismissedAction' })),
};

function openAndroidDialog(options) {
  androidDialog = { options, ...createDeferred() };
  return androidDialog.promise;
}

nativeDatePicker.open.mockImplementation((options) =>
  openAndroidDialog({ ...options, mode: 'date' }),
);
nativeTimePicker.open.mockImplementation((options) =>
  openAndroidDialog({ ...options, mode: 'time' }),
);

const picker = Platform.OS === 'ios' ? iosPicker : androidPicker;

async function openPicker(mode: 'date' | 'time', deviceSettings = {}) {
  const phone = await renderAppWithFamily(
    mode === 'date' ? '/settings/child' : '/settings/moments',
    {
      now: '2027-01-10 08:00',
      timeZone: TIME_ZONE,
      deviceSettings,
      services: { DateTimePicker: PlatformDateTimePicker },
    },
  );
  await pressControl(mode === 'date' ? /^Start date, / : /^Before bath, /);
  return phone;
}

test('the time picker opens at the field’s time in the phone’s zone', async () => {
  await openPicker('time');

  const { mode, value, timeZoneName } = picker.getOptions();

  expect({ mode, timeZoneName }).toEqual({ mode: 'time', timeZoneName: TIME_ZONE });
  expect(new Date(value).toLocaleTimeString('en-GB', { timeZone: TIME_ZONE })).toBe('18:30:00');
});

test('the date picker opens at the field’s date and has no minimum', async () => {
  await openPicker('date');

  const { mode, value, minimumDate } = picker.getOptions();

  expect({ mode, minimumDate }).toEqual({ mode: 'date', minimumDate: undefined });
  expect(new Date(value).toLocaleDateString('en-GB', { timeZone: TIME_ZONE })).toBe('10/01/2027');
});

test.each([
  [12, { '00:15': '12:15 AM', '12:15': '12:15 PM', '22:30': '10:30 PM' }],
  [24, { '00:15': '00:15', '12:15': '12:15', '22:30': '22:30' }],
])('00:15, 12:15 and 22:30 are unchanged on a %i-hour clock', async (hourCount, expectedTexts) => {
  await openPicker('time', { uses24HourClock: hourCount === 24 });

  for (const [time, expectedText] of Object.entries(expectedTexts)) {
    await picker.confirmInstant(Date.parse(`2027-01-10T${time}+13:00`));
    await pressControl(`Before bath, ${expectedText}`);

    const reopenedDate = new Date(picker.getOptions().value);
    expect(reopenedDate.toLocaleTimeString('en-GB', { timeZone: TIME_ZONE })).toBe(`${time}:00`);
  }
});

test('a picked date is the local date, not the UTC date', async () => {
  await openPicker('date');

  await picker.confirmInstant(Date.parse('2027-01-16T00:00+13:00'));

  expect(getControl('Start date, Sat, Jan 16')).toBeOnTheScreen();
});

test('a dismissed picker keeps the value and can be opened again', async () => {
  await openPicker('time');

  await picker.dismiss();
  await pressControl('Before bath, 6:30 PM');
  await picker.confirmInstant(Date.parse('2027-01-10T19:00+13:00'));

  expect(getControl('Before bath, 7:00 PM')).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  describe('iOS', () => {
    test('a selection without Done is discarded', async () => {
      await openPicker('time');

      await iosPicker.selectInstant(Date.parse('2027-01-10T19:00+13:00'));
      await iosPicker.dismiss();

      expect(getControl('Before bath, 6:30 PM')).toBeOnTheScreen();
    });

    test('the calendar uses the app’s locale', async () => {
      await openPicker('date', { languageTags: ['en-NZ'] });

      expect(picker.getOptions().locale).toBe('en-NZ');
    });

    test('the time picker has no locale, which would override the 12/24-hour setting', async () => {
      await openPicker('time');

      expect(picker.getOptions().locale).toBeUndefined();
    });
  });
} else {
  describe('Android', () => {
    test.each([true, false])('is24Hour follows a phone setting of %s', async (uses24HourClock) => {
      await openPicker('time', { uses24HourClock });

      expect(picker.getOptions().is24Hour).toBe(uses24HourClock);
    });

    test('a re-render does not open the dialog again', async () => {
      const phone = await openPicker('time');

      await runAndFlush(() => phone.clock.setWallClock('2027-01-11 00:00'));

      expect(nativeTimePicker.open).toHaveBeenCalledTimes(1);
    });

    test('the field can be pressed again after the dialog fails to open', async () => {
      await openPicker('time');
      await runAndFlush(() => androidDialog.reject(new Error('E_NO_ACTIVITY')));

      await pressControl('Before bath, 6:30 PM');

      expect(nativeTimePicker.open).toHaveBeenCalledTimes(2);
    });
  });
}
