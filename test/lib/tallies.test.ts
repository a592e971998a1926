import { calculateSuccessRate, calculateTally, poolTallies } from '@/lib/tallies';

test('calculateTally counts pee and poop as successes and both accident types as accidents', () => {
  const tally = calculateTally({ pee: 1, poop: 2, accident_pee: 4, accident_poop: 8 });

  expect(tally).toEqual({ successCount: 3, accidentCount: 12 });
});

test.each(['sit_no_result', 'dry_check', 'night_dry', 'night_wet', 'diaper_poop'])(
  'calculateTally counts %s as neither a success nor an accident',
  (type) => {
    expect(calculateTally({ [type]: 1 })).toEqual({ successCount: 0, accidentCount: 0 });
  },
);

test('calculateSuccessRate returns null when the denominator is 0', () => {
  expect(calculateSuccessRate({ successCount: 0, accidentCount: 0 })).toBeNull();
});

test('calculateSuccessRate returns 0 when there are only accidents', () => {
  expect(calculateSuccessRate({ successCount: 0, accidentCount: 2 })).toBe(0);
});

test('dates with 1 of 1 and 1 of 9 pool to a rate of 20%', () => {
  const tally = poolTallies({
    '2027-01-09': { pee: 1 },
    '2027-01-10': { pee: 1, accident_pee: 8 },
  });

  expect(calculateSuccessRate(tally)).toBe(0.2);
});
