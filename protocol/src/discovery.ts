import { z } from 'zod';
import type { Page } from './basics';
import { LanguageCode } from './languages';
import { TEXT_LIMITS } from './limits';
import { InterestTags, type InterestTag } from './tags';
import { createTextSchema } from './text';

/** The number of groups after which a search has no next page. */
export const MAX_GROUP_RESULTS = 1000;
const MAX_CURSOR_LENGTH = 6000;

export const Area = createTextSchema('The area', TEXT_LIMITS.area);

/**
 * A group must match `q` and have every one of `tags`. With neither, the reply is suggestions.
 * `language` and `area` rank groups and never exclude one.
 */
export const GroupQuery = z.object({
  q: createTextSchema('A search', TEXT_LIMITS.search).default(''),
  tags: z
    .string()
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(InterestTags)
    .default([]),
  language: LanguageCode.optional(),
  area: Area.default(''),
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
});
export type GroupQuery = z.infer<typeof GroupQuery>;

/** The fields of a public group that a non-member can read. */
export interface GroupListing {
  id: string;
  name: string;
  description: string | null;
  language: string | null;
  area: string | null;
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

/**
 * Why a group is listed. `words`: each word is in its name or is one of its interests. `details`:
 * a word is in its description or area. `someWords`: only some of the words match.
 */
export type GroupMatch =
  'name' | 'interest' | 'words' | 'details' | 'typo' | 'someWords' | 'lively';

export interface GroupResult extends GroupListing {
  match: GroupMatch;
  /** Whether the group's area matches the request's. */
  isInArea: boolean;
}

export interface GroupPage extends Page<GroupResult> {
  /** The source of the results. `lively` is the fallback if no group matches the caller's interests. */
  basis: 'search' | 'interests' | 'lively';
}
