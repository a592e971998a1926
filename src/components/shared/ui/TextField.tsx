import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { exceedsLength } from '@/lib/text';
import { MAX_COMPACT_FONT_SCALE } from '@/typography';

import { Field, FieldError } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface LengthProps {
  value: string;
  maxLength: number;
}

export function LengthCounter({ value, maxLength }: LengthProps): ReactElement {
  return (
    <Text
      preset="caption"
      style={styles.counter}
      color={exceedsLength(value, maxLength) ? 'danger' : 'textMuted'}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {`${value.trim().length}/${maxLength}`}
    </Text>
  );
}

/** Text past `maxLength` is kept and reported, because a native limit cuts a paste silently. */
export function TextField({
  error,
  maxLength,
  ...props
}: TextInputProps & LengthProps & { error?: string }): ReactElement {
  const { t } = useLocalizer();
  const isTooLong = exceedsLength(props.value, maxLength);
  const message = isTooLong ? t('common.tooLong', { maxLength }) : error;
  return (
    <Field
      label={props.label}
      counter={
        (props.multiline || isTooLong) && (
          <LengthCounter value={props.value} maxLength={maxLength} />
        )
      }
    >
      <TextInput
        hasError={message !== undefined}
        style={props.multiline && styles.multiline}
        {...props}
      />
      {message !== undefined && <FieldError message={message} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 0 },
  multiline: { minHeight: 76, maxHeight: 140, textAlignVertical: 'top' },
});
