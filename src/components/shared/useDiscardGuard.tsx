import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';

import { navigateBack } from '@/components/navigation/navigateBack';
import { useLocalizer } from '@/hooks/useLocalizer';

import { ConfirmDialog } from './ui';

interface DiscardGuard {
  /** Must be rendered by the form. */
  discardDialog: ReactNode;
  /** Leaves without asking, for use after a save or a delete. */
  closeForm: () => void;
}

/** Asks before Close, Android Back or the iOS back swipe discards unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isClosing = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosing.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    discardDialog: blockedAction && (
      <ConfirmDialog
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
    closeForm() {
      isClosing.current = true;
      // The parent can leave while a save waits for the reminders to synchronize.
      if (navigation.isFocused()) navigateBack();
    },
  };
}
