import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/shared/ui';
import { useToday } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Tally } from '@/lib/tallies';
import { spacing } from '@/theme';
import type { LocalDate } from '@/types';

export const TimelineDateRow = memo(function TimelineDateRow({
  date,
  ...tally
}: Tally & { date: LocalDate }): ReactElement {
  const { t, formatRelativeDate, formatSuccessRate } = useLocalizer();
  const today = useToday();
  const total = tally.successCount + tally.accidentCount;
  const rate = formatSuccessRate(tally);
  return (
    <Row wraps spreads style={styles.row}>
      <Text role="heading" preset="section">
        {formatRelativeDate(date, today)}
      </Text>
      <Text preset="caption" color="textMuted">
        {total === 0
          ? t('log.noRate', { rate })
          : t('log.dateRate', { successCount: tally.successCount, total, rate })}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
