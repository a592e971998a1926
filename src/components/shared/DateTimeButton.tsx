import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/context/ServicesProvider';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useToday } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { PickerMode, PickerValue } from '@/lib/pickerDate';

import { Chip, getInputStyles, Icon, PressableScale, Text } from './ui';

interface DateTimeButtonProps {
  mode: PickerMode;
  label: string;
  value: PickerValue;
  onChange: (value: PickerValue) => unknown;
  /** A chip sits in a list row; a field sits in a form. */
  variant: 'chip' | 'field';
  hasError?: boolean;
}

/** Shows a date or a time, and opens the platform's picker to change it. */
export function DateTimeButton({
  mode,
  label,
  value,
  onChange,
  variant,
  hasError,
}: DateTimeButtonProps): ReactElement {
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const { formatRelativeDate, formatTime } = useLocalizer();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const text = mode === 'date' ? formatRelativeDate(value, today) : formatTime(value);
  const accessibilityLabel = `${label}, ${text}`;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {variant === 'chip' ? (
        <Chip label={text} accessibilityLabel={accessibilityLabel} onPress={openPicker} />
      ) : (
        <PressableScale
          aria-label={accessibilityLabel}
          onPress={openPicker}
          style={[styles.frame, isOpen && styles.focused, hasError && styles.invalid]}
        >
          <Icon
            name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
            color="textMuted"
            size={20}
          />
          <Text>{text}</Text>
        </PressableScale>
      )}
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value}
          onConfirm={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(getInputStyles);
