import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BAR_MARGIN, spacing } from '@/theme';

import { FontScaleLimit } from '../ui/FontScaleLimit';
import { BadgeCelebration } from './BadgeCelebration';
import { Snackbar } from './Snackbar';

/** Stacks the celebration above the snackbar, over the content and clear of the footer. */
export function FeedbackLayer({ bottomInset }: { bottomInset: number }): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { bottom: bottomInset }]}>
      <FontScaleLimit>
        <BadgeCelebration />
        <Snackbar />
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: BAR_MARGIN,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
});
