import { z } from 'zod';
import { MAX_TAGS } from './limits';

/** The fixed list of interests. Ids are stored, so add to the end and never rename one. */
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
] as const;

const KnownTag = z.enum(INTEREST_TAGS, 'Pick interests from the list.');
export const InterestTag = z.string().trim().toLowerCase().pipe(KnownTag);
export type InterestTag = z.infer<typeof KnownTag>;

export const InterestTags = z
  .array(InterestTag)
  .max(INTEREST_TAGS.length, `Pick up to ${MAX_TAGS} interests.`)
  .transform((tags) => [...new Set(tags)])
  .refine((tags) => tags.length <= MAX_TAGS, `Pick up to ${MAX_TAGS} interests.`);

export function intersectTags(
  theirs: readonly InterestTag[],
  mine: readonly InterestTag[],
): InterestTag[] {
  return theirs.filter((tag) => mine.includes(tag));
}
