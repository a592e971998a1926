import { createPopulatedApp } from '../support/populatedApp';

let sqlite;

beforeAll(async () => {
  ({ sqlite } = (await createPopulatedApp()).phone.database);
});
beforeEach(() => sqlite.exec('BEGIN'));
afterEach(() => sqlite.exec('ROLLBACK'));

function updateColumn(table, column, value) {
  sqlite.run(`UPDATE ${table} SET ${column} = ?`, [value]);
}

test.each([
  ['child', 'ageYears', 1],
  ['child', 'ageYears', 6],
  ['child', 'startDate', '01/10/2027'],
  ['child', 'nightTraining', 2],
  ['programDays', 'variant', 'faster'],
  ['programDays', 'repeatCount', -1],
  ['programDays', 'completedAt', null],
  ['programDays', 'earliestCompletionDate', null],
  ['pause', 'endDate', 'tomorrow'],
  ['events', 'type', 'accident'],
  ['events', 'place', 'daycare'],
  ['events', 'localDate', '2027-1-10'],
  ['events', 'localTime', '24:00'],
  ['events', 'localTime', '7:30'],
  ['starEntries', 'amount', 0],
  ['starEntries', 'eventId', null],
  ['routineMoments', 'label', ''],
  ['routineMoments', 'preset', 'nap'],
  ['routineMoments', 'time', '12:60'],
  ['coachMessages', 'role', 'system'],
  ['coachMessages', 'requestJson', null],
  ['settings', 'appearance', 'sepia'],
  ['settings', 'id', 2],
])('%s.%s rejects %j', (table, column, value) => {
  expect(() => updateColumn(table, column, value)).toThrow('CHECK constraint failed');
});

test.each([
  ['child', 'name', 30],
  ['events', 'note', 200],
  ['routineMoments', 'label', 30],
  ['settings', 'caregiverNote', 500],
])('%s.%s holds at most %i characters', (table, column, maxLength) => {
  expect(() => updateColumn(table, column, 'é'.repeat(maxLength))).not.toThrow();
  expect(() => updateColumn(table, column, 'é'.repeat(maxLength + 1))).toThrow('CHECK');
});

test('child.ageYears rejects a fraction', () => {
  expect(() => updateColumn('child', 'ageYears', 2.5)).toThrow('cannot store REAL value');
});

test.each([
  ['child', `INSERT INTO child VALUES ('second', '', 3, '2027-01-10', 0, 0)`],
  [
    'active day',
    `UPDATE programDays SET status = 'repeated', unlockedDate = '2027-01-14',
       earliestCompletionDate = '2027-01-15' WHERE dayIndex = 6`,
  ],
  [
    'day completed on one date',
    `UPDATE programDays SET completedDate = '2027-01-10' WHERE dayIndex = 2`,
  ],
  [
    'star for one event',
    `INSERT INTO starEntries (eventId, amount, reason, at, localDate)
     SELECT id, 1, 'success', at, localDate FROM events WHERE type = 'pee'`,
  ],
  ['moment of one preset', `UPDATE routineMoments SET preset = 'bath' WHERE preset = 'custom'`],
])('the schema rejects a second %s', (_description, sql) => {
  expect(() => sqlite.exec(sql)).toThrow('UNIQUE constraint failed');
});

test('the schema rejects a star for an unknown event', () => {
  const sql = `UPDATE starEntries SET eventId = 'unknown' WHERE reason = 'success'`;

  expect(() => sqlite.exec(sql)).toThrow('FOREIGN KEY constraint failed');
});
