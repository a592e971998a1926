import type { ReactElement } from 'react';

import { Column, ListCard, NavigationHeader, Screen, Text } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { countDoneDays, PROGRAM_DAY_COUNT } from '@/lib/program';

import { ProgramDayRow } from './ProgramDayRow';

export function ProgramScreen(): ReactElement {
  const { t } = useLocalizer();
  const days = useRecords((records) => records.programDays);
  return (
    <Screen header={<NavigationHeader title={t('program.title')} />}>
      <Column>
        <Text role="heading" preset="title">
          {t('program.heading')}
        </Text>
        <Text color="textMuted">
          {t('program.progress', { doneCount: countDoneDays(days), total: PROGRAM_DAY_COUNT })}
        </Text>
      </Column>
      <ListCard>
        {days.map((day) => (
          <ProgramDayRow key={day.dayIndex} day={day} />
        ))}
      </ListCard>
    </Screen>
  );
}
