import type { Lexicon } from './lexicon';
import { createMatcher, NEGATION_LIST, type Matcher, type Span, type TaggedToken } from './matcher';
import type { Pattern } from './patterns';
import { WARNINGS, type Warning } from './signs';
import { isMinorMisspelling } from './spelling';
import { tokenizeText, type Token } from './tokens';
import type { WarningRules } from './warningRules';

interface SignMatch {
  warning: Warning;
  start: number;
  isNegated: boolean;
}

const NEGATION_FILLER_LIST = '@negation_filler';
// Shorter words are too often one edit from a different word, as "thirty" is from "thirsty".
const MIN_CORRECTED_WORD_LENGTH = 7;

function findUnknownWords(tokens: Token[], allRules: WarningRules[]): string[] {
  return tokens
    .map((token) => token.word)
    .filter((word) => word.length >= MIN_CORRECTED_WORD_LENGTH)
    .filter((word) => allRules.every(({ lexicon }) => lexicon.findTerms(word).length === 0));
}

function tagTokens(tokens: Token[], lexicon: Lexicon, misspelledWords: string[]): TaggedToken[] {
  return tokens.map(({ word, clauseIndex }) => ({
    terms: misspelledWords.includes(word)
      ? lexicon.findCorrections(word, isMinorMisspelling)
      : lexicon.findTerms(word),
    clauseIndex,
  }));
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

function findSigns(matcher: Matcher, rules: WarningRules): SignMatch[] {
  return rules.signs.flatMap(({ warning, patterns }) =>
    matcher
      .findPatterns(patterns)
      .flat()
      .map((span) => ({ warning, start: span.start, isNegated: isNegated(span, matcher) })),
  );
}

/** Returns whether the text has a physical hint and, at another word, any second hint. */
function hasCombinedHints(matcher: Matcher, rules: WarningRules): boolean {
  function findStarts(hints: Pattern[]): number[] {
    return matcher
      .findPatterns(hints)
      .flatMap((spans) => spans.find((span) => !isNegated(span, matcher))?.start ?? []);
  }

  const physicalStarts = findStarts(rules.physicalHints);
  return (
    physicalStarts.length > 0 &&
    new Set([...physicalStarts, ...findStarts(rules.circumstantialHints)]).size > 1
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
  const unknownWords = findUnknownWords(tokens, allRules);
  const texts = allRules.map((rules) => ({
    rules,
    taggedTokens: tagTokens(tokens, rules.lexicon, rules === interfaceRules ? unknownWords : []),
  }));
  const ignoredSpans = texts.flatMap(({ rules, taggedTokens }) =>
    createMatcher(taggedTokens, rules.lists).findPatterns(rules.ignore).flat(),
  );
  const maskedTexts = texts.map(({ rules, taggedTokens }) => ({
    rules,
    matcher: createMatcher(maskSpans(taggedTokens, ignoredSpans), rules.lists),
  }));
  const matches = maskedTexts.flatMap(({ rules, matcher }) => findSigns(matcher, rules));

  // "convulsions" is also French, so the English "no convulsions" must cancel the French match.
  const negatedStarts = new Set(
    matches.filter((match) => match.isNegated).map((match) => match.start),
  );
  const warnings = matches
    .filter((match) => !negatedStarts.has(match.start))
    .map((match) => match.warning);
  if (maskedTexts.some(({ rules, matcher }) => hasCombinedHints(matcher, rules))) {
    warnings.push('visit');
  }
  return WARNINGS.find((warning) => warnings.includes(warning)) ?? null;
}
