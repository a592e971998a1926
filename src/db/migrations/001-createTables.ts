const RANDOM_ID = 'TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(16))))';
const DATE_PATTERN = `'[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'`;
const TIME_PATTERN = `'[0-2][0-9]:[0-5][0-9]'`;

export const CREATE_TABLES_SQL = `
CREATE TABLE child (
  id ${RANDOM_ID},
  name TEXT NOT NULL CHECK (length(name) <= 30),
  ageYears INTEGER NOT NULL CHECK (ageYears BETWEEN 2 AND 5),
  startDate TEXT NOT NULL CHECK (startDate GLOB ${DATE_PATTERN}),
  nightTraining INTEGER NOT NULL CHECK (nightTraining IN (0, 1)),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX childSingleRow ON child (id IS NOT NULL);

CREATE TABLE programDays (
  dayIndex INTEGER PRIMARY KEY CHECK (dayIndex BETWEEN 1 AND 14),
  status TEXT NOT NULL CHECK (status IN ('locked', 'current', 'done', 'repeated')),
  variant TEXT NOT NULL CHECK (variant IN ('standard', 'slower')),
  repeatCount INTEGER NOT NULL CHECK (repeatCount >= 0),
  unlockedDate TEXT CHECK ((unlockedDate IS NULL) = (status = 'locked')),
  earliestCompletionDate TEXT CHECK ((earliestCompletionDate IS NULL) = (status = 'locked')),
  completedAt INTEGER CHECK ((completedAt IS NOT NULL) = (status = 'done')),
  completedDate TEXT UNIQUE CHECK ((completedDate IS NOT NULL) = (status = 'done'))
) STRICT;
CREATE UNIQUE INDEX programDaysSingleActive ON programDays (status IS NOT NULL)
  WHERE status IN ('current', 'repeated');

CREATE TABLE pause (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  startDate TEXT NOT NULL CHECK (startDate GLOB ${DATE_PATTERN}),
  endDate TEXT CHECK (endDate GLOB ${DATE_PATTERN})
) STRICT;

CREATE TABLE events (
  id ${RANDOM_ID},
  type TEXT NOT NULL CHECK (type IN (
    'pee', 'poop', 'accident_pee', 'accident_poop', 'sit_no_result',
    'dry_check', 'night_dry', 'night_wet', 'diaper_poop'
  )),
  at INTEGER NOT NULL,
  localDate TEXT NOT NULL CHECK (localDate GLOB ${DATE_PATTERN}),
  localTime TEXT NOT NULL CHECK (localTime GLOB ${TIME_PATTERN} AND localTime < '24'),
  place TEXT NOT NULL CHECK (place IN ('home', 'out')),
  note TEXT NOT NULL CHECK (length(note) <= 200),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX eventsByDate ON events (localDate, at);
CREATE INDEX eventsByType ON events (type, localDate, at);

CREATE TABLE starEntries (
  id ${RANDOM_ID},
  eventId TEXT UNIQUE REFERENCES events (id) ON DELETE CASCADE,
  amount INTEGER NOT NULL CHECK (amount > 0),
  reason TEXT NOT NULL CHECK (reason IN ('success', 'day_done', 'badge')),
  at INTEGER NOT NULL,
  localDate TEXT NOT NULL CHECK (localDate GLOB ${DATE_PATTERN}),
  CHECK ((eventId IS NOT NULL) = (reason = 'success'))
) STRICT;
CREATE INDEX starEntriesByDate ON starEntries (localDate, amount);

CREATE TABLE badges (
  id TEXT PRIMARY KEY,
  earnedAt INTEGER NOT NULL,
  earnedDate TEXT NOT NULL CHECK (earnedDate GLOB ${DATE_PATTERN})
) STRICT;

CREATE TABLE routineMoments (
  id ${RANDOM_ID},
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 30),
  preset TEXT NOT NULL CHECK (
    preset IN ('wake', 'breakfast', 'lunch', 'dinner', 'bath', 'bedtime', 'custom')
  ),
  time TEXT NOT NULL CHECK (time GLOB ${TIME_PATTERN} AND time < '24'),
  enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
  notificationId TEXT
) STRICT;
CREATE UNIQUE INDEX routineMomentsByPreset ON routineMoments (preset) WHERE preset <> 'custom';

CREATE TABLE favorites (
  scriptId TEXT PRIMARY KEY,
  addedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE coachMessages (
  id ${RANDOM_ID},
  conversationId TEXT NOT NULL,
  sequenceNumber INTEGER NOT NULL UNIQUE,
  role TEXT NOT NULL CHECK (role IN ('user', 'coach')),
  text TEXT NOT NULL,
  redactedText TEXT NOT NULL,
  requestJson TEXT CHECK ((requestJson IS NOT NULL) = (status <> 'sent')),
  at INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('sending', 'sent', 'failed'))
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  language TEXT,
  briefLanguage TEXT,
  appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
  caregiverNote TEXT NOT NULL CHECK (length(caregiverNote) <= 500),
  onboarded INTEGER NOT NULL CHECK (onboarded IN (0, 1)),
  regressionDismissedDate TEXT,
  noPoopDismissedDate TEXT
) STRICT;
`;
