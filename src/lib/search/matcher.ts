import type { Pattern, PatternElement, PatternLists, Phrase } from './patterns';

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
  findPattern: (pattern: Pattern) => Span[];
  findList: (reference: string) => Span[];
}

export const NEGATION_LIST = '@not';
const MAX_GAP_LENGTH = 4;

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

/** Returns a matcher for one text. It evaluates each of the `lists` at most once. */
export function createMatcher(tokens: TaggedToken[], lists: PatternLists): Matcher {
  const spansByAlternative = indexTokens(tokens);

  function findList(reference: string): Span[] {
    const spans =
      spansByAlternative.get(reference) ?? lists.get(reference)?.flatMap(findPattern) ?? [];
    spansByAlternative.set(reference, spans);
    return spans;
  }

  function findElement({ alternatives }: PatternElement): Span[] {
    const spans: Span[] = [];
    for (const alternative of alternatives) {
      const matches = lists.has(alternative)
        ? findList(alternative)
        : spansByAlternative.get(alternative);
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

  function extendSpans(spans: Span[], element: PatternElement): Span[] {
    const maxGapLength = element.followsGap ? MAX_GAP_LENGTH : 0;
    const candidates = findElement(element);
    if (element.isExcluded) {
      return spans.filter((span) => !candidates.some((next) => canJoin(span, next, maxGapLength)));
    }

    const extendedSpans = spans.flatMap((span) => {
      const ends = candidates
        .filter((next) => canJoin(span, next, maxGapLength))
        .map((next) => next.end);
      return [...new Set(ends)].map((end) => ({ ...span, end }));
    });
    return element.isOptional ? [...spans, ...extendedSpans] : extendedSpans;
  }

  function findPhrase(phrase: Phrase): Span[] {
    let spans: Span[] = [];
    for (const element of phrase) {
      spans = element === phrase[0] ? findElement(element) : extendSpans(spans, element);
      if (spans.length === 0) break;
    }
    return spans;
  }

  function findPattern({ phrase, contexts }: Pattern): Span[] {
    let spans = findPhrase(phrase);
    for (const context of contexts) {
      if (spans.length === 0) break;
      const contextSpans = findPattern(context.pattern);
      spans = spans.filter((span) =>
        contextSpans.some((other) => measureDistance(span, other) <= context.maxDistance),
      );
    }
    return spans;
  }

  return { findPattern, findList };
}
