import { createLexicon, type Lexicon } from './lexicon';
import { normalizeLists, normalizePatterns, type Pattern, type PatternLists } from './patterns';
import { SIGN_IDS, WARNINGS, type SignId, type Warning } from './signs';

export interface WarningVocabulary {
  /** Words that lose their vowel before an apostrophe, such as the French `l`. */
  elisions?: string[];
  lists: Record<string, string[]>;
  /** Harmless phrases, whose words no sign of any language may use. */
  ignore: string[];
  signs: Record<SignId, string[]>;
  /** Observations that suggest a symptom only in combination. */
  hints: { physical: string[]; circumstantial: string[] };
}

export interface WarningRules {
  lists: PatternLists;
  ignore: Pattern[];
  signs: { warning: Warning; patterns: Pattern[] }[];
  physicalHints: Pattern[];
  circumstantialHints: Pattern[];
  lexicon: Lexicon;
}

export function compileWarningRules(vocabulary: WarningVocabulary): WarningRules {
  const lists = normalizeLists(vocabulary.lists);
  const ignore = normalizePatterns(vocabulary.ignore);
  const signs = WARNINGS.map((warning) => ({
    warning,
    patterns: normalizePatterns(SIGN_IDS[warning].flatMap((signId) => vocabulary.signs[signId])),
  }));
  const physicalHints = normalizePatterns(vocabulary.hints.physical);
  const circumstantialHints = normalizePatterns(vocabulary.hints.circumstantial);
  const patterns = [
    ...ignore,
    ...signs.flatMap((sign) => sign.patterns),
    ...physicalHints,
    ...circumstantialHints,
  ];
  const lexicon = createLexicon(patterns, lists, vocabulary.elisions);
  return { lists, ignore, signs, physicalHints, circumstantialHints, lexicon };
}
