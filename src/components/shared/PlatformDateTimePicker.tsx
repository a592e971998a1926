import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useServices } from '@/context/ServicesProvider';
import { useTheme } from '@/context/ThemeProvider';
import { useDevice } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { fromPickerDate, toPickerDate } from '@/lib/pickerDate';
import type { DateTimePickerProps } from '@/services/services';

import { Button, Sheet } from './ui';

function AndroidPicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps): null {
  const timeZone = useServices().clock.getTimeZone();
  const is24Hour = useDevice((state) => state.settings.uses24HourClock);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      is24Hour,
      timeZoneName: timeZone,
      value: toPickerDate(mode, value, timeZone),
      onValueChange: (_, date) => onConfirm(fromPickerDate(mode, date, timeZone)),
      onDismiss,
      onError: onDismiss,
    }),
  );
  // Opening it again on a later render would reset the parent's selection.
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { t, locale } = useLocalizer();
  const { colors, scheme } = useTheme();
  const timeZone = useServices().clock.getTimeZone();
  const [date, setDate] = useState(() => toPickerDate(mode, value, timeZone));
  return (
    <Sheet title={title} onClose={onDismiss} hasDraggableContent>
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // A locale on the time picker would override the phone's 12/24-hour setting.
        locale={mode === 'date' ? locale : undefined}
        timeZoneName={timeZone}
        themeVariant={scheme}
        accentColor={colors.primary}
        value={date}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(fromPickerDate(mode, date, timeZone))}
      />
    </Sheet>
  );
}

export const PlatformDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
