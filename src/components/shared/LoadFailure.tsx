import type { ReactElement } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import { Button, EmptyState } from './ui';

export function LoadFailure({ onRetry }: { onRetry: () => Promise<void> }): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState isNight title={t('errors.load.title')} message={t('errors.load.body')}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
