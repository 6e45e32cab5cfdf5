import { INTEREST_TAGS, TEXT_LIMITS } from '@farhail/protocol';
import { and, or, sql, type SQL } from 'drizzle-orm';
import { conversations } from '../../db/schema';
import { mayHold, nameLetters, TRIGRAM } from './searchKey';
import { tagTier } from './tagSets';

/** Fewer letters are a slip away from some part of most names, so they must be near a whole word. */
const MIN_PART_LETTERS = 5;
const MAX_STRETCHES = 5;

/** Some of what may have been meant, as LIKE patterns, and the text that all of them leave intact. */
interface Guess {
  patterns: string[];
  intact: string[];
}

/**
 * All that is one wrong, extra, missing or swapped letter away. Slips in the same stretch of the
 * text share a guess, so that a long text needs no more index lookups than a short one.
 */
function guessesFor(letters: string[], edge = ''): Guess[] {
  const before = (at: number) => edge + letters.slice(0, at).join('');
  const from = (at: number) => letters.slice(at).join('') + edge;
  const swapAt = (at: number) => `${before(at - 1)}${letters[at]}${letters[at - 1]}${from(at + 1)}`;
  const width = Math.ceil(letters.length / MAX_STRETCHES);

  const guesses: Guess[] = [];
  for (let start = 0; start < letters.length; start += width) {
    const end = Math.min(start + width, letters.length);
    const patterns: string[] = [];
    for (let at = start; at < end; at++) {
      const [head, tail] = [before(at), from(at + 1)];
      patterns.push(`${head}_${tail}`, head + tail, `${head}_${from(at)}`);
      if (at > start) patterns.push(swapAt(at));
    }
    guesses.push({ patterns, intact: [before(start), from(end)] });
    if (start) guesses.push({ patterns: [swapAt(start)], intact: [swapAt(start)] });
  }
  return guesses;
}

const patternsFor = (letters: string[]) => guessesFor(letters).flatMap(({ patterns }) => patterns);

const isLikeAny = (text: SQL, patterns: string[]) =>
  sql`${text} like any(${sql.param(patterns)}::text[])`;

/** A single letter is in so many names that looking it up pays only if there is little else. */
function worthLookingUp(parts: string[]) {
  const shortest = parts.some((part) => part.trim().length >= TRIGRAM) ? 2 : 1;
  return parts.filter((part) => part.trim().length >= shortest);
}

const holdsAny = (text: SQL, guesses: Guess[]) =>
  or(
    ...guesses.map(({ patterns, intact }) =>
      and(
        ...worthLookingUp(intact).map(mayHold),
        isLikeAny(
          text,
          patterns.map((pattern) => `%${pattern}%`),
        ),
      ),
    ),
  );

function nameIsNear(letters: string[]) {
  if (letters.length >= MIN_PART_LETTERS) return holdsAny(nameLetters, guessesFor(letters));
  const words = sql`' ' || ${conversations.searchName} || ' ' || ${nameLetters} || ' '`;
  if (letters.length >= TRIGRAM) return holdsAny(words, guessesFor(letters, ' '));
  // Two letters must be near the whole name.
  return and(
    sql`length(${nameLetters}) between ${letters.length} and ${letters.length + 1}`,
    isLikeAny(nameLetters, patternsFor(letters)),
  );
}

/** Groups whose name, then groups whose tag, is one slip away from these folded letters. */
export function slipTiers(letters: string[]) {
  const { min, max } = TEXT_LIMITS.groupName;
  // In some scripts one character is several letters.
  if (letters.length < min || letters.length > 3 * max) return [];
  const near = new RegExp(`^(${patternsFor(letters).join('|').replaceAll('_', '.')})$`);
  return [nameIsNear(letters), ...tagTier(INTEREST_TAGS.filter((tag) => near.test(tag)))];
}
