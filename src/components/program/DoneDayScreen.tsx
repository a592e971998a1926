import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { getContentLink } from '@/components/shared/contentLinks';
import {
  Icon,
  ListCard,
  ListRow,
  NavigationHeader,
  Row,
  Screen,
  Text,
} from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { formatDayStatus } from '@/i18n/programText';
import { getDayCard } from '@/lib/content';

import { DayCard } from './DayCard';

export function DoneDayScreen({ dayIndex }: { dayIndex: number }): ReactElement {
  const localizer = useLocalizer();
  const day = useRecords(({ programDays }) =>
    programDays.find((candidate) => candidate.dayIndex === dayIndex),
  );
  if (day?.status !== 'done') return <NotFoundScreen />;

  const { t, content } = localizer;
  const card = getDayCard(content, day);
  return (
    <Screen header={<NavigationHeader title={t('program.day', { day: dayIndex })} />}>
      <Text role="heading" preset="title">
        {card.title}
      </Text>
      <DayCard
        card={card}
        isSlower={day.variant === 'slower'}
        header={
          <Row gap="xs">
            <Icon name="check-circle" color="gold" size={20} />
            <Text preset="bodyBold" color="onHero">
              {formatDayStatus(localizer, day)}
            </Text>
          </Row>
        }
      />
      <ListCard>
        <ListRow {...getContentLink(content, { kind: 'script', id: card.scriptId })} />
      </ListCard>
    </Screen>
  );
}
