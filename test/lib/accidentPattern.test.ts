import { detectAccidentPattern } from '@/lib/accidentPattern';

import { buildEvent, buildMoment } from '../support/builders';

const TODAY = '2027-01-16';
const PATTERN_TIMES = ['10:05', '10:20', '10:50'];

/** Returns one event per date, from the sixth date before TODAY on. */
function buildDailyEvents(times, type = 'accident_pee') {
  return times.map((time, index) => buildEvent(type, `2027-01-${10 + index} ${time}`));
}

function findSuggestedTime(events, moments = []) {
  return detectAccidentPattern(events, moments, TODAY)?.suggestedTime ?? null;
}

describe('detectAccidentPattern', () => {
  test.each([
    [PATTERN_TIMES, '09:50'],
    [['10:50', '10:05', '10:20'], '09:50'],
    [['10:05', '10:20'], null],
    [['10:05', '10:20', '11:06'], null],
    [['06:00', '06:10', '06:20'], '05:45'],
    [['05:59', '06:10', '06:20'], null],
    [['19:30', '19:45', '20:01'], null],
    [['08:00', '08:00', '08:00', '15:00', '15:00', '15:00', '15:00'], '14:45'],
  ])('for accidents at %j on separate dates suggests %s', (times, expected) => {
    expect(findSuggestedTime(buildDailyEvents(times))).toBe(expected);
  });

  test('suggests nothing for three accidents on one date', () => {
    const events = PATTERN_TIMES.map((time) => buildEvent('accident_pee', `${TODAY} ${time}`));

    expect(findSuggestedTime(events)).toBeNull();
  });

  test('ignores an accident on the seventh date before today', () => {
    expect(detectAccidentPattern(buildDailyEvents(PATTERN_TIMES), [], '2027-01-17')).toBeNull();
  });

  test.each(['pee', 'diaper_poop', 'night_wet'])('ignores %s events', (type) => {
    expect(findSuggestedTime(buildDailyEvents(PATTERN_TIMES, type))).toBeNull();
  });

  test.each([
    ['09:04', '09:50'],
    ['09:05', null],
    ['09:50', null],
    ['11:00', null],
    ['11:06', '09:50'],
  ])('for a window from 10:05 and an enabled moment at %s suggests %s', (time, expected) => {
    expect(findSuggestedTime(buildDailyEvents(PATTERN_TIMES), [buildMoment(time)])).toBe(expected);
  });

  test('ignores a disabled moment in the window', () => {
    const moments = [buildMoment('10:10', { enabled: false })];

    expect(findSuggestedTime(buildDailyEvents(PATTERN_TIMES), moments)).toBe('09:50');
  });
});
