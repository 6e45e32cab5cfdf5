import type { InterestTag } from '@farhail/protocol';
import { and, type SQL } from 'drizzle-orm';
import type { Locality } from './locality';
import { toBoolean, type Tier } from './ranking';
import { countSharedTags, matchAnyTag, matchSharedTags } from './tagMatching';

const ACTIVE_GROUPS_TIER: Tier = { match: 'lively', condition: undefined, isFallback: true };

/**
 * Ranks the groups that share an interest: those in the user's area, those in their language, then
 * the rest, each by the number of shared tags. If there are none, every group is suggested.
 */
export function buildSuggestionTiers(
  interests: InterestTag[],
  { inArea, inLanguage }: Locality,
): Tier[] {
  if (!interests.length) return [ACTIVE_GROUPS_TIER];
  const areaTier: Tier = {
    match: 'interest',
    condition: and(inArea, matchAnyTag(interests)),
    sortKeys: [toBoolean(inLanguage), countSharedTags(interests)],
  };
  const splitBySharedCount = (condition?: SQL) =>
    interests.map((_tag, index): Tier => ({
      match: 'interest',
      condition: and(condition, matchSharedTags(interests, interests.length - index)),
    }));
  return [
    ...(inArea ? [areaTier] : []),
    ...(inLanguage ? splitBySharedCount(inLanguage) : []),
    ...splitBySharedCount(),
    ACTIVE_GROUPS_TIER,
  ];
}
