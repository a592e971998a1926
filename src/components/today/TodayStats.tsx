import type { ReactElement } from 'react';

import { TallyStrip } from '@/components/shared/TallyStrip';
import { useRecords } from '@/hooks/useRecords';
import { useTodayTally } from '@/hooks/useTodayTally';

export function TodayStats(): ReactElement {
  const tally = useTodayTally();
  const starCount = useRecords(({ stars }) => stars.today);
  return <TallyStrip tally={tally} starCount={starCount} starLabelKey="starsToday" />;
}
