import type { GuideId, ScriptId } from '@/lib/content';
import type { BadgeId, EventType, MomentPreset } from '@/types';

import type { TintedIcon } from './ui/Icon';

export const EVENT_ICONS: Record<EventType, TintedIcon> = {
  pee: { name: 'water', tone: 'pee' },
  poop: { name: 'emoticon-poop', tone: 'poop' },
  accident_pee: { name: 'tshirt-crew-outline', tone: 'accident' },
  accident_poop: { name: 'emoticon-poop-outline', tone: 'accident' },
  sit_no_result: { name: 'toilet', tone: 'primary' },
  dry_check: { name: 'water-off-outline', tone: 'primary' },
  night_dry: { name: 'weather-night', tone: 'night' },
  night_wet: { name: 'weather-rainy', tone: 'night' },
  diaper_poop: { name: 'diaper-outline', tone: 'poop' },
};

export const SCRIPT_ICONS: Record<ScriptId, TintedIcon> = {
  refusing_to_sit: { name: 'hand-back-left-outline', tone: 'accident' },
  asking_for_diaper: { name: 'diaper-outline', tone: 'star' },
  holding_pee: { name: 'water-outline', tone: 'pee' },
  accidents: { name: 'tshirt-crew-outline', tone: 'accident' },
  fear_of_pooping: { name: 'emoticon-poop-outline', tone: 'poop' },
  night_routines: { name: 'weather-night', tone: 'night' },
  regression: { name: 'backup-restore', tone: 'primary' },
  public_restrooms: { name: 'toilet', tone: 'pee' },
  outings: { name: 'bag-personal-outline', tone: 'star' },
};

export const GUIDE_ICONS: Record<GuideId, TintedIcon> = {
  temper: { name: 'heart-outline', tone: 'danger' },
  pediatrician: { name: 'stethoscope', tone: 'primary' },
  getting_ready: { name: 'sprout-outline', tone: 'primary' },
  constipation: { name: 'emoticon-poop-outline', tone: 'poop' },
  caregivers: { name: 'school-outline', tone: 'night' },
  taking_a_break: { name: 'pause', tone: 'accident' },
  praise: { name: 'star-outline', tone: 'star' },
  hygiene: { name: 'hand-wash-outline', tone: 'pee' },
  additional_needs: { name: 'hand-heart-outline', tone: 'accident' },
};

export const MOMENT_ICONS: Record<MomentPreset, TintedIcon> = {
  wake: { name: 'weather-sunset-up', tone: 'star' },
  breakfast: { name: 'coffee-outline', tone: 'poop' },
  lunch: { name: 'food-apple-outline', tone: 'primary' },
  dinner: { name: 'silverware-fork-knife', tone: 'accident' },
  bath: { name: 'bathtub-outline', tone: 'pee' },
  bedtime: { name: 'bed-outline', tone: 'night' },
  custom: { name: 'clock-outline', tone: 'primary' },
};

export const BADGE_ICONS: Record<BadgeId, TintedIcon> = {
  first_pee: EVENT_ICONS.pee,
  first_poop: EVENT_ICONS.poop,
  three_successes: { name: 'creation', tone: 'star' },
  first_dry_night: EVENT_ICONS.night_dry,
  five_days: { name: 'sprout-outline', tone: 'primary' },
  program_complete: { name: 'flag-outline', tone: 'accident' },
};
