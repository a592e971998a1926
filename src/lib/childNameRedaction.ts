import { CHILD_PLACEHOLDER } from './coachRequest';

const CHARACTER_WITH_MARKS = /\P{M}\p{M}*|\p{M}+/gu;
/** Combining accents, Hebrew and Arabic vowel points, and emoji variation selectors. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u05b0-\u05bc]|[\u064b-\u0652]|[\ufe00-\ufe0f]/g;
/** Characters that Unicode does not decompose but that are commonly typed in a simpler form. */
const SIMPLIFIED_CHARACTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  '‘': "'",
  '’': "'",
  ʻ: "'",
  ʼ: "'",
};

// Scripts in which no space delimits a name; Korean attaches particles to it.
// Hermes throws on Script_Extensions for four of them, so the pattern uses Script.
const UNSPACED_SCRIPTS = 'Han Hiragana Katakana Hangul Thai Lao Khmer Myanmar Tibetan'
  .split(' ')
  .map((script) => `\\p{Script=${script}}`)
  .join('');
const KANA_LONG_VOWEL_MARK = 'ー';
/** A character that can adjoin a word without being part of it. \p{So} covers emoji. */
const UNSPACED_CHARACTER = `[${UNSPACED_SCRIPTS}${KANA_LONG_VOWEL_MARK}\\p{So}\\p{Emoji_Modifier}]`;
const WORD_CHARACTER = `(?!${UNSPACED_CHARACTER})[\\p{L}\\p{M}\\p{N}]`;
const WORD_START = `(?:(?<!${WORD_CHARACTER})|(?=${UNSPACED_CHARACTER}))`;
const WORD_END = `(?:(?!${WORD_CHARACTER})|(?<=${UNSPACED_CHARACTER}))(?!\\p{M})`;

/** A word, with any apostrophes inside it, or a run of emoji. */
const NAME_PART = /[\p{L}\p{N}](?:'?[\p{L}\p{M}\p{N}])*|\p{So}(?:\p{Sk}|\u200d?\p{So})*/gu;
const NAME_PART_SEPARATOR = '[\\s\\p{Pd}.]*';
const SENTENCE_START = /(?:^|[.!?]\s|\n)[\s¿¡]*$/;
const PLACEHOLDER_PATTERN = escapePattern(CHILD_PLACEHOLDER);

interface FoldedText {
  value: string;
  /** For each index of `value`, and for its end, the corresponding index in the original text. */
  sourceIndexes: number[];
}

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function foldCharacter(character: string): string {
  const unaccented = character.normalize('NFD').replace(OPTIONAL_MARKS, '').normalize('NFC');
  // Converting to upper case first also equates ß with ss, ı with i and ς with σ.
  const lowerCase = unaccented.toUpperCase().toLowerCase();
  return SIMPLIFIED_CHARACTERS[lowerCase] ?? lowerCase;
}

/** Removes case and accents from `text`, which can change its length. */
function foldText(text: string): FoldedText {
  let value = '';
  const sourceIndexes: number[] = [];
  for (const match of text.matchAll(CHARACTER_WITH_MARKS)) {
    value += foldCharacter(match[0]);
    while (sourceIndexes.length < value.length) sourceIndexes.push(match.index);
  }
  return { value, sourceIndexes: [...sourceIndexes, text.length] };
}

function buildNamePattern(foldedName: string): RegExp {
  const parts = (foldedName.match(NAME_PART) ?? []).map((part) => part.replaceAll("'", "'?"));
  // The first alternative that matches wins, so the whole name precedes its parts.
  const alternatives = [
    escapePattern(foldedName),
    parts.join(NAME_PART_SEPARATOR),
    ...[...parts].sort((first, second) => second.length - first.length),
  ].filter((alternative) => alternative !== '');

  // Matching an existing placeholder as a unit keeps the name "Child" from matching inside it.
  return new RegExp(
    `${PLACEHOLDER_PATTERN}|${WORD_START}(?:${alternatives.join('|')})s?${WORD_END}`,
    'gu',
  );
}

/**
 * Replaces `name`, and each part of it, with CHILD_PLACEHOLDER in `text`. Matches whole words with
 * an optional trailing s, ignoring case and accents. Idempotent.
 */
export function redactChildName(text: string, name: string): string {
  const foldedName = foldText(name).value.trim();
  if (foldedName === '') return text;

  const { value, sourceIndexes } = foldText(text);
  const retainedSegments: string[] = [];
  let segmentStart: number | undefined = 0;
  for (const match of value.matchAll(buildNamePattern(foldedName))) {
    retainedSegments.push(text.slice(segmentStart, sourceIndexes[match.index]));
    segmentStart = sourceIndexes[match.index + match[0].length];
  }
  return [...retainedSegments, text.slice(segmentStart)].join(CHILD_PLACEHOLDER);
}

/** Replaces each placeholder, in any case, with `displayName`, capitalized at a sentence start. */
export function restoreChildName(text: string, displayName: string): string {
  const capitalizedName = displayName.charAt(0).toUpperCase() + displayName.slice(1);
  return text.replace(new RegExp(PLACEHOLDER_PATTERN, 'gi'), (_, index: number) =>
    SENTENCE_START.test(text.slice(0, index)) ? capitalizedName : displayName,
  );
}
