import { selectDayVariant } from '@/lib/program';

import { buildCountsByDate } from '../support/builders';

const COMPLETED_DATE = '2027-01-12';
const MEETS_THRESHOLD = { accident_pee: 2, accident_poop: 1, pee: 1 };

function selectVariant(dailyCounts) {
  return selectDayVariant(buildCountsByDate(COMPLETED_DATE, dailyCounts), COMPLETED_DATE);
}

describe('selectDayVariant for a day completed on date D', () => {
  test.each([
    ['D-1 and D meet the threshold', [MEETS_THRESHOLD, MEETS_THRESHOLD]],
    ['D-2 and D-1 meet the threshold', [MEETS_THRESHOLD, MEETS_THRESHOLD, { pee: 5 }]],
    [
      'a rate is below 50% only before rounding',
      [{ pee: 100, accident_pee: 101 }, MEETS_THRESHOLD],
    ],
  ])('returns slower when %s', (_description, dailyCounts) => {
    expect(selectVariant(dailyCounts)).toBe('slower');
  });

  test.each([
    ['nothing is logged', []],
    ['only D-2 and D meet the threshold', [MEETS_THRESHOLD, null, MEETS_THRESHOLD]],
    ['only D-3 and D-2 meet the threshold', [MEETS_THRESHOLD, MEETS_THRESHOLD, null, null]],
    ['one date has a rate of exactly 50%', [{ accident_pee: 3, pee: 3 }, { accident_pee: 3 }]],
    ['one date has only 2 accidents', [{ accident_pee: 2 }, MEETS_THRESHOLD]],
  ])('returns standard when %s', (_description, dailyCounts) => {
    expect(selectVariant(dailyCounts)).toBe('standard');
  });
});
