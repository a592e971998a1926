import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, Text } from '@/components/shared/ui';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import { calculateTally, type EventCounts, type EventCountsByDate } from '@/lib/tallies';
import { listWeekDates } from '@/lib/weekly';
import { spacing } from '@/theme';
import type { LocalDate } from '@/types';

const MAX_BAR_HEIGHT = 126;
/** Keeps the bars short in a week with few events. */
const MIN_AXIS_COUNT = 4;
/** Seven columns share the card's width, which leaves their labels little room to grow. */
const MAX_LABEL_FONT_SCALE = 1.15;
const SERIES = ['successCount', 'accidentCount'] as const;

interface ChartColumnProps {
  date: LocalDate;
  counts: EventCounts | undefined;
  axisCount: number;
  isToday: boolean;
}

function ChartColumn({ date, counts, axisCount, isToday }: ChartColumnProps): ReactElement {
  const styles = useStyles();
  const { t, formatDate } = useLocalizer();
  const tally = calculateTally(counts);
  const spokenCounts = counts
    ? SERIES.map((series) => t(`weekly.spoken.${series}`, { count: tally[series] })).join(', ')
    : t('common.nothingLogged');

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date, 'long')}: ${spokenCounts}`}
      style={styles.column}
    >
      <View style={styles.bars}>
        {counts ? (
          SERIES.map((series) => (
            <View key={series} style={styles.barWithLabel}>
              <Text preset="tiny" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
                {tally[series]}
              </Text>
              {tally[series] > 0 && (
                <View
                  style={[
                    styles.bar,
                    styles[series],
                    { height: (tally[series] / axisCount) * MAX_BAR_HEIGHT },
                  ]}
                />
              )}
            </View>
          ))
        ) : (
          <Text preset="caption" color="textMuted">
            –
          </Text>
        )}
      </View>
      <Text
        preset={isToday ? 'tinyBold' : 'tiny'}
        color={isToday ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        isCentered
      >
        {formatDate(date, 'weekday')}
      </Text>
    </View>
  );
}

export function WeeklyChart({
  countsByDate,
  today,
}: {
  countsByDate: EventCountsByDate;
  today: LocalDate;
}): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const tallies = Object.values(countsByDate).map(calculateTally);
  const axisCount = Math.max(
    MIN_AXIS_COUNT,
    ...tallies.flatMap((tally) => SERIES.map((series) => tally[series])),
  );
  return (
    <>
      <View style={styles.chart}>
        {listWeekDates(today).map((date) => (
          <ChartColumn
            key={date}
            date={date}
            counts={countsByDate[date]}
            axisCount={axisCount}
            isToday={date === today}
          />
        ))}
      </View>
      <Row aria-hidden wraps style={styles.legend}>
        {SERIES.map((series) => (
          <Row key={series} gap="xs">
            <View style={[styles.swatch, styles[series]]} />
            <Text preset="caption" color="textMuted">
              {t(`weekly.legend.${series}`)}
            </Text>
          </Row>
        ))}
        <Text preset="caption" color="textMuted">{`– ${t('common.nothingLogged')}`}</Text>
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, softColors }) => ({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    height: MAX_BAR_HEIGHT + spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  barWithLabel: { alignItems: 'center', gap: 2, minWidth: '35%' },
  bar: {
    alignSelf: 'stretch',
    minHeight: 6,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    borderRadius: 3,
  },
  successCount: { backgroundColor: colors.primary },
  accidentCount: {
    borderWidth: 2,
    borderColor: colors.accident,
    backgroundColor: softColors.accident,
  },
  legend: { columnGap: spacing.md, rowGap: 2 },
  swatch: { width: 11, height: 11, borderRadius: 4 },
}));
