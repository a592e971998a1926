import { findNextMoment, wasDueInLastHour } from '@/lib/moments';

import { buildMoment } from '../support/builders';

const MOMENTS = [
  buildMoment('18:30'),
  buildMoment('12:00', { enabled: false }),
  buildMoment('07:00'),
];

test('findNextMoment skips a disabled moment', () => {
  expect(findNextMoment(MOMENTS, '11:00').time).toBe('18:30');
});

test('findNextMoment returns the earliest moment once the last one has passed', () => {
  expect(findNextMoment(MOMENTS, '18:31').time).toBe('07:00');
});

test.each([
  ['18:30', '18:29', false],
  ['18:30', '18:30', true],
  ['18:30', '19:29', true],
  ['18:30', '19:30', false],
  ['23:45', '00:10', true],
])('wasDueInLastHour for %s at %s returns %s', (dueTime, currentTime, expected) => {
  expect(wasDueInLastHour(dueTime, currentTime)).toBe(expected);
});
