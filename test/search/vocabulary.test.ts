import { LANGUAGES } from '@/lib/language';
import { collectAlternatives, parsePattern } from '@/lib/search/patterns';

const VALID_ALTERNATIVE = /^([a-z]+|[a-z]{3,}\*|@[a-z_]+|[\d.]+(-[\d.]+)?|[$^°])$/;

function startsWithRequiredElement({ phrase: [element], contexts }) {
  return (
    !element.isOptional &&
    !element.isExcluded &&
    contexts.every(({ pattern }) => startsWithRequiredElement(pattern))
  );
}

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
  const alternatives = [...new Set(sources.map(parsePattern).flatMap(collectAlternatives))];

  test('has only well-formed alternatives', () => {
    expect(alternatives.filter((alternative) => !VALID_ALTERNATIVE.test(alternative))).toEqual([]);
  });

  test('starts every phrase with a required element', () => {
    expect(sources.filter((source) => !startsWithRequiredElement(parsePattern(source)))).toEqual(
      [],
    );
  });

  test('defines exactly the lists that its patterns and the matcher refer to, once each', () => {
    const definedLists = [warnings.lists, search.lists]
      .flatMap(Object.keys)
      .map((name) => `@${name}`);
    const references = alternatives.filter((alternative) => alternative.startsWith('@'));
    const expectedLists = new Set([...references, '@not', '@negation_filler', '@training']);

    expect(definedLists.sort()).toEqual([...expectedLists].sort());
  });
});
