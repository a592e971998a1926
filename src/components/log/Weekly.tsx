import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EVENT_ICONS } from '@/components/shared/icons';
import { LoadFailure } from '@/components/shared/LoadFailure';
import {
  Card,
  EmptyState,
  ListCard,
  ListRow,
  Section,
  StatStrip,
  Text,
} from '@/components/shared/ui';
import { useToday } from '@/hooks/useDevice';
import { useWeekEvents } from '@/hooks/useEventQuery';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { poolTallies } from '@/lib/tallies';
import { countDryNights, getWeekStartDate } from '@/lib/weekly';
import type { PottyEvent } from '@/types';

import { AddEventButton } from './AddEventButton';
import { SuggestedMomentCard } from './SuggestedMomentCard';
import { WeeklyChart } from './WeeklyChart';

function WeeklyProgress({ events }: { events: readonly PottyEvent[] }): ReactElement {
  const { t, formatDate, formatSuccessRate } = useLocalizer();
  const today = useToday();
  const countsByDate = useRecords(({ activity }) => activity.countsByDate);
  if (Object.keys(countsByDate).length === 0) {
    return (
      <EmptyState message={t('weekly.empty')}>
        <AddEventButton variant="soft" />
      </EmptyState>
    );
  }

  const tally = poolTallies(countsByDate);
  const { successCount } = tally;
  const total = successCount + tally.accidentCount;
  const dryNightCount = countDryNights(events, today);
  return (
    <>
      <Card>
        <Section
          title={`${formatDate(getWeekStartDate(today), 'short')} – ${formatDate(today, 'short')}`}
          color="textMuted"
          gap="xs"
        >
          <Text preset="heading">
            {successCount === 0
              ? t('weekly.headingWithoutSuccess')
              : t('weekly.heading', { count: successCount })}
          </Text>
        </Section>
        <WeeklyChart countsByDate={countsByDate} today={today} />
      </Card>
      <StatStrip
        stats={[
          {
            tone: 'primary',
            value: formatSuccessRate(tally),
            label:
              total === 0
                ? t('stats.successRate')
                : t('stats.successRateWithCounts', { successCount, total }),
          },
          {
            tone: 'night',
            value: dryNightCount,
            label: t('stats.dryNights', { count: dryNightCount }),
          },
        ]}
      />
      <SuggestedMomentCard events={events} />
    </>
  );
}

export function Weekly(): ReactElement | null {
  const { t, formatRelativeDate, formatTime } = useLocalizer();
  const today = useToday();
  const lastPoop = useRecords(({ activity }) => activity.lastPoop);
  const weekEvents = useWeekEvents();
  if (weekEvents.status === 'failed') return <LoadFailure onRetry={weekEvents.refresh} />;
  if (weekEvents.status !== 'ready') return null;

  return (
    <>
      <WeeklyProgress events={weekEvents.data} />
      <ListCard>
        <ListRow
          icon={EVENT_ICONS.poop}
          title={t('weekly.lastPoop')}
          subtitle={
            lastPoop
              ? `${formatRelativeDate(lastPoop.localDate, today)}, ${formatTime(lastPoop.localTime)}`
              : t('weekly.noPoopYet')
          }
        />
        <ListRow
          icon={{ name: 'stethoscope', tone: 'primary' }}
          title={t('healthSummary.title')}
          onPress={() => router.navigate('/health-summary')}
        />
      </ListCard>
    </>
  );
}
