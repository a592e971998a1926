import { LANGUAGES } from '@/lib/language';

const FILE_NAMES = ['days', 'cards', 'scripts', 'guides'];

/** Loads a new instance of the content module and records each JSON module that it evaluates. */
function loadContentModule() {
  const evaluatedPaths: string[] = [];
  jest.resetModules();
  for (const language of LANGUAGES) {
    for (const fileName of FILE_NAMES) {
      jest.doMock(`@/data/${language}/${fileName}.json`, () => {
        evaluatedPaths.push(`${language}/${fileName}`);
        return [];
      });
    }
  }
  const { getContent } = jest.requireActual<typeof import('@/data/content')>('@/data/content');
  return { getContent, evaluatedPaths };
}

test('importing the content module evaluates no JSON', () => {
  expect(loadContentModule().evaluatedPaths).toEqual([]);
});

test.each(LANGUAGES)('getContent(%s) evaluates only the files of that language', (language) => {
  const { getContent, evaluatedPaths } = loadContentModule();
  getContent(language);
  expect(evaluatedPaths).toEqual(FILE_NAMES.map((fileName) => `${language}/${fileName}`));
});

test('getContent returns the same reference on each call', () => {
  const { getContent } = loadContentModule();
  expect(getContent('en')).toBe(getContent('en'));
});
