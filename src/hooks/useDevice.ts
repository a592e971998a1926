import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/context/ServicesProvider';
import type { DeviceState } from '@/stores/deviceStore';
import type { LocalDate } from '@/types';
import { MAX_FONT_SCALE } from '@/typography';

const LARGE_TEXT_FONT_SCALE = 1.2;
const NARROW_SCREEN_WIDTH = 350;

export function useDevice<Selection>(select: (state: DeviceState) => Selection): Selection {
  return useStore(useStores().device.state, select);
}

export function useToday(): LocalDate {
  return useDevice((state) => state.now.localDate);
}

export function useFontScale(): number {
  return useDevice((state) => Math.min(state.settings.fontScale, MAX_FONT_SCALE));
}

/** True when rows should stack instead of sharing the width. */
export function useHasLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}
