import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { LoadFailure } from '@/components/shared/LoadFailure';
import { EmptyState } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTimeline } from '@/hooks/useTimeline';
import { calculateTally } from '@/lib/tallies';
import { buildTimelineRows, type TimelineRow } from '@/lib/timeline';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { AddEventButton } from './AddEventButton';
import { TimelineDateRow } from './TimelineDateRow';
import { TimelineEventRow } from './TimelineEventRow';

export function Timeline(): ReactElement | null {
  const { t } = useLocalizer();
  const { status, events, countsByDate, refresh, loadNextPage } = useTimeline();
  const rows = useMemo(
    () => (status === 'ready' ? buildTimelineRows(events) : []),
    [status, events],
  );
  if (status === 'loading') return null;

  function renderRow({ item: row }: { item: TimelineRow }): ReactElement {
    if (row.kind === 'date')
      return <TimelineDateRow date={row.date} {...calculateTally(countsByDate[row.date])} />;
    return <TimelineEventRow event={row.event} isFirst={row.isFirst} isLast={row.isLast} />;
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={10}
      windowSize={7}
      onEndReached={() => void loadNextPage()}
      contentContainerStyle={styles.content}
      ListHeaderComponent={rows.length > 0 ? <AddEventButton variant="outline" /> : null}
      ListEmptyComponent={
        status === 'failed' ? (
          <LoadFailure onRetry={refresh} />
        ) : (
          <EmptyState message={t('log.empty')}>
            <AddEventButton variant="soft" />
          </EmptyState>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
