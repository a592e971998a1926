import { createLexicon, type Lexicon } from './lexicon';
import { createMatcher, NEGATION_LIST, type Matcher, type Span, type TaggedToken } from './matcher';
import { parseLists, parsePattern, type Pattern, type PatternLists } from './patterns';
import { SIGN_IDS, WARNINGS, type SignId, type Warning } from './signs';
import { tokenizeText, type Token } from './tokens';

export interface WarningVocabulary {
  /** Words that lose their vowel before an apostrophe, such as the French `l`. */
  elisions?: string[];
  lists: Record<string, string[]>;
  /** Harmless phrases, whose words no sign of any language may use. */
  ignore: string[];
  signs: Record<SignId, string[]>;
}

export interface WarningRules {
  lists: PatternLists;
  ignore: Pattern[];
  signs: { warning: Warning; pattern: Pattern }[];
  lexicon: Lexicon;
}

interface SignMatch {
  warning: Warning;
  start: number;
  isNegated: boolean;
}

const NEGATION_FILLER_LIST = '@negation_filler';
// Shorter words are too often one edit from a different word, as "thirty" is from "thirsty".
const MIN_CORRECTED_WORD_LENGTH = 7;

export function compileWarningRules(vocabulary: WarningVocabulary): WarningRules {
  const lists = parseLists(vocabulary.lists);
  const ignore = vocabulary.ignore.map(parsePattern);
  const signs = WARNINGS.flatMap((warning) =>
    SIGN_IDS[warning]
      .flatMap((signId) => vocabulary.signs[signId])
      .map((source) => ({ warning, pattern: parsePattern(source) })),
  );
  const lexicon = createLexicon(
    [...ignore, ...signs.map((sign) => sign.pattern)],
    lists,
    vocabulary.elisions,
  );
  return { lists, ignore, signs, lexicon };
}

function tagTokens(tokens: Token[], lexicon: Lexicon, correctsTypos: boolean): TaggedToken[] {
  return tokens.map(({ word, clauseIndex }) => {
    const terms = lexicon.findTerms(word);
    const needsCorrection =
      correctsTypos && terms.length === 0 && word.length >= MIN_CORRECTED_WORD_LENGTH;
    return { terms: needsCorrection ? lexicon.findCorrections(word) : terms, clauseIndex };
  });
}

function maskSpans(tokens: TaggedToken[], spans: Span[]): TaggedToken[] {
  return tokens.map((token, index) =>
    spans.some(({ start, end }) => index >= start && index < end) ? { ...token, terms: [] } : token,
  );
}

/** Returns whether a negation precedes `span` in its clause, with only filler words between. */
function isNegated(span: Span, matcher: Matcher): boolean {
  const negations = matcher.findList(NEGATION_LIST);
  // The negation in "not breathing" is part of the sign.
  if (negations.some(({ start }) => start === span.start)) return false;

  const precedesSpan = (other: Span): boolean =>
    other.end === span.start && other.clauseIndex === span.clauseIndex;
  if (negations.some(precedesSpan)) return true;

  const filler = matcher.findList(NEGATION_FILLER_LIST).find(precedesSpan);
  return filler !== undefined && isNegated(filler, matcher);
}

function findSigns(tokens: TaggedToken[], rules: WarningRules): SignMatch[] {
  const matcher = createMatcher(tokens, rules.lists);
  return rules.signs.flatMap(({ warning, pattern }) =>
    matcher
      .findPattern(pattern)
      .map((span) => ({ warning, start: span.start, isNegated: isNegated(span, matcher) })),
  );
}

/**
 * Returns the most urgent warning that any of `allRules` finds in `message`. Only `interfaceRules`
 * corrects typos, because a word of one language is often one edit from a word of another.
 */
export function findWarning(
  message: string,
  allRules: WarningRules[],
  interfaceRules: WarningRules,
): Warning | null {
  const tokens = tokenizeText(message);
  const texts = allRules.map((rules) => ({
    rules,
    taggedTokens: tagTokens(tokens, rules.lexicon, rules === interfaceRules),
  }));
  const ignoredSpans = texts.flatMap(({ rules, taggedTokens }) =>
    rules.ignore.flatMap(createMatcher(taggedTokens, rules.lists).findPattern),
  );
  const matches = texts.flatMap(({ rules, taggedTokens }) =>
    findSigns(maskSpans(taggedTokens, ignoredSpans), rules),
  );

  // "convulsions" is also French, so the English "no convulsions" must cancel the French match.
  const negatedStarts = new Set(
    matches.filter((match) => match.isNegated).map((match) => match.start),
  );
  const warnings = matches
    .filter((match) => !negatedStarts.has(match.start))
    .map((match) => match.warning);
  return WARNINGS.find((warning) => warnings.includes(warning)) ?? null;
}
