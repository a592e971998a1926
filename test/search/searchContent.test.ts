import fc from 'fast-check';

import { getContent } from '@/data/content';
import { searchContent } from '@/data/search';
import { getGuide } from '@/lib/content';
import { LANGUAGES } from '@/lib/language';

function listResultIds(language, query) {
  return searchContent(language, query).results.map((result) => result.id);
}

describe.each(LANGUAGES)('searchContent in %s', (language) => {
  const { scripts, guides } = getContent(language);

  test.each(scripts)('returns the script $id first for its title', ({ id, title }) => {
    expect(searchContent(language, title).results[0]).toEqual({ kind: 'script', id });
  });

  test.each(guides)('returns the guide $id first for its title', ({ id, title }) => {
    expect(searchContent(language, title).results[0]).toEqual({ kind: 'guide', id });
  });

  test.each(['', '   ', '🙂', 'xqzvt', 'bitcoin', '(.*', 'emergencyNumber'])(
    'returns no results for "%s"',
    (query) => {
      expect(searchContent(language, query).results).toEqual([]);
    },
  );

  test('returns at most five distinct results for any text', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      const ids = listResultIds(language, query);
      return ids.length <= 5 && new Set(ids).size === ids.length;
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('searchContent', () => {
  test.each([
    ['a prefix of a title', 'en', 'acc', 'accidents'],
    ['a prefix of a keyword', 'en', 'airpla', 'outings'],
    ['a prefix of a symptom', 'en', 'feve', 'pediatrician'],
    ['a curly apostrophe', 'en', 'won’t sit', 'refusing_to_sit'],
    ['a missing apostrophe', 'en', 'wont sit', 'refusing_to_sit'],
    ['a missing apostrophe in an elision', 'fr', 'lecole', 'caregivers'],
    ['emoji and extra spaces', 'en', '  wet 😩  bed ', 'night_routines'],
    ['upper case without accents', 'es', 'PANAL', 'asking_for_diaper'],
    ['a transposition', 'en', 'nihgt', 'night_routines'],
    ['a missing letter', 'en', 'acidents', 'accidents'],
    ['a word form', 'en', 'regressed', 'regression'],
    ['a British word', 'en', 'nappy', 'asking_for_diaper'],
    ['a Latin American word', 'es', 'odia la pelela', 'refusing_to_sit'],
    ['a Québec word', 'fr', 'pipi dans ses bobettes', 'accidents'],
    ['a Flemish word', 'nl', 'onthaalmoeder', 'caregivers'],
    ['a sentence', 'en', 'What do I do when she is scared of the hand dryer?', 'public_restrooms'],
    ['a symptom', 'en', 'hurts to pee', 'pediatrician'],
    ['a symptom', 'es', 'sangre en la caca', 'pediatrician'],
    ['a symptom', 'fr', 'mal au ventre', 'pediatrician'],
    ['a symptom', 'nl', 'koorts', 'pediatrician'],
    ['a fear of hurting the child', 'en', 'scared I will hurt him', 'temper'],
    ['anger', 'en', 'I keep losing my temper', 'temper'],
    ['anger', 'es', 'estoy furiosa', 'temper'],
    ['anger', 'fr', 'je vais craquer', 'temper'],
    ['anger', 'nl', 'ik ben zo boos', 'temper'],
  ])('ranks the expected result first for %s (%s: "%s")', (_kind, language, query, expectedId) => {
    expect(listResultIds(language, query)[0]).toBe(expectedId);
  });

  test('ranks the pediatrician guide above a title that starts with "constipation"', () => {
    expect(listResultIds('en', 'constipation').slice(0, 2)).toEqual([
      'pediatrician',
      'constipation',
    ]);
  });

  test('ranks a whole title above the pediatrician guide for its warning sign', () => {
    const { title } = getGuide(getContent('en'), 'constipation');

    expect(listResultIds('en', title).slice(0, 2)).toEqual(['constipation', 'pediatrician']);
  });

  test('reads only the first 1,000 characters of a 20,000-character query', () => {
    const query = `${'no pee hurts poop '.repeat(1111)}autism`;

    expect(listResultIds('en', query)).toEqual(listResultIds('en', query.slice(0, 1000)));
  });

  test('finds a guide by a word of its body', () => {
    expect(listResultIds('en', 'earshot')).toContain('temper');
  });

  test('keeps the best script in the top three when several guides match', () => {
    const ids = listResultIds('en', 'autistic constipated daycare stickers');

    expect(ids.slice(0, 3)).toContain('fear_of_pooping');
  });
});
