import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import type { ColorName } from '@/theme';
import { getMaxFontScale, textPresets, type TextPreset } from '@/typography';

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  preset = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(preset)}
      style={[
        styles.base,
        styles[preset],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...textPresets,
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
