import { normalizeText } from './tokens';

// Parses the pattern syntax of the vocabulary files, which docs/search.md describes.

export interface PatternElement {
  /** Each is a `word`, `stem*`, `min-max` range, `@list`, `^` or `$`. */
  alternatives: string[];
  isOptional: boolean;
  /** A negative lookahead: the phrase matches only where the element does not follow. */
  isExcluded: boolean;
  followsGap: boolean;
}

export type Phrase = PatternElement[];

export interface Pattern {
  phrase: Phrase;
  /** Patterns that must also occur, at most `maxDistance` words from `phrase`. */
  contexts: { pattern: Pattern; maxDistance: number }[];
}

export type PatternLists = Map<string, Pattern[]>;

const GAP = '..';
const MAX_NEARBY_DISTANCE = 7;

function parsePhrase(source: string): Phrase {
  const parts = source.split(' ');
  return parts.flatMap((part, index) =>
    part === GAP
      ? []
      : {
          alternatives: part.replace(/[?!]/, '').split('|'),
          isOptional: part.endsWith('?'),
          isExcluded: part.startsWith('!'),
          followsGap: parts[index - 1] === GAP,
        },
  );
}

export function parsePattern(source: string): Pattern {
  const [head = '', ...distantSources] = normalizeText(source).split(' & ');
  const [phraseSource = '', ...nearbySources] = head.split(' + ');
  return {
    phrase: parsePhrase(phraseSource),
    contexts: [
      ...nearbySources
        .map(parsePattern)
        .map((pattern) => ({ pattern, maxDistance: MAX_NEARBY_DISTANCE })),
      ...distantSources.map(parsePattern).map((pattern) => ({ pattern, maxDistance: Infinity })),
    ],
  };
}

/** Returns the parsed `lists`, keyed by their `@name` reference. */
export function parseLists(lists: Record<string, string[]>): PatternLists {
  return new Map(
    Object.entries(lists).map(([name, sources]) => [`@${name}`, sources.map(parsePattern)]),
  );
}

/** Returns every alternative that occurs in `pattern` and its contexts. */
export function collectAlternatives({ phrase, contexts }: Pattern): string[] {
  return [
    ...phrase.flatMap((element) => element.alternatives),
    ...contexts.flatMap((context) => collectAlternatives(context.pattern)),
  ];
}
