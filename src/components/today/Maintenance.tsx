import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DayCard } from '@/components/program/DayCard';
import { Deferred } from '@/components/shared/Deferred';
import { Button } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';

import { ProgramProgress } from './ProgramProgress';
import { TodayLinks } from './TodayLinks';

export function Maintenance(): ReactElement {
  const { t, content } = useLocalizer();
  const card = content.cards.maintenance;
  return (
    <>
      <DayCard card={card} header={<ProgramProgress title={card.title} />}>
        <Button
          variant="soft"
          icon="flag-outline"
          label={t('programSummary.title')}
          onPress={() => router.navigate('/today/summary')}
        />
      </DayCard>
      <Deferred>
        <TodayLinks scriptId={card.scriptId} />
      </Deferred>
    </>
  );
}
