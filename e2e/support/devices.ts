import type { Language } from '@/lib/language';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export const LOCALES: Record<Language, string> = {
  en: 'en-US',
  es: 'es-ES',
  fr: 'fr-FR',
  nl: 'nl-NL',
};

export const TIME_ZONE = 'UTC';
/** The app's clock at launch: a Thursday evening, after the last event of every sample family. */
export const LAUNCH_TIME = Date.parse('2027-03-11T19:40:00Z');
/** When the wake-up moment is next due. */
export const NEXT_WAKE_UP_TIME = Date.parse('2027-03-12T07:00:00Z');
