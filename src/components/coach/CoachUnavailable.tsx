import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, Button, EmptyState } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';

interface CoachUnavailableProps {
  reason: 'offline' | 'unconfigured';
  isInConversation: boolean;
}

export function CoachUnavailable({
  reason,
  isInConversation,
}: CoachUnavailableProps): ReactElement {
  const { t } = useLocalizer();
  const message = t(`coach.${reason}`);
  const action = { label: t('coach.openScripts'), onPress: () => router.navigate('/scripts') };

  if (!isInConversation) {
    return (
      <EmptyState isNight message={message}>
        <Button {...action} />
      </EmptyState>
    );
  }
  return (
    <Banner icon={{ name: 'cloud-off-outline', tone: 'night' }} message={message} action={action} />
  );
}
