import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/context/ServicesProvider';

/** Covers its parent for the duration of `blockTouches`. */
export function TouchBlocker(): ReactElement | null {
  const isBlocking = useStore(useStores().feedback.state, (state) => state.areTouchesBlocked);
  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
