import type { DayVariant, ProgramDay } from '@/types';

/** Each of the nine categories has one script, so a script's id is its category. */
export const SCRIPT_IDS = [
  'refusing_to_sit',
  'asking_for_diaper',
  'holding_pee',
  'accidents',
  'fear_of_pooping',
  'night_routines',
  'regression',
  'public_restrooms',
  'outings',
] as const;
export type ScriptId = (typeof SCRIPT_IDS)[number];

export const GUIDE_IDS = [
  'temper',
  'pediatrician',
  'getting_ready',
  'constipation',
  'caregivers',
  'taking_a_break',
  'praise',
  'hygiene',
  'additional_needs',
] as const;
export type GuideId = (typeof GUIDE_IDS)[number];

export interface CardContent {
  title: string;
  focus: string;
  steps: string[];
  normal: string[];
  dontWorry: string[];
  nightTip: string;
  scriptId: ScriptId;
}

export interface DayCardContent extends CardContent {
  dayIndex: number;
  variant: DayVariant;
}

export interface AdvisoryContent {
  title: string;
  paragraphs: string[];
}

export interface Script {
  id: ScriptId;
  title: string;
  summary: string;
  say: string[];
  do: string[];
  avoid: string[];
  /** When to call the pediatrician. Empty when it does not apply. */
  pediatrician: string[];
}

export type GuideSectionKind = 'list' | 'steps' | 'say' | 'emergency' | 'today' | 'visit' | 'call';

export interface GuideSection {
  kind: GuideSectionKind;
  title: string;
  /** Precedes the items of an `emergency`, `today` or `visit` section. */
  introduction?: string;
  items: string[];
}

export interface Guide {
  id: GuideId;
  title: string;
  summary: string;
  sections: GuideSection[];
}

export interface Content {
  days: DayCardContent[];
  cards: {
    maintenance: CardContent;
    regression: AdvisoryContent;
    noPoop: AdvisoryContent;
    paused: AdvisoryContent;
  };
  scripts: Script[];
  guides: Guide[];
}

function requireEntry<Entry>(entry: Entry | undefined, description: string): Entry {
  if (!entry) throw new Error(`The bundled content has no ${description}`);
  return entry;
}

export function getDayCard(content: Content, { dayIndex, variant }: ProgramDay): DayCardContent {
  const card = content.days.find((day) => day.dayIndex === dayIndex && day.variant === variant);
  return requireEntry(card, `${variant} card for dayIndex ${dayIndex}`);
}

export function getScript(content: Content, id: ScriptId): Script {
  return requireEntry(
    content.scripts.find((script) => script.id === id),
    `script with id ${id}`,
  );
}

export function getGuide(content: Content, id: GuideId): Guide {
  return requireEntry(
    content.guides.find((guide) => guide.id === id),
    `guide with id ${id}`,
  );
}
