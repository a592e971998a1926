import type { TFunction } from 'i18next';

import { getContent } from '@/data/content';
import type { Content } from '@/lib/content';
import { resolveLanguage, resolveLocale, type Language } from '@/lib/language';
import type { DeviceSettings } from '@/types';

import { createFormatters, type Formatters } from './formatters';
import { createTranslator } from './translator';

/** Everything that depends on one language. The brief creates a second one for the caregiver. */
export interface Localizer extends Formatters {
  language: Language;
  locale: string;
  t: TFunction;
  content: Content;
}

/** A null `chosenTag` follows the phone. */
export function createLocalizer(chosenTag: string | null, device: DeviceSettings): Localizer {
  const language = resolveLanguage(chosenTag ? [chosenTag] : device.languageTags);
  const locale = resolveLocale(language, device.languageTags);
  const t = createTranslator(language);
  return {
    language,
    locale,
    t,
    content: getContent(language),
    ...createFormatters(t, locale, device.uses24HourClock),
  };
}
