import { createStore, type StoreApi } from 'zustand/vanilla';

import { createLocalizer, type Localizer } from '@/i18n/localizer';

import type { DeviceStore } from './deviceStore';
import type { RecordStore } from './recordStore';

export type LocalizerStore = StoreApi<Localizer>;

/** Derives the interface's localizer from the chosen language and the phone's settings. */
export function createLocalizerStore(records: RecordStore, device: DeviceStore): LocalizerStore {
  function buildLocalizer(): Localizer {
    return createLocalizer(
      records.state.getState().settings.language,
      device.state.getState().settings,
    );
  }

  const store = createStore(buildLocalizer);
  records.state.subscribe(({ settings }, previous) => {
    if (settings.language !== previous.settings.language) store.setState(buildLocalizer());
  });
  device.state.subscribe(({ settings }, previous) => {
    if (settings !== previous.settings) store.setState(buildLocalizer());
  });
  return store;
}
