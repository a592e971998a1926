import { classifyNights } from '@/lib/nights';
import { countDryNights } from '@/lib/weekly';

import { buildEvent } from '../support/builders';

const TODAY = '2027-01-12';

describe('classifyNights', () => {
  test.each([
    ['night_wet', '17:59', '2027-01-11'],
    ['night_wet', '18:00', '2027-01-12'],
    ['night_dry', '06:30', '2027-01-11'],
    ['night_dry', '21:00', '2027-01-11'],
  ])('assigns %s on January 11 at %s to the night that ends on %s', (type, time, expectedDate) => {
    const outcomes = classifyNights([buildEvent(type, `2027-01-11 ${time}`)]);

    expect([...outcomes.keys()]).toEqual([expectedDate]);
  });
});

describe('countDryNights', () => {
  test('does not count a dry morning after a wet evening', () => {
    const events = [
      buildEvent('night_wet', '2027-01-11 23:30'),
      buildEvent('night_dry', '2027-01-12 06:30'),
    ];

    expect(countDryNights(events, TODAY)).toBe(0);
  });

  test('does not count a night whose wet event follows its dry event', () => {
    const events = [
      buildEvent('night_dry', '2027-01-12 02:00'),
      buildEvent('night_wet', '2027-01-12 06:30'),
    ];

    expect(countDryNights(events, TODAY)).toBe(0);
  });

  test('counts two dry events on one date once', () => {
    const events = [
      buildEvent('night_dry', '2027-01-12 06:30'),
      buildEvent('night_dry', '2027-01-12 07:00'),
    ];

    expect(countDryNights(events, TODAY)).toBe(1);
  });

  test('counts the sixth date before today but not the seventh', () => {
    const events = [
      buildEvent('night_dry', '2027-01-05 06:30'),
      buildEvent('night_dry', '2027-01-06 06:30'),
    ];

    expect(countDryNights(events, TODAY)).toBe(1);
  });
});
