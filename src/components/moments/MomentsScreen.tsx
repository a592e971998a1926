import type { ReactElement } from 'react';

import { NavigationHeader, Screen } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';

import { MomentList } from './MomentList';

export function MomentsScreen(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen header={<NavigationHeader title={t('moments.title')} />}>
      <MomentList />
    </Screen>
  );
}
