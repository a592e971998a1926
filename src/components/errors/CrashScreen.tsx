import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, Screen } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen>
      <EmptyState isNight title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('common.tryAgain')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
