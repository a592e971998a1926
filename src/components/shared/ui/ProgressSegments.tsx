import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import { radii, type ColorName } from '@/theme';

/** Decorative: the text beside it states the progress. */
export function ProgressSegments({
  segmentColors,
}: {
  segmentColors: readonly ColorName[];
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      {segmentColors.map((color, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: colors[color] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
