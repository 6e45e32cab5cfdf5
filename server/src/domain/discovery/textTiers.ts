import { foldForSearch, INTEREST_TAGS } from '@farhail/protocol';
import { and, eq, like, or, sql } from 'drizzle-orm';
import { conversations } from '../../db/schema';
import type { Tier } from './ranking';
import { lettersOf, mayHold, mayHoldMarks, nameLetters, TRIGRAM } from './searchKey';
import { slipTiers } from './slips';
import { tagTier } from './tagSets';

const { name, searchName } = conversations;

// Folded text has no punctuation, so nothing in it means anything to LIKE.
const nameHolds = (part: string) => and(mayHold(part), like(nameLetters, `%${part}%`));

const wordStartsWith = (folded: string) =>
  and(mayHold(` ${folded}`), like(sql`' ' || ${searchName}`, `% ${folded}%`));

const tagHolds = (part: string) =>
  tagTier(
    INTEREST_TAGS.filter((tag) =>
      part.length < TRIGRAM ? tag.startsWith(part) : tag.includes(part),
    ),
  );

/** "north fleet" finds Fleet North, and "hiking alps" a hiking group named Alps. */
function everyWordHolds(folded: string): Tier[] {
  const words = [...new Set(folded.split(' '))];
  if (words.length < 2) return [];
  return [and(...words.map((word) => or(nameHolds(word), ...tagHolds(word))))];
}

/** The ways in which a group can match what was typed, best first. */
export function textTiers(typed: string): Tier[] {
  const folded = foldForSearch(typed);
  const letters = lettersOf(folded);
  const text = letters.join('');
  const meansTag = /^[#＃]/.test(typed);
  // Nothing but punctuation: that is then what the name must hold.
  if (!text)
    return [
      ...(meansTag && typed.length === 1 ? tagHolds('') : []),
      and(sql`length(${nameLetters}) = 0`, eq(name, typed)),
      and(mayHoldMarks(typed), sql`strpos(${name}, ${typed}) > 0`),
    ];

  const isWholeName = sql`length(${nameLetters}) = ${letters.length} and ${nameLetters} = ${text}`;
  const byName = [wordStartsWith(folded), nameHolds(text)];
  return [
    and(isWholeName, sql`lower(${name}) = lower(${typed})`),
    isWholeName,
    ...(meansTag ? [...tagHolds(text), ...byName] : [...byName, ...tagHolds(text)]),
    ...everyWordHolds(folded),
    ...slipTiers(letters),
  ];
}
