import type { ReactElement } from 'react';

import { Button, EmptyState, Screen } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';

interface DatabaseErrorScreenProps {
  status: 'failed' | 'newerDatabase';
  onRetry: () => Promise<void>;
}

export function DatabaseErrorScreen({ status, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen>
      <EmptyState
        isNight
        title={t(`launch.${status}.title`)}
        message={t(`launch.${status}.message`)}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
