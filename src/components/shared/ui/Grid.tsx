import { Children, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { useFontScale } from '@/hooks/useDevice';
import { SCREEN_MARGIN, spacing } from '@/theme';

const GAP = spacing.sm;

interface GridProps extends Omit<ViewProps, 'style'> {
  /** The permitted column counts, largest first. */
  columnCounts: readonly number[];
  /** The width that a cell needs at the default text size. */
  minCellWidth: number;
}

/** A full-width grid that drops columns on a narrow screen or with large text. */
export function Grid({ columnCounts, minCellWidth, children, ...props }: GridProps): ReactElement {
  const gridWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN + GAP;
  const cellWidth = minCellWidth * useFontScale() + GAP;
  const columnCount = columnCounts.find((count) => count * cellWidth <= gridWidth) ?? 1;
  // Rounding down keeps a row's widths from adding up to more than 100%.
  const cellStyle = {
    width: `${Math.floor(10_000 / columnCount) / 100}%`,
    padding: GAP / 2,
  } as const;
  return (
    <View style={styles.grid} {...props}>
      {Children.map(children, (cell) => (
        <View style={cellStyle}>{cell}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
});
