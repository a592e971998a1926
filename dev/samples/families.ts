import type { EventType, LocalTime } from '@/types';

export type SampleEvent = [time: LocalTime, type: EventType, note?: string];

export interface SampleFamily {
  label: string;
  childName: string;
  nightTraining: boolean;
  /** Each date's events, the last being today's. Every earlier date with events completes a day. */
  eventsByDay: SampleEvent[][];
}

const EARLY_DAY: SampleEvent[] = [
  ['07:10', 'pee'],
  ['09:40', 'accident_pee'],
  ['11:50', 'sit_no_result'],
  ['13:05', 'diaper_poop'],
  ['16:20', 'accident_pee'],
  ['18:35', 'pee'],
];

const STEADY_DAY: SampleEvent[] = [
  ['07:05', 'pee'],
  ['08:10', 'poop', 'Told me first!'],
  ['09:55', 'accident_pee', 'Busy in the sandbox'],
  ['10:42', 'pee'],
  ['14:30', 'dry_check'],
  ['16:02', 'pee'],
  ['18:31', 'pee'],
  ['19:20', 'sit_no_result'],
];

const DRY_DAY: SampleEvent[] = [
  ['06:50', 'night_dry'],
  ['07:00', 'pee'],
  ['09:15', 'pee'],
  ['12:40', 'poop'],
  ['15:10', 'pee'],
  ['17:25', 'pee'],
  ['19:15', 'pee'],
];

const DIFFICULT_DAY: SampleEvent[] = [
  ['06:45', 'night_wet'],
  ['07:20', 'sit_no_result', 'Got straight back up'],
  ['10:05', 'accident_pee'],
  ['12:15', 'pee'],
  ['14:50', 'accident_pee'],
  ['16:30', 'accident_pee'],
  ['18:10', 'accident_pee'],
];

export const SAMPLE_FAMILIES = {
  new: { label: 'New', childName: 'Noor', nightTraining: false, eventsByDay: [[]] },
  midProgram: {
    label: 'Mid-program',
    childName: 'Mia',
    nightTraining: false,
    eventsByDay: [EARLY_DAY, STEADY_DAY, DRY_DAY, STEADY_DAY],
  },
  struggling: {
    label: 'Struggling',
    childName: 'Theo',
    nightTraining: true,
    eventsByDay: [
      EARLY_DAY,
      EARLY_DAY,
      STEADY_DAY,
      STEADY_DAY,
      STEADY_DAY,
      DRY_DAY,
      [],
      STEADY_DAY,
      DIFFICULT_DAY.slice(0, 4),
      DIFFICULT_DAY,
      DIFFICULT_DAY,
      DIFFICULT_DAY,
    ],
  },
  finished: {
    label: 'Finished',
    childName: 'Sam',
    nightTraining: true,
    eventsByDay: [
      ...Array.from({ length: 4 }, () => EARLY_DAY),
      ...Array.from({ length: 12 }, (_, index) => (index % 3 === 2 ? DRY_DAY : STEADY_DAY)),
    ],
  },
} satisfies Record<string, SampleFamily>;

export type SampleFamilyId = keyof typeof SAMPLE_FAMILIES;
