/** A calendar date as `yyyy-MM-dd`. These strings sort chronologically. */
export type LocalDate = string;
/** A time of day as 24-hour `HH:mm`. These strings sort chronologically. */
export type LocalTime = string;

export interface WallClock {
  localDate: LocalDate;
  localTime: LocalTime;
}

/** An instant, in milliseconds since the Unix epoch, with the wall clock where it happened. */
export interface Timestamp extends WallClock {
  at: number;
}

export interface ChildProfile {
  name: string;
  ageYears: number;
  startDate: LocalDate;
  nightTraining: boolean;
}

export interface Child extends ChildProfile {
  id: string;
  createdAt: number;
}

export type DayVariant = 'standard' | 'slower';

export interface ProgramDay {
  dayIndex: number;
  status: 'locked' | 'current' | 'done' | 'repeated';
  variant: DayVariant;
  repeatCount: number;
  /** The date on which the day became current. For Day 1, this is the start of the program. */
  unlockedDate: LocalDate | null;
  earliestCompletionDate: LocalDate | null;
  completedAt: number | null;
  completedDate: LocalDate | null;
}

/** A break from the program. `endDate` is null until the parent resumes. */
export interface Pause {
  startDate: LocalDate;
  endDate: LocalDate | null;
}

export type EventType =
  | 'pee'
  | 'poop'
  | 'accident_pee'
  | 'accident_poop'
  | 'sit_no_result'
  | 'dry_check'
  | 'night_dry'
  | 'night_wet'
  | 'diaper_poop';

export type Place = 'home' | 'out';

export interface EventInput extends WallClock {
  type: EventType;
  place: Place;
  note: string;
}

export interface PottyEvent extends EventInput, Timestamp {
  id: string;
  createdAt: number;
}

export type MomentPreset =
  'wake' | 'breakfast' | 'lunch' | 'dinner' | 'bath' | 'bedtime' | 'custom';

export interface RoutineMoment {
  id: string;
  /** What the parent typed for a custom moment. A preset's label is translated from `preset`. */
  label: string;
  preset: MomentPreset;
  time: LocalTime;
  enabled: boolean;
  notificationId: string | null;
}

export type BadgeId =
  | 'first_pee'
  | 'first_poop'
  | 'three_successes'
  | 'first_dry_night'
  | 'five_days'
  | 'program_complete';

export interface EarnedBadge {
  id: BadgeId;
  earnedAt: number;
  earnedDate: LocalDate;
}

export interface CoachMessage {
  id: string;
  conversationId: string;
  role: 'user' | 'coach';
  /** The text as typed or as received. */
  text: string;
  /** `text` without the name that the child had at the time. Only this form is ever sent. */
  redactedText: string;
  at: number;
  status: 'sending' | 'sent' | 'failed';
}

export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  /** A BCP-47 tag, or null to follow the phone. */
  language: string | null;
  /** A BCP-47 tag, or null to follow the interface. */
  briefLanguage: string | null;
  appearance: Appearance;
  caregiverNote: string;
  onboarded: boolean;
  regressionDismissedDate: LocalDate | null;
  noPoopDismissedDate: LocalDate | null;
}

export interface DeviceSettings {
  /** BCP-47 tags, in the parent's order of preference. */
  languageTags: string[];
  /** An ISO 3166 code. */
  regionCode: string | null;
  uses24HourClock: boolean;
  fontScale: number;
}
