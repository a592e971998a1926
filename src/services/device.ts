import { getCalendars, getLocales } from 'expo-localization';
import {
  AccessibilityInfo,
  Appearance as NativeAppearance,
  AppState,
  PixelRatio,
} from 'react-native';

import type { Appearance, DeviceSettings } from '@/types';

const SCREEN_READER_TIMEOUT_MS = 30_000;
/** Longer than a modal's fade, whose end makes VoiceOver stop speaking. */
const ANNOUNCEMENT_DELAY_MS = 600;

export function getDeviceSettings(): DeviceSettings {
  const locales = getLocales();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: locales[0].regionCode,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
    fontScale: PixelRatio.getFontScale(),
  };
}

export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export async function getAccessibleTimeout(timeoutMs: number): Promise<number> {
  const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
  return AccessibilityInfo.getRecommendedTimeoutMillis(
    hasScreenReader ? SCREEN_READER_TIMEOUT_MS : timeoutMs,
  );
}

export function announceText(text: string): void {
  setTimeout(
    () => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    ANNOUNCEMENT_DELAY_MS,
  );
}

export function applyAppearance(appearance: Appearance): void {
  NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
