import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/context/ServicesProvider';
import { UNDO_TIMEOUT_MS, type SnackbarMessage } from '@/stores/feedbackStore';

import { useLocalizer } from './useLocalizer';

const CELEBRATION_TIMEOUT_MS = 3500;

export function useSnackbarMessage(): SnackbarMessage | null {
  const { t } = useLocalizer();
  const snackbar = useStore(useStores().feedback.state, (state) => state.snackbar);
  return useMemo(() => {
    if (!snackbar || !('errorKind' in snackbar)) return snackbar;
    const { errorKind } = snackbar;
    return { title: t(`errors.${errorKind}.title`), body: t(`errors.${errorKind}.body`) };
  }, [snackbar, t]);
}

/** Announces each snackbar and hides it after its timeout, whichever screen shows it. */
export function useSnackbarLifecycle(): void {
  const { t } = useLocalizer();
  const { announceText, getAccessibleTimeout } = useServices();
  const { state, hideSnackbar } = useStores().feedback;
  const message = useSnackbarMessage();

  useEffect(() => {
    if (!message) return;
    // New badges are part of this announcement, so that the action labels are spoken last.
    const badgeTexts = state
      .getState()
      .celebratedBadgeIds.flatMap((id) => [t('rewards.newBadge'), t(`badges.${id}.name`)]);
    const actionLabels = message.actions?.map((action) => action.label) ?? [];
    announceText(
      [message.title, message.body, ...badgeTexts, ...actionLabels].filter(Boolean).join('\n'),
    );
    const timer = getAccessibleTimeout(UNDO_TIMEOUT_MS).then((timeoutMs) =>
      setTimeout(hideSnackbar, timeoutMs),
    );
    return () => void timer.then(clearTimeout);
  }, [message, announceText, getAccessibleTimeout, hideSnackbar, state, t]);
}

/** Starts each celebration with a haptic and ends it by itself. */
export function useCelebrationLifecycle(): void {
  const { state, setCelebratedBadges } = useStores().feedback;
  const badgeIds = useStore(state, (feedback) => feedback.celebratedBadgeIds);

  useEffect(() => {
    if (badgeIds.length === 0) return;
    void notificationAsync(NotificationFeedbackType.Success);
    const timer = setTimeout(() => setCelebratedBadges([]), CELEBRATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [badgeIds, setCelebratedBadges]);
}
