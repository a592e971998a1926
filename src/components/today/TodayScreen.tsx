import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { Screen } from '@/components/shared/ui';
import { useRecords } from '@/hooks/useRecords';
import { findActiveDay, isPaused } from '@/lib/program';

import { ActiveDay } from './ActiveDay';
import { AdvisoryCard } from './AdvisoryCard';
import { Maintenance } from './Maintenance';
import { PauseCard } from './PauseCard';
import { QuickLogBar } from './QuickLogBar';
import { TodayHeader } from './TodayHeader';
import { TodayStats } from './TodayStats';

function ProgramSection(): ReactElement {
  const activeDay = useRecords(({ programDays }) => findActiveDay(programDays));
  const pause = useRecords((records) => records.pause);
  if (isPaused(pause)) return <PauseCard />;
  return activeDay ? <ActiveDay day={activeDay} /> : <Maintenance />;
}

export function TodayScreen(): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const cardKey = useRecords(({ programDays, pause }) => {
    const day = findActiveDay(programDays);
    return [day?.dayIndex, day?.variant, isPaused(pause)].join();
  });
  // The controls that change the card are below it, so the new card is scrolled into view.
  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [cardKey]);

  return (
    <Screen footer={<QuickLogBar />} scrollProps={{ ref: scrollRef }}>
      <TodayHeader />
      <TodayStats />
      <AdvisoryCard />
      <ProgramSection />
    </Screen>
  );
}
