import { resolveLanguage, resolveLocale } from '@/lib/language';

test('resolveLanguage returns the first supported language', () => {
  expect(resolveLanguage(['de-DE', 'nl-BE', 'en-US'])).toBe('nl');
});

test('resolveLanguage falls back to English', () => {
  expect(resolveLanguage(['ja-JP'])).toBe('en');
});

test('resolveLocale keeps the regional variant of the phone', () => {
  expect(resolveLocale('en', ['es-MX', 'en-GB'])).toBe('en-GB');
});

test('resolveLocale returns the bare language when the phone has no variant of it', () => {
  expect(resolveLocale('fr', ['en-US'])).toBe('fr');
});
