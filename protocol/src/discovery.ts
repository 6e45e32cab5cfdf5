import { z } from 'zod';
import type { Page } from './basics';
import { TEXT_LIMITS } from './limits';
import { InterestTags, type InterestTag } from './tags';
import { createTextSchema } from './text';

/** A group must match `q` and carry every one of `tags`. With neither, the reply is suggestions. */
export const GroupQuery = z.object({
  q: createTextSchema('A search', TEXT_LIMITS.search).default(''),
  tags: z
    .string()
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(InterestTags)
    .default([]),
  cursor: z.string().max(600).optional(),
});
export type GroupQuery = z.infer<typeof GroupQuery>;

/** All that a stranger sees of a public group. */
export interface GroupListing {
  id: string;
  name: string;
  description: string | null;
  tags: InterestTag[];
  /** Those of its tags that are among the caller's interests. */
  sharedTags: InterestTag[];
  memberCount: number;
  /** Null if nobody has talked yet. */
  lastMessageAt: string | null;
  standing: 'open' | 'member' | 'full' | 'removed';
}

export interface GroupPreview extends GroupListing {
  /** Members, other than the caller, who share an interest with the caller. */
  likeMindedCount: number;
}

export interface GroupPage extends Page<GroupListing> {
  /** Why these groups: `lively` stands in when no group matches the caller's interests. */
  basis: 'search' | 'interests' | 'lively';
}
