import { createStore } from 'zustand/vanilla';

import type { PermissionStatus, Reminder } from '@/services/reminders';

export type SystemDialog =
  | { kind: 'permission'; onAnswer: (status: PermissionStatus) => void }
  | { kind: 'settings' }
  | { kind: 'share'; text: string }
  | { kind: 'print'; html: string };

interface SystemUiState {
  dialog: SystemDialog | null;
  notification: (Reminder & { onTap: () => void }) | null;
}

/** What a phone's operating system would be showing over the app. */
export const systemUi = createStore<SystemUiState>(() => ({ dialog: null, notification: null }));

export function closeSystemDialog(): void {
  systemUi.setState({ dialog: null });
}
