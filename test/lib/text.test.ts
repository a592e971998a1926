import { exceedsLength, fillPlaceholders } from '@/lib/text';

test('exceedsLength ignores surrounding whitespace', () => {
  expect(exceedsLength(' abc\n', 3)).toBe(false);
});

test('exceedsLength counts UTF-16 code units', () => {
  expect(exceedsLength('🐥🐥', 3)).toBe(true);
});

test('fillPlaceholders does not read a value as a placeholder or a replacement pattern', () => {
  const text = fillPlaceholders('{{first}} {{second}}', { first: '{{second}}', second: '$&' });

  expect(text).toBe('{{second}} $&');
});
