import { useState, type ReactElement, type ReactNode } from 'react';
import {
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, useTheme } from '@/context/ThemeProvider';
import { spacing } from '@/theme';
import { MAX_FONT_SCALE, textPresets } from '@/typography';

import { getInputStyles } from './surfaceStyles';

export interface TextInputProps extends Omit<NativeTextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

export function TextInput({
  label,
  hasError,
  leading,
  trailing,
  frameStyle,
  style,
  ...props
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, frameStyle]}
    >
      {leading}
      <NativeTextInput
        aria-label={label}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  ...getInputStyles(theme),
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontFamily: textPresets.body.fontFamily,
    fontSize: textPresets.body.fontSize,
    color: theme.colors.text,
  },
}));
