// A typo is one wrong, extra or missing letter, or two swapped. pg_trgm's similarity cannot find
// these: "bwm" and "bmw" share one trigram in seven, and in locale C other scripts have none.
import { TEXT_LIMITS } from '@farhail/protocol';
import { and, arrayOverlaps, or, sql, type SQLWrapper } from 'drizzle-orm';
import { conversations } from '../../db/schema';
import { compactName, prefilterByNameParts } from './textMatching';

/** Shorter text is one typo away from a part of most names, so it must match a whole word. */
const MIN_SUBSTRING_LENGTH = 5;
/** Shorter text must match a whole name. */
const MIN_WORD_LENGTH = 3;
/** From this length, the prefilter has one index lookup per segment instead of per letter. */
const MIN_SEGMENTED_LENGTH = 9;
/** Letters that stay intact around a segment, at least. Fewer would match too many names. */
const MIN_INTACT_LENGTH = 7;
const TRIGRAM_COMPARABLE_WORD = /^[a-z]{4,}$/;

const splitAtEachLetter = (letters: string[]) =>
  letters.map((letter, index) => ({
    before: letters.slice(0, index).join(''),
    letter,
    after: letters.slice(index + 1).join(''),
  }));

/** Adjacent segments overlap by one letter, so that every swap lies within a segment. */
function splitAtEachSegment(letters: string[]) {
  const step = Math.floor((letters.length - MIN_INTACT_LENGTH) / 2);
  return Array.from({ length: Math.ceil((letters.length - 1) / step) }, (_, index) => ({
    before: letters.slice(0, index * step).join(''),
    after: letters.slice((index + 1) * step + 1).join(''),
  }));
}

const listSwaps = (letters: string[]) =>
  letters
    .slice(1)
    .map((letter, index) =>
      [...letters.slice(0, index), letter, letters[index], ...letters.slice(index + 2)].join(''),
    );

/** Returns LIKE patterns for everything that is one typo away from `letters`. */
const listTypoPatterns = (letters: string[]) => [
  ...splitAtEachLetter(letters).flatMap(({ before, letter, after }) => [
    `${before}_${after}`,
    `${before}${after}`,
    `${before}_${letter}${after}`,
  ]),
  ...listSwaps(letters),
];

export function isOneTypoApart(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const [firstRest, secondRest] = [first.slice(index), second.slice(index)];
  const swappedRest = firstRest.charAt(1) + firstRest.charAt(0) + firstRest.slice(2);
  return (
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.slice(1) ||
    swappedRest === secondRest
  );
}

/** `is true` keeps the planner from scanning the trigram index once for each pattern. */
const likeAny = (column: SQLWrapper, patterns: string[]) =>
  sql`(${column} like any(${sql.param(patterns)}::text[])) is true`;

/** An indexed prefilter: wherever the typo is, the name contains the text on both sides of it. */
function matchIntactText(letters: string[], boundary: string) {
  if (letters.length >= MIN_SEGMENTED_LENGTH)
    return or(
      ...splitAtEachSegment(letters).map(({ before, after }) =>
        prefilterByNameParts([before, after]),
      ),
    );
  return or(
    ...splitAtEachLetter(letters).map(({ before, after }) =>
      prefilterByNameParts([boundary + before, after + boundary]),
    ),
    ...listSwaps(letters).map((swapped) => prefilterByNameParts([boundary + swapped + boundary])),
  );
}

/** Matches names that contain `compactText`, which is folded and has no spaces, with one typo. */
export function matchNameWithTypo(compactText: string) {
  const letters = [...compactText];
  const { min, max } = TEXT_LIMITS.groupName;
  // In some scripts one character is several code points.
  if (letters.length < min || letters.length > 3 * max) return sql`false`;

  const patterns = listTypoPatterns(letters);
  if (letters.length < MIN_WORD_LENGTH) {
    const hasSimilarLength = sql`length(${compactName}) between ${letters.length} and ${letters.length + 1}`;
    return and(hasSimilarLength, likeAny(compactName, patterns));
  }
  const boundary = letters.length < MIN_SUBSTRING_LENGTH ? ' ' : '';
  const substringPatterns = patterns.map((pattern) => `%${boundary}${pattern}${boundary}%`);
  return and(
    matchIntactText(letters, boundary),
    likeAny(conversations.searchText, substringPatterns),
  );
}

/** Matches areas with a word that has half of the trigrams of `word`, or two of its letters swapped. */
export function matchAreaWithTypo(word: string) {
  if (!TRIGRAM_COMPARABLE_WORD.test(word)) return undefined;
  return or(
    sql`${word} <<% ${conversations.area}`,
    arrayOverlaps(conversations.areaTokens, listSwaps([...word])),
  );
}
