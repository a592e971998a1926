import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, Text } from '@/components/shared/ui';
import { createThemedStyles, useTheme } from '@/context/ThemeProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatDayStatus } from '@/i18n/programText';
import { getDayCard } from '@/lib/content';
import { isActiveDay } from '@/lib/program';
import { radii } from '@/theme';
import type { ProgramDay } from '@/types';
import { MAX_COMPACT_FONT_SCALE } from '@/typography';

const STATUS_STYLES = {
  done: { fill: 'primary', numberColor: 'onPrimary', indicator: 'check' },
  current: { fill: 'gold', numberColor: 'onGold', indicator: 'chevron-right' },
  repeated: { fill: 'gold', numberColor: 'onGold', indicator: 'repeat' },
  locked: { fill: 'surfaceMuted', numberColor: 'textMuted', indicator: 'lock-outline' },
} as const;

function openDay(day: ProgramDay): void {
  if (isActiveDay(day)) router.dismissTo('/today');
  else router.navigate(`/today/day/${day.dayIndex}`);
}

export function ProgramDayRow({ day }: { day: ProgramDay }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const localizer = useLocalizer();
  const { fill, numberColor, indicator } = STATUS_STYLES[day.status];
  const { title } = getDayCard(localizer.content, day);
  const status = formatDayStatus(localizer, day);
  const isLocked = day.status === 'locked';

  return (
    <View style={isActiveDay(day) && styles.activeRow}>
      <ListRow
        aria-label={[localizer.t('program.day', { day: day.dayIndex }), title, status].join(', ')}
        leading={
          <View style={[styles.number, { backgroundColor: colors[fill] }]}>
            <Text preset="label" color={numberColor} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {day.dayIndex}
            </Text>
          </View>
        }
        title={title}
        titleColor={isLocked ? 'textMuted' : 'text'}
        subtitle={status}
        indicator={indicator}
        onPress={isLocked ? undefined : () => openDay(day)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ softColors }) => ({
  activeRow: { backgroundColor: softColors.primary },
  number: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
