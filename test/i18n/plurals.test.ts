import { createTranslator } from '@/i18n/translator';

test.each([
  ['en', ['0 days', '1 day', '2 days']],
  ['es', ['0 días', '1 día', '2 días']],
  ['fr', ['0 jour', '1 jour', '2 jours']],
  ['nl', ['0 dagen', '1 dag', '2 dagen']],
])('the %s translator selects the plural forms %j', (language, expected) => {
  const t = createTranslator(language);

  const texts = [0, 1, 2].map((count) => t('duration.days', { count }).replace(/\s/, ' '));

  expect(texts).toEqual(expected);
});
