import type { InterestTag } from '@farhail/protocol';
import { arrayContains, arrayOverlaps, or, sql } from 'drizzle-orm';
import { conversations } from '../../db/schema';

export const matchEveryTag = (tags: InterestTag[]) =>
  tags.length ? arrayContains(conversations.tags, tags) : undefined;

/** Returns undefined for no tags, which `or` skips. */
export const matchAnyTag = (tags: InterestTag[]) =>
  tags.length ? arrayOverlaps(conversations.tags, tags) : undefined;

function listCombinations(tags: InterestTag[], size: number): InterestTag[][] {
  if (size === 0) return [[]];
  return tags.flatMap((tag, index) =>
    listCombinations(tags.slice(index + 1), size - 1).map((others) => [tag, ...others]),
  );
}

/** Matches groups with at least `count` of `tags`. Unlike `countSharedTags`, it can use the index. */
export const matchSharedTags = (tags: InterestTag[], count: number) =>
  or(...listCombinations(tags, count).map(matchEveryTag));

export const countSharedTags = (tags: InterestTag[]) =>
  sql.join(
    tags.map((tag) => sql`(${tag} = any(${conversations.tags}))::int`),
    sql` + `,
  );
