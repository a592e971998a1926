import type { ReactElement } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { Tally } from '@/lib/tallies';

import { StatStrip } from './ui';

interface TallyStripProps {
  tally: Tally;
  starCount: number;
  starLabelKey: 'starsToday' | 'starsInAll';
}

export function TallyStrip({ tally, starCount, starLabelKey }: TallyStripProps): ReactElement {
  const { t } = useLocalizer();
  const { successCount, accidentCount } = tally;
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
        { tone: 'star', value: starCount, label: t(`stats.${starLabelKey}`, { count: starCount }) },
      ]}
    />
  );
}
