import type { ReactElement } from 'react';

import { Screen } from '@/components/shared/ui';
import { useServices } from '@/context/ServicesProvider';
import { useDevice, useHasLargeText, useIsNarrowScreen } from '@/hooks/useDevice';
import { useRecords } from '@/hooks/useRecords';

import { CoachHeader } from './CoachHeader';
import { CoachIntroduction } from './CoachIntroduction';
import { CoachUnavailable } from './CoachUnavailable';
import { Composer } from './Composer';
import { Conversation } from './Conversation';

export function CoachScreen(): ReactElement {
  const hasClient = useServices().coachClient !== null;
  const isOnline = useDevice((state) => state.isOnline);
  const hasMessages = useRecords(({ coachMessages }) => coachMessages.length > 0);
  const hasLargeText = useHasLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const canSend = hasClient && isOnline;
  const unavailableReason = hasClient ? 'offline' : 'unconfigured';
  const composer = <Composer canSend={canSend} />;

  if (!hasMessages) {
    return (
      <Screen footer={composer}>
        <CoachHeader />
        {canSend ? <CoachIntroduction /> : <CoachUnavailable reason={unavailableReason} />}
      </Screen>
    );
  }
  // Where a fixed header would leave the messages no room, it scrolls with them.
  const isHeaderFixed = !hasLargeText && !isNarrowScreen;
  return (
    <Screen hasOwnScrolling header={isHeaderFixed && <CoachHeader />} footer={composer}>
      <Conversation
        header={!isHeaderFixed && <CoachHeader />}
        footer={!canSend && <CoachUnavailable reason={unavailableReason} />}
        canRetry={canSend}
      />
    </Screen>
  );
}
