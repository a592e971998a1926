import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { NotificationBanner } from './NotificationBanner';
import { PermissionSheet, PrintSheet, SettingsSheet, ShareSheet } from './systemSheets';
import { systemUi } from './systemUi';

export function SystemOverlays(): ReactElement {
  const dialog = useStore(systemUi, (state) => state.dialog);
  return (
    <>
      <NotificationBanner />
      {dialog?.kind === 'permission' && <PermissionSheet onAnswer={dialog.onAnswer} />}
      {dialog?.kind === 'settings' && <SettingsSheet />}
      {dialog?.kind === 'share' && <ShareSheet text={dialog.text} />}
      {dialog?.kind === 'print' && <PrintSheet html={dialog.html} />}
    </>
  );
}
