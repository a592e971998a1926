import type { ReactElement } from 'react';

import { Button, Column, Icon, Row, Text } from '@/components/shared/ui';
import { useStores } from '@/context/ServicesProvider';
import { useActions } from '@/hooks/useActions';
import { useToday } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { shiftDate } from '@/lib/localDate';
import { canCompleteDay, canRepeatDay, getNextCompletionDate } from '@/lib/program';
import { STARS_PER_DONE_DAY } from '@/lib/rewards';
import type { ProgramDay } from '@/types';

export function DayActions({ day }: { day: ProgramDay }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { showSnackbar } = useStores().feedback;
  const { completeProgramDay, repeatProgramDay } = useActions();
  const today = useToday();
  const completionDate = getNextCompletionDate(day, today);

  async function completeDay(): Promise<void> {
    const result = await completeProgramDay();
    if (!result.ok || result.value === null) return;
    showSnackbar({
      title: t('today.dayDone', { day: result.value }),
      body: t('today.dayDoneBody', { starCount: STARS_PER_DONE_DAY }),
    });
  }

  async function repeatDay(): Promise<void> {
    const result = await repeatProgramDay();
    if (result.ok) showSnackbar({ title: t('today.dayRepeated', { day: day.dayIndex }) });
  }

  return (
    <Column gap="sm">
      {canCompleteDay(day, today) ? (
        <Button variant="soft" icon="check" label={t('today.markDone')} onPress={completeDay} />
      ) : (
        <Row>
          <Icon name="calendar-clock-outline" color="textMuted" size={20} />
          <Text preset="small" color="textMuted">
            {completionDate === shiftDate(today, 1)
              ? t('today.completableTomorrow')
              : t('today.completableOn', { date: formatDate(completionDate, 'long') })}
          </Text>
        </Row>
      )}
      {canRepeatDay(day, today) && (
        <Button variant="outline" icon="repeat" label={t('today.repeatDay')} onPress={repeatDay} />
      )}
    </Column>
  );
}
