import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useStores } from '@/context/ServicesProvider';
import type { EventType, PottyEvent } from '@/types';

import { useActions } from './useActions';
import { useLocalizer } from './useLocalizer';

/** Returns a function that logs one event now and confirms it, with Undo. */
export function useQuickLog(): (type: EventType) => Promise<void> {
  const { t } = useLocalizer();
  const { showSnackbar } = useStores().feedback;
  const { logEvent, editEvent, deleteEvent } = useActions();

  function confirmEvent(event: PottyEvent): void {
    const undo = { label: t('common.undo'), onPress: () => deleteEvent(event.id) };
    const correct = { label: t('quickLog.itWasPoop'), onPress: () => changeToPoopAccident(event) };
    showSnackbar({
      title: t(`quickLog.confirmations.${event.type}.title`),
      body: t(`quickLog.confirmations.${event.type}.body`),
      actions: event.type === 'accident_pee' ? [correct, undo] : [undo],
    });
  }

  async function changeToPoopAccident(event: PottyEvent): Promise<void> {
    const result = await editEvent(event, { type: 'accident_poop' });
    if (result.ok) confirmEvent(result.value);
  }

  return async (type) => {
    const result = await logEvent(type);
    if (!result.ok) return;
    confirmEvent(result.value);
    void impactAsync(ImpactFeedbackStyle.Light);
  };
}
