import { createLexicon } from '@/lib/search/lexicon';
import { createMatcher } from '@/lib/search/matcher';
import { normalizeLists } from '@/lib/search/patterns';
import { tokenizeText } from '@/lib/search/tokens';

const LISTS = normalizeLists({ not: ['not'], diaper: ['nappy', 'pull up'] });
const EIGHT_WORDS = 'word '.repeat(8);

function matchesPattern(pattern, text) {
  const lexicon = createLexicon([pattern], LISTS);
  const tokens = tokenizeText(text).map((token) => ({
    ...token,
    terms: lexicon.findTerms(token.word),
  }));
  return createMatcher(tokens, LISTS).findPatterns([pattern]).length > 0;
}

describe.each([
  ['pee|wee', 'a wee', 'a week'],
  ['vomit*', 'vomiting', 'vomi'],
  ['38-43 degrees', '38,5 degrees', '37.9 degrees'],
  ['wet @diaper', 'wet pull-up', 'wet pull'],
  ['is very? pale', 'is pale', 'is never pale'],
  ['no pee !accidents', 'no pee today', 'no pee accidents'],
  ['blue lips', 'blue lips', 'blue, lips'],
  ['lips .. blue', 'lips are a bit blue', 'lips are not blue'],
  ['^ limp $', 'cold, limp', 'a limp hug'],
  ['hurts + pee', 'pee really hurts', `pee ${EIGHT_WORDS} hurts`],
  ['hurts & pee', `pee ${EIGHT_WORDS} hurts`, 'it hurts'],
  ['sore & red + pee', `sore ${EIGHT_WORDS} red pee`, `sore red ${EIGHT_WORDS} pee`],
])('the pattern "%s"', (source, matchingText, otherText) => {
  test(`matches "${matchingText}"`, () => {
    expect(matchesPattern(source, matchingText)).toBe(true);
  });

  test(`does not match "${otherText}"`, () => {
    expect(matchesPattern(source, otherText)).toBe(false);
  });
});
