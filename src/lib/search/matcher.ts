import type { Pattern, PatternLists } from './patterns';

export interface TaggedToken {
  /** The lexicon terms that the token matches. */
  terms: string[];
  clauseIndex: number;
}

/** Token indexes from `start` up to, but excluding, `end`. */
export interface Span {
  start: number;
  end: number;
  clauseIndex: number;
}

export interface Matcher {
  /** Returns the spans of each pattern that matches. */
  findPatterns: (patterns: Pattern[]) => Span[][];
  findList: (reference: string) => Span[];
}

export const NEGATION_LIST = '@not';
const GAP = '..';
const MAX_GAP_LENGTH = 4;
const MAX_NEARBY_DISTANCE = 7;

function indexTokens(tokens: TaggedToken[]): Map<string, Span[]> {
  const spansByTerm = new Map<string, Span[]>();

  function addSpan(term: string, span: Span): void {
    const spans = spansByTerm.get(term) ?? [];
    spans.push(span);
    spansByTerm.set(term, spans);
  }

  tokens.forEach(({ terms, clauseIndex }, start) => {
    const end = start + 1;
    for (const term of terms) addSpan(term, { start, end, clauseIndex });
    if (tokens[start - 1]?.clauseIndex !== clauseIndex)
      addSpan('^', { start, end: start, clauseIndex });
    if (tokens[end]?.clauseIndex !== clauseIndex) addSpan('$', { start: end, end, clauseIndex });
  });
  return spansByTerm;
}

function measureDistance(first: Span, second: Span): number {
  return Math.max(first.start - second.end, second.start - first.end);
}

/** Matches a pattern's first element if it has a list or one of `terms`. Faster than splitting it. */
function createElementFilter(terms: string[]): RegExp {
  const alternatives = terms.join('|').replace(/[*.^$]/g, '\\$&');
  return new RegExp(`^(?:[^ |]+\\|)*(?:@|(?:${alternatives})(?![^ |]))[^ ]*`);
}

/** Returns a matcher for one text. It evaluates each of the `lists` at most once. */
export function createMatcher(tokens: TaggedToken[], lists: PatternLists): Matcher {
  const spansByTerm = indexTokens(tokens);
  const candidateElement = createElementFilter([...spansByTerm.keys()]);

  function findList(reference: string): Span[] {
    const spans = spansByTerm.get(reference) ?? findPatterns(lists.get(reference) ?? []).flat();
    spansByTerm.set(reference, spans);
    return spans;
  }

  /** `element` is one or more terms, separated by `|`. */
  function findElement(element: string): Span[] {
    const spans: Span[] = [];
    for (const term of element.split('|')) {
      const matches = term[0] === '@' ? findList(term) : spansByTerm.get(term);
      if (matches) spans.push(...matches);
    }
    return spans;
  }

  function canJoin(left: Span, right: Span, maxGapLength: number): boolean {
    const gapLength = right.start - left.end;
    if (gapLength < 0 || gapLength > maxGapLength || left.clauseIndex !== right.clauseIndex)
      return false;
    return (
      gapLength === 0 ||
      !findList(NEGATION_LIST).some(({ start }) => start >= left.end && start < right.start)
    );
  }

  function extendSpans(spans: Span[], element: string, maxGapLength: number): Span[] {
    const candidates = findElement(element.replace(/[?!]/, ''));
    if (element.startsWith('!')) {
      return spans.filter((span) => !candidates.some((next) => canJoin(span, next, maxGapLength)));
    }

    const extendedSpans = spans.flatMap((span) => {
      const ends = candidates
        .filter((next) => canJoin(span, next, maxGapLength))
        .map((next) => next.end);
      return [...new Set(ends)].map((end) => ({ ...span, end }));
    });
    return element.endsWith('?') ? [...spans, ...extendedSpans] : extendedSpans;
  }

  function findPhrase(phrase: string): Span[] {
    const [firstElement = '', ...elements] = phrase.split(' ');
    return elements.reduce((spans, element, index) => {
      if (spans.length === 0 || element === GAP) return spans;
      return extendSpans(spans, element, elements[index - 1] === GAP ? MAX_GAP_LENGTH : 0);
    }, findElement(firstElement));
  }

  function filterByContexts(spans: Span[], contexts: Pattern[], maxDistance: number): Span[] {
    return contexts.reduce((remainingSpans, context) => {
      const contextSpans = remainingSpans.length > 0 ? findPattern(context) : [];
      return remainingSpans.filter((span) =>
        contextSpans.some((other) => measureDistance(span, other) <= maxDistance),
      );
    }, spans);
  }

  function findPattern(pattern: Pattern): Span[] {
    const [head = '', ...distantContexts] = pattern.split(' & ');
    const [phrase = '', ...nearbyContexts] = head.split(' + ');
    const spans = filterByContexts(findPhrase(phrase), nearbyContexts, MAX_NEARBY_DISTANCE);
    return filterByContexts(spans, distantContexts, Infinity);
  }

  function matchesFirstElement(pattern: Pattern): boolean {
    const element = candidateElement.exec(pattern)?.[0];
    return element !== undefined && findElement(element).length > 0;
  }

  function findPatterns(patterns: Pattern[]): Span[][] {
    return patterns
      .filter(matchesFirstElement)
      .map(findPattern)
      .filter((spans) => spans.length > 0);
  }

  return { findPatterns, findList };
}
