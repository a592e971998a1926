import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '@/context/ThemeProvider';
import { spacing, type Tone } from '@/theme';

import { getSurfaceStyle } from './surfaceStyles';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** The children reach the card's edges and supply their own padding. */
  isFlush?: boolean;
}

export function Card({ tone, isFlush, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const { softColors } = useTheme();
  const tint: ViewStyle | undefined = tone && {
    backgroundColor: softColors[tone],
    borderColor: softColors[tone],
  };
  return (
    <View style={[styles.card, isFlush ? styles.flush : styles.padded, tint, style]} {...props} />
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: getSurfaceStyle(theme),
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
}));
