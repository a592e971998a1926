import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { getContentLink } from '@/components/shared/contentLinks';
import { LoadFailure } from '@/components/shared/LoadFailure';
import { TallyStrip } from '@/components/shared/TallyStrip';
import {
  Card,
  Column,
  HeroPanel,
  ListCard,
  ListItem,
  ListRow,
  Mascot,
  NavigationHeader,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/shared/ui';
import type { ProgramTotals } from '@/db/reports';
import { useHasLargeText } from '@/hooks/useDevice';
import { useProgramTotals } from '@/hooks/useEventQuery';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { findActiveDay } from '@/lib/program';

const NEXT_STEP_IDS = ['timeline', 'routine', 'nights'] as const;

function ProgramSummary({ totals }: { totals: ProgramTotals }): ReactElement {
  const { t, content, formatDate } = useLocalizer();
  const hasLargeText = useHasLargeText();
  const starCount = useRecords(({ stars }) => stars.total);
  const { startDate, endDate } = totals;
  return (
    <>
      <Card isFlush>
        <HeroPanel>
          <Row>
            <Column grows>
              <Section
                title={`${formatDate(startDate, 'short')} – ${formatDate(endDate, 'short')}`}
                color="onHero"
                gap="xs"
              >
                <Text preset="heading" color="onHero">
                  {t('programSummary.heading')}
                </Text>
              </Section>
            </Column>
            {!hasLargeText && <Mascot size={84} />}
          </Row>
          <Text color="onHero">{t('programSummary.body')}</Text>
        </HeroPanel>
      </Card>
      <TallyStrip tally={totals} starCount={starCount} starLabelKey="starsInAll" />
      <Card>
        <Section title={t('programSummary.nextTitle')}>
          {NEXT_STEP_IDS.map((id) => (
            <ListItem key={id}>{t(`programSummary.next.${id}`)}</ListItem>
          ))}
        </Section>
      </Card>
      <ListCard>
        <ListRow {...getContentLink(content, { kind: 'guide', id: 'taking_a_break' })} />
        <ListRow {...getContentLink(content, { kind: 'guide', id: 'pediatrician' })} />
      </ListCard>
    </>
  );
}

export function ProgramSummaryScreen(): ReactElement {
  const { t } = useLocalizer();
  const totals = useProgramTotals();
  const activeDay = useRecords(({ programDays }) => findActiveDay(programDays));
  if (activeDay) return <NotFoundScreen />;
  return (
    <Screen header={<NavigationHeader title={t('programSummary.title')} />}>
      {totals.status === 'ready' && <ProgramSummary totals={totals.data} />}
      {totals.status === 'failed' && <LoadFailure onRetry={totals.refresh} />}
    </Screen>
  );
}
