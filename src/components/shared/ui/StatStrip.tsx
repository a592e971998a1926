import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/context/ThemeProvider';
import { useHasLargeText } from '@/hooks/useDevice';
import { spacing, type Tone } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

interface Stat {
  value: number | string;
  label: string;
  tone: Tone;
}

export function StatStrip({ stats }: { stats: readonly Stat[] }): ReactElement {
  const styles = useStyles();
  const isStacked = useHasLargeText();
  return (
    <Card isFlush style={isStacked ? styles.stack : styles.strip}>
      {stats.map(({ value, label, tone }, index) => (
        <View
          key={tone}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={isStacked ? styles.stackedStat : [styles.stat, index > 0 && styles.divided]}
        >
          <Text preset="heading" color={tone} style={styles.value}>
            {value}
          </Text>
          <Text preset="caption" color="textMuted" isCentered={!isStacked}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', paddingVertical: spacing.sm },
  stat: { flex: 1, alignItems: 'center', paddingHorizontal: 4 },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
  stack: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  stackedStat: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flexShrink: 0 },
}));
