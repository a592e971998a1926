import type { ReactElement } from 'react';

import { StatStrip } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { useTodayTally } from '@/hooks/useTodayTally';

export function TodayStats(): ReactElement {
  const { t } = useLocalizer();
  const { successCount, accidentCount } = useTodayTally();
  const starCount = useRecords(({ stars }) => stars.today);
  return (
    <StatStrip
      stats={[
        {
          tone: 'primary',
          value: successCount,
          label: t('stats.successes', { count: successCount }),
        },
        {
          tone: 'accident',
          value: accidentCount,
          label: t('stats.accidents', { count: accidentCount }),
        },
        { tone: 'star', value: starCount, label: t('stats.starsToday', { count: starCount }) },
      ]}
    />
  );
}
