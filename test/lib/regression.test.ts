import { detectRegression } from '@/lib/regression';

import { buildCountsByDate } from '../support/builders';

const TRIGGER_DATE = '2027-01-20';

/** `accidentCounts` end on TRIGGER_DATE. Null is a date without events. */
function buildInput({ accidentCounts = [1, 1, 1, 4], day7Date = '2027-01-10', ...overrides }) {
  const dailyCounts = accidentCounts.map((count) =>
    count === null ? null : { pee: 1, accident_pee: count },
  );
  return {
    countsByDate: buildCountsByDate(TRIGGER_DATE, dailyCounts),
    programDays: [{ dayIndex: 7, completedDate: day7Date }],
    pause: null,
    today: TRIGGER_DATE,
    ...overrides,
  };
}

describe('detectRegression', () => {
  test.each([
    [[1, 1, 1, 4], TRIGGER_DATE],
    [[1, 1, 2, 4], null],
    [[3, null, null, 4], null],
    [[3, 0, 0, 4], TRIGGER_DATE],
    [[null, null, null, 3], TRIGGER_DATE],
    [[null, null, null, 2], null],
    [[9, 1, 1, 1, 4], TRIGGER_DATE],
  ])('for daily accident counts of %j returns %s', (accidentCounts, expected) => {
    expect(detectRegression(buildInput({ accidentCounts }))).toBe(expected);
  });

  test('returns null until Day 7 is done', () => {
    expect(detectRegression(buildInput({ day7Date: null }))).toBeNull();
  });

  test('ignores a date from before Day 7 was done', () => {
    expect(
      detectRegression(buildInput({ day7Date: '2027-01-21', today: '2027-01-21' })),
    ).toBeNull();
  });

  test('still returns the trigger date two dates later', () => {
    expect(detectRegression(buildInput({ today: '2027-01-22' }))).toBe(TRIGGER_DATE);
  });

  test('returns null three dates after the trigger date', () => {
    expect(detectRegression(buildInput({ today: '2027-01-23' }))).toBeNull();
  });

  test.each([
    ['null during a pause', null, null],
    ['null on the third date after a pause', '2027-01-17', null],
    ['the trigger date on the fourth date after a pause', '2027-01-16', TRIGGER_DATE],
  ])('returns %s', (_description, endDate, expected) => {
    const pause = { startDate: '2027-01-12', endDate };

    expect(detectRegression(buildInput({ pause }))).toBe(expected);
  });
});
