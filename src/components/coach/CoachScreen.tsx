import type { ReactElement } from 'react';

import { Screen } from '@/components/shared/ui';
import { useServices } from '@/context/ServicesProvider';
import { useCoachStore } from '@/hooks/useCoachStore';
import { useDevice, useHasLargeText, useIsNarrowScreen } from '@/hooks/useDevice';
import { useRecords } from '@/hooks/useRecords';
import { isBlank } from '@/lib/text';

import { CoachHeader } from './CoachHeader';
import { CoachIntroduction } from './CoachIntroduction';
import { CoachUnavailable } from './CoachUnavailable';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { DraftHelp } from './DraftHelp';

export function CoachScreen(): ReactElement {
  const hasClient = useServices().coachClient !== null;
  const isOnline = useDevice((state) => state.isOnline);
  const hasMessages = useRecords(({ coachMessages }) => coachMessages.length > 0);
  const isAwaitingReply = useRecords(
    ({ coachMessages }) => coachMessages.at(-1)?.status === 'sending',
  );
  const hasDraft = useCoachStore((state) => !isBlank(state.draft));
  const hasLargeText = useHasLargeText();
  const isNarrowScreen = useIsNarrowScreen();

  const canSend = hasClient && isOnline;
  const showsConversation = hasMessages || (hasDraft && !canSend);
  const composer = <Composer canSend={canSend} />;
  const unavailableNotice = !canSend && (
    <CoachUnavailable
      reason={hasClient ? 'offline' : 'unconfigured'}
      isInConversation={showsConversation}
    />
  );

  if (!showsConversation) {
    return (
      <Screen footer={composer}>
        <CoachHeader />
        {unavailableNotice || <CoachIntroduction />}
      </Screen>
    );
  }
  // Where a fixed header would leave the messages no room, it scrolls with them.
  const isHeaderFixed = !hasLargeText && !isNarrowScreen;
  return (
    <Screen hasOwnScrolling header={isHeaderFixed && <CoachHeader />} footer={composer}>
      <Conversation
        header={!isHeaderFixed && <CoachHeader />}
        footer={
          <>
            {unavailableNotice}
            {(!canSend || isAwaitingReply) && <DraftHelp />}
          </>
        }
        canRetry={canSend}
      />
    </Screen>
  );
}
