import { useDeferredValue, type ReactElement } from 'react';

import { useCoachStore } from '@/hooks/useCoachStore';

import { MessageHelp } from './MessageHelp';

/** Shows the help for a draft that cannot be sent yet. */
export function DraftHelp(): ReactElement | null {
  const draft = useDeferredValue(useCoachStore((state) => state.draft));
  return draft === '' ? null : <MessageHelp text={draft} isAnnounced />;
}
