import type { ReactElement } from 'react';

import { navigateBack } from '@/components/navigation/navigateBack';
import { Button, EmptyState, Screen } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';

export function NotFoundScreen(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen>
      <EmptyState title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.action')} onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
