import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  grows?: boolean;
}

interface RowProps extends ColumnProps {
  wraps?: boolean;
  alignsTop?: boolean;
  /** Puts the first child at the start and the last at the end. */
  spreads?: boolean;
}

export function Column({ gap, grows, style, ...props }: ColumnProps): ReactElement {
  return (
    <View
      style={[
        gap && { rowGap: spacing[gap], columnGap: spacing[gap] },
        grows && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  wraps,
  alignsTop,
  spreads,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[
        styles.row,
        wraps && styles.wrap,
        alignsTop && styles.top,
        spreads && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
});
