import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BadgeId } from '@/types';

export const UNDO_TIMEOUT_MS = 5000;
const DOUBLE_TAP_TIMEOUT_MS = 350;

export type ErrorKind = 'save' | 'load' | 'share' | 'print' | 'open' | 'cleanup';

export interface SnackbarMessage {
  title: string;
  body?: string;
  actions?: { label: string; onPress: () => unknown }[];
}

interface FeedbackState {
  snackbar: SnackbarMessage | { errorKind: ErrorKind } | null;
  celebratedBadgeIds: BadgeId[];
  areTouchesBlocked: boolean;
}

export interface FeedbackStore {
  state: StoreApi<FeedbackState>;
  showSnackbar: (message: SnackbarMessage) => void;
  hideSnackbar: () => void;
  /** Logs `error` and tells the parent what failed. */
  reportError: (errorKind: ErrorKind, error: unknown) => void;
  /** Resolves when `task` settles, reporting a rejection as `errorKind`. */
  reportFailure: (errorKind: ErrorKind, task: Promise<unknown>) => Promise<void>;
  setCelebratedBadges: (badgeIds: BadgeId[]) => void;
  /** Keeps the second tap of a double tap from reaching a control that replaces the first one. */
  blockTouches: () => void;
}

export function createFeedbackStore(): FeedbackStore {
  const state = createStore<FeedbackState>(() => ({
    snackbar: null,
    celebratedBadgeIds: [],
    areTouchesBlocked: false,
  }));
  let unblockTimer: ReturnType<typeof setTimeout> | undefined;

  function reportError(errorKind: ErrorKind, error: unknown): void {
    console.error(error);
    state.setState({ snackbar: { errorKind } });
  }

  return {
    state,
    showSnackbar: (snackbar) => state.setState({ snackbar }),
    hideSnackbar: () => state.setState({ snackbar: null }),
    reportError,
    async reportFailure(errorKind, task) {
      await task.catch((error: unknown) => reportError(errorKind, error));
    },
    setCelebratedBadges: (celebratedBadgeIds) => state.setState({ celebratedBadgeIds }),
    blockTouches() {
      state.setState({ areTouchesBlocked: true });
      clearTimeout(unblockTimer);
      unblockTimer = setTimeout(
        () => state.setState({ areTouchesBlocked: false }),
        DOUBLE_TAP_TIMEOUT_MS,
      );
    },
  };
}
