import { selectBriefScripts } from '@/lib/brief';
import type { ScriptId } from '@/lib/content';
import type { DocumentSection, ShareableDocument } from '@/lib/document/model';
import { listEnabledMoments } from '@/lib/moments';
import { isBlank } from '@/lib/text';
import type { RoutineMoment } from '@/types';

import type { Localizer } from './localizer';
import { formatMomentLabel } from './momentText';

const UNTIMED_SUGGESTIONS = ['waking', 'meals', 'goingOut'] as const;

interface BriefInput {
  childName: string;
  favoriteIds: readonly ScriptId[];
  moments: readonly RoutineMoment[];
  note: string;
}

function listMomentLines(
  { t, formatTime }: Localizer,
  moments: readonly RoutineMoment[],
): string[] {
  const enabledMoments = listEnabledMoments(moments);
  if (enabledMoments.length === 0) return UNTIMED_SUGGESTIONS.map((id) => t(`brief.untimed.${id}`));
  return enabledMoments.map(
    (moment) => `${formatTime(moment.time)} · ${formatMomentLabel(t, moment)}`,
  );
}

export function buildBriefDocument(localizer: Localizer, input: BriefInput): ShareableDocument {
  const { t, language, content, formatQuotation } = localizer;
  const scripts = selectBriefScripts(content.scripts, input.favoriteIds);
  const groups = scripts.map(({ title, say }) => ({ title, items: say.map(formatQuotation) }));
  const avoid = [...new Set(scripts.flatMap((script) => script.avoid))];
  const sections: DocumentSection[] = [
    { kind: 'groups', tone: 'primary', title: t('brief.say'), groups },
    { kind: 'list', tone: 'accident', title: t('brief.avoid'), items: avoid.map(formatQuotation) },
    {
      kind: 'list',
      tone: 'night',
      title: t('brief.moments'),
      items: listMomentLines(localizer, input.moments),
    },
  ];
  if (!isBlank(input.note)) {
    sections.push({
      kind: 'paragraph',
      tone: 'star',
      title: t('brief.note'),
      text: input.note.trim(),
    });
  }
  return {
    language,
    title: t('brief.documentTitle', { name: input.childName || t('brief.ourChild') }),
    subtitle: t('brief.documentSubtitle'),
    sections,
    footer: t('brief.documentFooter'),
  };
}
