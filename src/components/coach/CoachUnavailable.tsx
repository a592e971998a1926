import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';

import { Banner, Button, EmptyState } from '@/components/shared/ui';
import { useCoachStore } from '@/hooks/useCoachStore';
import { useLocalizer } from '@/hooks/useLocalizer';

import { MessageHelp } from './MessageHelp';

interface CoachUnavailableProps {
  reason: 'offline' | 'unconfigured';
  isInConversation: boolean;
}

/** Says why nothing can be sent, and matches the draft against the bundled help instead. */
export function CoachUnavailable({
  reason,
  isInConversation,
}: CoachUnavailableProps): ReactElement {
  const { t } = useLocalizer();
  const draft = useDeferredValue(useCoachStore((state) => state.draft));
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
    <>
      <Banner
        icon={{ name: 'cloud-off-outline', tone: 'night' }}
        message={message}
        action={action}
      />
      <MessageHelp text={draft} isAnnounced />
    </>
  );
}
