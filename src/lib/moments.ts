import type { LocalTime, MomentPreset, RoutineMoment } from '@/types';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toMinuteOfDay } from './localTime';

export const MAX_MOMENT_LABEL_LENGTH = 30;
export const MAX_CUSTOM_MOMENT_COUNT = 20;
export const DEFAULT_CUSTOM_MOMENT_TIME: LocalTime = '10:00';

export const PRESET_MOMENTS: readonly { preset: MomentPreset; time: LocalTime }[] = [
  { preset: 'wake', time: '07:00' },
  { preset: 'breakfast', time: '07:30' },
  { preset: 'lunch', time: '11:45' },
  { preset: 'dinner', time: '17:30' },
  { preset: 'bath', time: '18:30' },
  { preset: 'bedtime', time: '19:30' },
];

export const CUSTOM_MOMENT_SUGGESTIONS = [
  { id: 'afterNap', time: '15:00' },
  { id: 'afterDinner', time: '18:15' },
  { id: 'beforeGoingOut', time: '09:30' },
] as const;

export function canAddCustomMoment(moments: readonly RoutineMoment[]): boolean {
  return moments.filter((moment) => moment.preset === 'custom').length < MAX_CUSTOM_MOMENT_COUNT;
}

/** Returns the enabled moments, earliest first. */
export function listEnabledMoments(moments: readonly RoutineMoment[]): RoutineMoment[] {
  return moments
    .filter((moment) => moment.enabled)
    .sort((first, second) => toMinuteOfDay(first.time) - toMinuteOfDay(second.time));
}

/** Returns the first enabled moment from `time` on, or else tomorrow's first. */
export function findNextMoment(
  moments: readonly RoutineMoment[],
  time: LocalTime,
): RoutineMoment | undefined {
  const enabledMoments = listEnabledMoments(moments);
  return enabledMoments.find((moment) => moment.time >= time) ?? enabledMoments[0];
}

export function wasDueInLastHour(dueTime: LocalTime, currentTime: LocalTime): boolean {
  const difference = toMinuteOfDay(currentTime) - toMinuteOfDay(dueTime);
  return (difference + MINUTES_PER_DAY) % MINUTES_PER_DAY < MINUTES_PER_HOUR;
}
