import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';

import { Banner, Button, EmptyState } from '@/components/shared/ui';
import { useCoachStore } from '@/hooks/useCoachStore';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { isBlank } from '@/lib/text';

import { MessageHelp } from './MessageHelp';

/** Says why nothing can be sent, and matches the draft against the bundled help instead. */
export function CoachUnavailable({ reason }: { reason: 'offline' | 'unconfigured' }): ReactElement {
  const { t } = useLocalizer();
  const hasMessages = useRecords(({ coachMessages }) => coachMessages.length > 0);
  const draft = useDeferredValue(useCoachStore((state) => state.draft));
  const message = t(`coach.${reason}`);
  const action = { label: t('coach.openScripts'), onPress: () => router.navigate('/scripts') };

  if (!hasMessages && isBlank(draft)) {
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
