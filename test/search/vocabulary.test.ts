import { LANGUAGES } from '@/lib/language';
import { collectTerms, normalizePatterns } from '@/lib/search/patterns';

const VALID_TERM = /^([a-z]+|[a-z]{3,}\*|@[a-z_]+|[\d.]+(-[\d.]+)?|[$^°+&])$/;
const INVALID_PHRASE_START = /(^| [+&] )(!|\.\.|\S*\?)/;

describe.each(LANGUAGES)('the %s vocabulary', (language) => {
  const search = jest.requireActual(`@/data/${language}/search.json`);
  const warnings = jest.requireActual(`@/data/${language}/warnings.json`);
  const sources = [
    warnings.lists,
    warnings.ignore,
    warnings.signs,
    warnings.hints,
    search.lists,
    ...Object.values(search.topics),
  ].flatMap((group) => Object.values(group).flat());
  const terms = [...collectTerms(normalizePatterns(sources))];

  test('has only well-formed terms', () => {
    expect(terms.filter((term) => !VALID_TERM.test(term))).toEqual([]);
  });

  test('starts every phrase with a required element', () => {
    expect(sources.filter((source) => INVALID_PHRASE_START.test(source))).toEqual([]);
  });

  test('defines exactly the lists that its patterns and the matcher refer to, once each', () => {
    const definedLists = [warnings.lists, search.lists]
      .flatMap(Object.keys)
      .map((name) => `@${name}`);
    const references = terms.filter((term) => term.startsWith('@'));
    const expectedLists = new Set([...references, '@not', '@negation_filler', '@training']);

    expect(definedLists.sort()).toEqual([...expectedLists].sort());
  });
});
