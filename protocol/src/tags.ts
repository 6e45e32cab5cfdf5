import { z } from 'zod';
import { MAX_TAGS } from './limits';

/** The fixed list of interests. Ids are stored, so never rename one. */
export const INTEREST_TAGS = [
  'hiking',
  'driving',
  'travel',
  'taxi',
  'logistics',
  'property',
  'catering',
  'family',
  'camping',
  'cycling',
  'running',
  'climbing',
  'fishing',
  'boating',
  'skiing',
  'motorcycles',
  'offroad',
  'trucking',
  'delivery',
  'construction',
  'security',
  'farming',
  'events',
  'business',
  'government',
  'volunteering',
  'sports',
  'music',
  'gaming',
  'languages',
  'walking',
  'photography',
  'books',
  'pets',
  'cooking',
  'gardening',
  'swimming',
  'wildlife',
  'films',
  'crafts',
  'fitness',
  'technology',
  'art',
  'dancing',
  'radio',
] as const;

const KnownTag = z.enum(INTEREST_TAGS, 'Pick interests from the list.');
export const InterestTag = z.string().trim().toLowerCase().pipe(KnownTag);
export type InterestTag = z.infer<typeof KnownTag>;

export const InterestTags = z
  .array(InterestTag)
  .max(INTEREST_TAGS.length, `Pick up to ${MAX_TAGS} interests.`)
  .transform((tags) => [...new Set(tags)])
  .refine((tags) => tags.length <= MAX_TAGS, `Pick up to ${MAX_TAGS} interests.`);

export const filterKnownTags = (tags: readonly string[]): InterestTag[] =>
  tags.flatMap((tag) => KnownTag.safeParse(tag).data ?? []);

/** Tags in a stored record. One that only a newer server knows is dropped, and the record is kept. */
export const StoredInterestTags = z.array(z.string()).transform(filterKnownTags);

export function intersectTags(
  tags: readonly InterestTag[],
  otherTags: readonly InterestTag[],
): InterestTag[] {
  return tags.filter((tag) => otherTags.includes(tag));
}
