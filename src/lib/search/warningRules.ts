import { createLexicon, type Lexicon } from './lexicon';
import { parseLists, parsePattern, type Pattern, type PatternLists } from './patterns';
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
  signs: { warning: Warning; pattern: Pattern }[];
  physicalHints: Pattern[];
  circumstantialHints: Pattern[];
  lexicon: Lexicon;
}

export function compileWarningRules(vocabulary: WarningVocabulary): WarningRules {
  const lists = parseLists(vocabulary.lists);
  const ignore = vocabulary.ignore.map(parsePattern);
  const signs = WARNINGS.flatMap((warning) =>
    SIGN_IDS[warning]
      .flatMap((signId) => vocabulary.signs[signId])
      .map((source) => ({ warning, pattern: parsePattern(source) })),
  );
  const physicalHints = vocabulary.hints.physical.map(parsePattern);
  const circumstantialHints = vocabulary.hints.circumstantial.map(parsePattern);
  const patterns = [
    ...ignore,
    ...signs.map((sign) => sign.pattern),
    ...physicalHints,
    ...circumstantialHints,
  ];
  const lexicon = createLexicon(patterns, lists, vocabulary.elisions);
  return { lists, ignore, signs, physicalHints, circumstantialHints, lexicon };
}
