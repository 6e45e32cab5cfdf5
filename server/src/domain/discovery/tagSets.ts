import { INTEREST_TAGS, type InterestTag } from '@farhail/protocol';
import { arrayOverlaps, type SQL } from 'drizzle-orm';
import { conversations } from '../../db/schema';

// Five tags of six bits each fit an integer, which leaves room for 63 tags in the list.
const BITS_PER_TAG = 6;

const numberOf = (tags: InterestTag[]) =>
  INTEREST_TAGS.reduce(
    (number, tag, at) => (tags.includes(tag) ? (number << BITS_PER_TAG) + at + 1 : number),
    0,
  );

const combinationsOf = (tags: InterestTag[]) =>
  tags.reduce<InterestTag[][]>(
    (sets, tag) => [...sets, [tag], ...sets.map((set) => [...set, tag])],
    [],
  );

/**
 * A number for each combination of a group's tags. The few groups that have three popular tags
 * are then one index entry, not the intersection of three long ones.
 */
export const tagSetsOf = (tags: InterestTag[]) => combinationsOf(tags).map(numberOf);

const hasOneOf = (sets: InterestTag[][]) =>
  arrayOverlaps(conversations.tagSets, sets.map(numberOf));

export const hasEveryTag = (tags: InterestTag[]) => (tags.length ? hasOneOf([tags]) : undefined);

/** One tier of the groups with any of these tags, or no tier if there are no tags. */
export const tagTier = (tags: InterestTag[]): SQL[] =>
  tags.length ? [hasOneOf(tags.map((tag) => [tag]))] : [];

/** Groups that share all of these interests, then all but one, and so on down to one. */
export function interestTiers(interests: InterestTag[]): SQL[] {
  const sets = combinationsOf(interests);
  return interests.map((_, missing) =>
    hasOneOf(sets.filter(({ length }) => length === interests.length - missing)),
  );
}
