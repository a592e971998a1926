import { getContent } from '@/data/content';
import { LANGUAGES, type Language } from '@/lib/language';

interface Entry {
  path: string;
  /** The nearest property name. Items of a `say` guide section have the field `say`. */
  field: string;
  text: string;
}

const IDENTIFIER_FIELDS = ['id', 'scriptId', 'variant', 'kind'];
const MARKDOWN_FIELDS = ['steps', 'do', 'introduction', 'items', 'paragraphs'];
const SPOKEN_FIELDS = ['say', 'avoid'];

function flattenEntries(value: unknown, path = '', field = ''): Entry[] {
  if (typeof value === 'string') return [{ path, field, text: value }];
  if (Array.isArray(value)) {
    return value.flatMap((item, index) => flattenEntries(item, `${path}[${index}]`, field));
  }
  if (typeof value !== 'object' || value === null) return [];
  const isSaySection = 'kind' in value && value.kind === 'say';
  return Object.entries(value).flatMap(([key, child]) =>
    flattenEntries(child, `${path}.${key}`, isSaySection && key === 'items' ? 'say' : key),
  );
}

function listEntries(language: Language, fields?: string[]): Entry[] {
  return flattenEntries(getContent(language)).filter(
    ({ field }) => fields?.includes(field) ?? true,
  );
}

function findMatches(entries: Entry[], pattern: RegExp): Entry[] {
  return entries.filter(({ text }) => pattern.test(text));
}

function listPaths(language: Language): string[] {
  return listEntries(language).map(({ path }) => path);
}

function listPlaceholders(language: Language): string[] {
  return listEntries(language).flatMap(({ path, text }) =>
    (text.match(/{{\w+}}/g) ?? []).map((placeholder) => `${path} ${placeholder}`),
  );
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s translation', (language) => {
  test('has the same cards, scripts, guides, sections and lines as English', () => {
    expect(listPaths(language)).toEqual(listPaths('en'));
  });

  test('has the same ids, variants, related scripts and section kinds as English', () => {
    expect(listEntries(language, IDENTIFIER_FIELDS)).toEqual(listEntries('en', IDENTIFIER_FIELDS));
  });

  test('has the same placeholders as English in each line', () => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
  });

  test('has no multi-word string that equals an English one', () => {
    const englishTexts = new Set(listEntries('en').map(({ text }) => text));
    const multiWordEntries = findMatches(listEntries(language), / /);
    expect(multiWordEntries.filter(({ text }) => englishTexts.has(text))).toEqual([]);
  });
});

describe.each(LANGUAGES)('%s text', (language) => {
  const entries = listEntries(language).filter(({ field }) => !IDENTIFIER_FIELDS.includes(field));
  const plainEntries = entries.filter(({ field }) => !MARKDOWN_FIELDS.includes(field));

  test.each([
    ['title', 26],
    ['focus', 48],
    ['steps', 110],
    ['normal', 70],
    ['dontWorry', 70],
    ['nightTip', 70],
  ])('each card %s string has at most %i characters', (field, maxLength) => {
    const cardEntries = listEntries(language, [field]).filter(({ path }) =>
      /^\.(days|cards\.maintenance)/.test(path),
    );
    expect(cardEntries.filter(({ text }) => text.length > maxLength)).toEqual([]);
  });

  test('no focus ends with a full stop', () => {
    expect(findMatches(listEntries(language, ['focus']), /\.$/)).toEqual([]);
  });

  test('each string is one non-empty, trimmed line', () => {
    expect(findMatches(entries, /^$|^\s|\s$|\n/)).toEqual([]);
  });

  test('spoken lines have no quotation marks', () => {
    expect(findMatches(listEntries(language, SPOKEN_FIELDS), /["“”„‘«»]/)).toEqual([]);
  });

  test('spoken lines and other plain fields have no Markdown emphasis', () => {
    expect(findMatches(plainEntries, /[*_]/)).toEqual([]);
  });

  test('spoken lines and other plain fields have no placeholder', () => {
    expect(findMatches(plainEntries, /[{}]/)).toEqual([]);
  });

  test('the only Markdown is balanced bold', () => {
    const strippedEntries = entries.map((entry) => ({
      ...entry,
      text: entry.text.replace(/\*\*(\S[^*]*\S)\*\*/g, '$1'),
    }));
    expect(findMatches(strippedEntries, /[*_`#~<>[\]]|^([-+]|\d+[.)]) |https?:/)).toEqual([]);
  });

  test('the only placeholders are {{name}} and {{emergencyNumber}}', () => {
    const invalidEntries = entries.filter(({ text }) =>
      /[{}]/.test(text.replace(/{{(name|emergencyNumber)}}/g, '')),
    );
    expect(invalidEntries).toEqual([]);
  });

  test('no sentence starts with a placeholder', () => {
    expect(findMatches(entries, /(^|[.?!¿¡“«])[\s*”»]*{{/)).toEqual([]);
  });

  test('no string contains a phone number', () => {
    expect(findMatches(entries, /\d([\s().-]*\d){2,}/)).toEqual([]);
  });

  test('apostrophes and quotation marks are typographic', () => {
    expect(findMatches(entries, /['"]/)).toEqual([]);
  });
});

test.each([
  ['es', 'al'],
  ['fr', 'le'],
] as const)('in %s, {{emergencyNumber}} follows "%s"', (language, article) => {
  const pattern = new RegExp(`(?<! ${article} ){{emergencyNumber}}`);
  expect(findMatches(listEntries(language), pattern)).toEqual([]);
});

test('French punctuation has non-breaking spaces', () => {
  expect(findMatches(listEntries('fr'), /[^\u00a0][?!:;»]|«[^\u00a0]/)).toEqual([]);
});

test('in French, {{name}} never follows a word that elides before a vowel', () => {
  expect(findMatches(listEntries('fr'), /(\bde|que) {{name}}/)).toEqual([]);
});
