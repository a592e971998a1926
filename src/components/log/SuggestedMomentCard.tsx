import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Card, Section, Text } from '@/components/shared/ui';
import { useToday } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { detectAccidentPattern } from '@/lib/accidentPattern';
import { canAddCustomMoment } from '@/lib/moments';
import type { PottyEvent } from '@/types';

export function SuggestedMomentCard({
  events,
}: {
  events: readonly PottyEvent[];
}): ReactElement | null {
  const { t, formatTime } = useLocalizer();
  const today = useToday();
  const moments = useRecords((records) => records.moments);
  const pattern = detectAccidentPattern(events, moments, today);
  if (!pattern) return null;

  return (
    <Card>
      <Section title={t('weekly.pattern.title')} color="accident" gap="xs">
        <Text>
          {t('weekly.pattern.body', {
            dateCount: pattern.dateCount,
            time: formatTime(pattern.earliestTime),
          })}
        </Text>
      </Section>
      {canAddCustomMoment(moments) && (
        <Button
          variant="soft"
          icon="bell-plus-outline"
          label={t('weekly.pattern.action', { time: formatTime(pattern.suggestedTime) })}
          onPress={() =>
            router.navigate({ pathname: '/moment/new', params: { time: pattern.suggestedTime } })
          }
        />
      )}
    </Card>
  );
}
