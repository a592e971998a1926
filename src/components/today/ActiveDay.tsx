import type { ReactElement } from 'react';

import { DayCard } from '@/components/program/DayCard';
import { PauseRow } from '@/components/program/PauseRow';
import { getContentLink } from '@/components/shared/contentLinks';
import { Deferred } from '@/components/shared/Deferred';
import { ListCard, ListRow } from '@/components/shared/ui';
import { useActions } from '@/hooks/useActions';
import { useToday } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getDayCard } from '@/lib/content';
import { getNextCompletionDate, isBeforeStart, PROGRAM_DAY_COUNT } from '@/lib/program';
import type { ProgramDay } from '@/types';

import { DayActions } from './DayActions';
import { ProgramProgress } from './ProgramProgress';
import { TodayLinks } from './TodayLinks';

export function ActiveDay({ day }: { day: ProgramDay }): ReactElement {
  const { t, content, formatDate } = useLocalizer();
  const { setDayVariant } = useActions();
  const today = useToday();
  const card = getDayCard(content, day);
  const otherVariant = day.variant === 'slower' ? 'standard' : 'slower';

  return (
    <>
      {isBeforeStart(day, today) && (
        <ListCard>
          <ListRow
            icon={{ name: 'calendar-heart', tone: 'star' }}
            title={t('today.startsOn', {
              date: formatDate(getNextCompletionDate(day, today), 'long'),
            })}
            subtitle={t('today.beforeStartHint')}
          />
          <ListRow {...getContentLink(content, { kind: 'guide', id: 'getting_ready' })} />
        </ListCard>
      )}
      <DayCard
        card={card}
        isSlower={day.variant === 'slower'}
        header={
          <ProgramProgress
            title={t('program.dayOfTotal', { day: day.dayIndex, total: PROGRAM_DAY_COUNT })}
          />
        }
      >
        <DayActions day={day} />
      </DayCard>
      <Deferred>
        <TodayLinks scriptId={card.scriptId} />
        <ListCard>
          <ListRow
            icon={{ name: otherVariant === 'slower' ? 'tortoise' : 'walk', tone: 'primary' }}
            title={t(`today.switchTo.${otherVariant}.title`)}
            subtitle={t(`today.switchTo.${otherVariant}.body`)}
            indicator="swap-horizontal"
            onPress={() => setDayVariant(otherVariant)}
          />
          <PauseRow />
        </ListCard>
      </Deferred>
    </>
  );
}
