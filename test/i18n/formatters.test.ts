import { buildLocalizer } from '../support/builders';
import { normalizeSpaces } from '../support/normalizeSpaces';

describe('formatTime', () => {
  test.each([
    ['00:15', '12:15 AM'],
    ['12:15', '12:15 PM'],
    ['22:30', '10:30 PM'],
  ])('shows %s as %s on a 12-hour phone', (time, expected) => {
    expect(normalizeSpaces(buildLocalizer('en-US', false).formatTime(time))).toBe(expected);
  });

  test.each(['en-US', 'es-MX', 'fr-FR', 'nl-NL'])(
    'follows a 24-hour phone in %s',
    (languageTag) => {
      const times = ['00:15', '12:15', '22:30'];

      expect(times.map(buildLocalizer(languageTag, true).formatTime)).toEqual(times);
    },
  );

  test.each(['en-GB', 'es-ES', 'fr-FR', 'nl-NL'])(
    'follows a 12-hour phone in %s',
    (languageTag) => {
      expect(buildLocalizer(languageTag, false).formatTime('22:30')).toMatch(/^10:30\sp/i);
    },
  );
});

describe('formatDate', () => {
  test.each([
    ['en-US', /^Sunday, March 14$/],
    ['en-GB', /^Sunday,? 14 March$/],
    ['es-ES', /^domingo, 14 de marzo$/],
    ['fr-FR', /^dimanche 14 mars$/],
    ['nl-NL', /^zondag 14 maart$/],
    ['ja-JP', /^Sunday, March 14$/],
  ])('on a phone set to %s matches %s', (languageTag, expectedPattern) => {
    expect(buildLocalizer(languageTag).formatDate('2027-03-14', 'long')).toMatch(expectedPattern);
  });
});

describe('formatRelativeDate on 2027-01-01', () => {
  test.each([
    ['2027-01-01', 'Today'],
    ['2026-12-31', 'Yesterday'],
    ['2027-01-02', 'Tomorrow'],
    ['2027-01-03', 'Sun, Jan 3'],
    ['2026-12-30', 'Dec 30, 2026'],
  ])('shows %s as %s', (date, expected) => {
    expect(buildLocalizer().formatRelativeDate(date, '2027-01-01')).toBe(expected);
  });
});

describe('formatSuccessRate', () => {
  test.each([
    [0, 0, '—'],
    [0, 2, '0%'],
    [2, 1, '67%'],
  ])('shows %i successes and %i accidents as %s', (successCount, accidentCount, expected) => {
    expect(buildLocalizer().formatSuccessRate({ successCount, accidentCount })).toBe(expected);
  });
});
