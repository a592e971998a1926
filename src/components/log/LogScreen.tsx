import { useState, type ReactElement } from 'react';

import { Screen, SegmentedControl, TabHeader } from '@/components/shared/ui';
import { useChildProfile } from '@/hooks/useChild';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Timeline } from './Timeline';
import { Weekly } from './Weekly';

const SEGMENTS = ['timeline', 'weekly'] as const;

export function LogScreen(): ReactElement {
  const { t } = useLocalizer();
  const { name } = useChildProfile();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('timeline');
  return (
    <Screen
      hasOwnScrolling={segment === 'timeline'}
      header={
        <>
          <TabHeader
            eyebrow={name ? t('log.eyebrowNamed', { name }) : t('log.eyebrow')}
            title={t('tabs.log')}
          />
          <SegmentedControl
            label={t('log.viewLabel')}
            options={SEGMENTS.map((value) => ({ value, label: t(`log.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
        </>
      }
    >
      {segment === 'timeline' ? <Timeline /> : <Weekly />}
    </Screen>
  );
}
