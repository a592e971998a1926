import type { ReactElement } from 'react';
import {
  Text as NativeText,
  PixelRatio,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import type { ColorName } from '@/theme';
import { getMaxFontScale, textPresets, type TextPreset } from '@/typography';

import { useFontScaleLimit } from './FontScaleLimit';

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Text({
  preset = 'body',
  color = 'text',
  isCentered,
  maxFontSizeMultiplier = getMaxFontScale(preset),
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = Math.min(maxFontSizeMultiplier, useFontScaleLimit());
  // Android caps fontSize at maxFontSizeMultiplier but keeps scaling an explicit lineHeight.
  const usesFontLineHeight = Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontScale;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.base,
        styles[preset],
        { color: colors[color] },
        isCentered && styles.centered,
        usesFontLineHeight && styles.fontLineHeight,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...textPresets,
  base: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
  fontLineHeight: { lineHeight: undefined },
});
