import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';

export function AddEventButton({ variant }: { variant: 'soft' | 'outline' }): ReactElement {
  const { t } = useLocalizer();
  return (
    <Button
      variant={variant}
      icon="plus"
      label={t('log.addPastEvent')}
      onPress={() => router.navigate('/event/new')}
    />
  );
}
