import { readFileSync } from 'node:fs';
import path from 'node:path';

// Knip loads the Playwright configuration without the @/ alias.
import { LANGUAGES, type Language } from '../../src/lib/language';

/** Every locale file has the same keys, so the difference in length is that of the texts. */
function countCharacters(language: Language): number {
  const json = readFileSync(path.resolve(__dirname, `../../src/locales/${language}.json`), 'utf8');
  return JSON.stringify(JSON.parse(json)).length;
}

export function findLongestLanguage(): Language {
  return LANGUAGES.reduce((longest, language) =>
    countCharacters(language) > countCharacters(longest) ? language : longest,
  );
}
