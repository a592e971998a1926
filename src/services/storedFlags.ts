import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseTabName, type TabName } from '@/lib/tabs';

const LAST_TAB_KEY = 'lastTab';

/** An unreadable flag counts as missing, because it must never block the launch. */
export async function readLastTab(): Promise<TabName> {
  return parseTabName(await AsyncStorage.getItem(LAST_TAB_KEY).catch(() => null));
}

export function writeLastTab(tab: TabName): Promise<void> {
  return AsyncStorage.setItem(LAST_TAB_KEY, tab);
}

export async function clearFlags(): Promise<void> {
  // AsyncStorage.clear rejects on iOS when nothing has been stored.
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}
