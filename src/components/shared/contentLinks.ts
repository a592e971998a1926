import { router } from 'expo-router';

import type { SearchResult } from '@/data/search';
import { getGuide, getScript, type Content, type GuideId, type ScriptId } from '@/lib/content';

import { GUIDE_ICONS, SCRIPT_ICONS } from './icons';
import type { TintedIcon } from './ui';

interface ContentLink {
  title: string;
  subtitle: string;
  icon: TintedIcon;
  onPress: () => void;
}

export function openScript(id: ScriptId): void {
  router.navigate(`/script/${id}`);
}

export function openGuide(id: GuideId): void {
  router.navigate(`/guide/${id}`);
}

/** Returns the ListRow props that describe and open a script or a guide. */
export function getContentLink(content: Content, { kind, id }: SearchResult): ContentLink {
  if (kind === 'script') {
    const { title, summary } = getScript(content, id);
    return { title, subtitle: summary, icon: SCRIPT_ICONS[id], onPress: () => openScript(id) };
  }
  const { title, summary } = getGuide(content, id);
  return { title, subtitle: summary, icon: GUIDE_ICONS[id], onPress: () => openGuide(id) };
}
