import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { EVENT_ICONS } from '@/components/shared/icons';
import { ListDivider, ListRow, Text } from '@/components/shared/ui';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import { radii } from '@/theme';
import type { PottyEvent } from '@/types';

interface TimelineEventRowProps {
  event: PottyEvent;
  isFirst: boolean;
  isLast: boolean;
}

/** Rows are virtualized one by one, so each draws its own part of the date's card. */
export const TimelineEventRow = memo(function TimelineEventRow({
  event,
  isFirst,
  isLast,
}: TimelineEventRowProps): ReactElement {
  const styles = useStyles();
  const { t, formatTime } = useLocalizer();
  const title = t(`eventTypes.${event.type}`);
  const time = formatTime(event.localTime);
  const note = event.note.replace(/\s+/g, ' ');
  const details = [t(`places.${event.place}`), note].filter(Boolean).join(' · ');
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <ListDivider />}
      <ListRow
        aria-label={[title, time, details].join(', ')}
        icon={EVENT_ICONS[event.type]}
        title={title}
        subtitle={details}
        trailing={
          <Text preset="small" color="textMuted">
            {time}
          </Text>
        }
        indicator={null}
        onPress={() => router.navigate(`/event/${event.id}`)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
