import { getContent } from '@/data/content';
import { GUIDE_IDS, SCRIPT_IDS, type GuideId } from '@/lib/content';
import { LANGUAGES } from '@/lib/language';

const DAY_INDEXES = Array.from({ length: 14 }, (_, index) => index + 1);
const SECTION_KINDS = ['list', 'steps', 'say', 'emergency', 'today', 'visit', 'call'];

function findListsOutsideRange(lists: string[][], minLength: number, maxLength: number) {
  return lists.filter(({ length }) => length < minLength || length > maxLength);
}

test('the English script titles are the nine category names', () => {
  expect(getContent('en').scripts.map(({ title }) => title)).toEqual([
    'Refusing to sit',
    'Asking for a diaper',
    'Holding pee',
    'Accidents',
    'Fear of pooping',
    'Night routines',
    'Regression',
    'Public restrooms',
    'Outings',
  ]);
});

describe.each(LANGUAGES)('%s cards', (language) => {
  const { days, cards } = getContent(language);
  const programCards = [...days, cards.maintenance];

  test.each(['standard', 'slower'])('each day has one %s card', (variant) => {
    const variantCards = days.filter((card) => card.variant === variant);
    expect(variantCards.map(({ dayIndex }) => dayIndex)).toEqual(DAY_INDEXES);
  });

  test.each(['title', 'focus', 'nightTip'] as const)('each card has a unique %s', (field) => {
    const values = programCards.map((card) => card[field]).filter(Boolean);
    expect(new Set(values).size).toBe(programCards.length);
  });

  test.each(['steps', 'normal', 'dontWorry'] as const)('%s has 2 to 3 items', (field) => {
    const lists = programCards.map((card) => card[field]);
    expect(findListsOutsideRange(lists, 2, 3)).toEqual([]);
  });

  test('each scriptId refers to a script', () => {
    expect(programCards.filter(({ scriptId }) => !SCRIPT_IDS.includes(scriptId))).toEqual([]);
  });

  test.each([
    ['regression', 3],
    ['noPoop', 2],
    ['paused', 2],
  ] as const)('the %s card has 1 to %i paragraphs', (cardName, maxLength) => {
    expect(findListsOutsideRange([cards[cardName].paragraphs], 1, maxLength)).toEqual([]);
  });
});

describe.each(LANGUAGES)('%s scripts', (language) => {
  const { scripts } = getContent(language);

  test('the ids equal SCRIPT_IDS, in order', () => {
    expect(scripts.map(({ id }) => id)).toEqual(SCRIPT_IDS);
  });

  test.each([
    ['say', 3, 5],
    ['do', 3, 5],
    ['avoid', 3, 4],
  ] as const)('%s has %i to %i items', (field, minLength, maxLength) => {
    const lists = scripts.map((script) => script[field]);
    expect(findListsOutsideRange(lists, minLength, maxLength)).toEqual([]);
  });

  test('pediatrician is empty only for public_restrooms and outings', () => {
    const nonMedicalScripts = scripts.filter(({ pediatrician }) => pediatrician.length === 0);
    expect(nonMedicalScripts.map(({ id }) => id)).toEqual(['public_restrooms', 'outings']);
  });

  test('no title word exceeds 10 characters', () => {
    const words = scripts.flatMap(({ title }) => title.split(' '));
    expect(words.filter((word) => word.length > 10)).toEqual([]);
  });
});

describe.each(LANGUAGES)('%s guides', (language) => {
  const { guides } = getContent(language);
  const sections = guides.flatMap((guide) => guide.sections);

  function getSections(guideId: GuideId) {
    return guides.find(({ id }) => id === guideId)?.sections ?? [];
  }

  test('the ids equal GUIDE_IDS, in order', () => {
    expect(guides.map(({ id }) => id)).toEqual(GUIDE_IDS);
  });

  test('each section has a valid kind', () => {
    expect(sections.filter(({ kind }) => !SECTION_KINDS.includes(kind))).toEqual([]);
  });

  test('no section is empty', () => {
    expect(sections.filter(({ items }) => items.length === 0)).toEqual([]);
  });

  test('the pediatrician guide starts with the three tiers, most urgent first', () => {
    const kinds = getSections('pediatrician').map(({ kind }) => kind);
    expect(kinds.slice(0, 3)).toEqual(['emergency', 'today', 'visit']);
  });

  test.each([
    ['pediatrician', 'emergency'],
    ['temper', 'call'],
  ] as const)('the %s guide has {{emergencyNumber}} in its first %s item', (guideId, kind) => {
    const section = getSections(guideId).find((candidate) => candidate.kind === kind);
    expect(section?.introduction ?? section?.items[0]).toContain('{{emergencyNumber}}');
  });
});
