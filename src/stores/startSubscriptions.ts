import type { Services } from '@/services/services';

import type { Stores } from './createStores';

/**
 * Keeps the loaded stores current as the date, the language and the phone's settings change.
 * Returns the function that unsubscribes.
 */
export function startSubscriptions(stores: Stores, services: Services): () => void {
  const { device, feedback, localizer, records, reminders } = stores;

  function handleForeground(): void {
    device.refresh().catch(console.error);
    void reminders.syncReminders();
  }

  const unsubscribeFunctions = [
    device.subscribeToDevice(),
    services.subscribeToForeground(handleForeground),
    localizer.subscribe(() => void reminders.syncReminders()),
    device.state.subscribe(({ now }, previous) => {
      if (now.localDate === previous.now.localDate) return;
      void feedback.reportFailure('load', records.reload(['activity', 'stars']));
    }),
  ];
  handleForeground();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
