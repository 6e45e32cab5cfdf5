import { PAGE_SIZE, type GroupPage, type GroupQuery } from '@farhail/protocol';
import type { Database } from '../../db/database';
import { decodeCursor, encodeCursor, getIdPrefix } from './cursor';
import { getListings, matchJoinableGroups, type RequestingUser } from './listings';
import { createLocality, type Locality } from './locality';
import { rankGroups, type Tier } from './ranking';
import { buildSuggestionTiers } from './suggestionTiers';
import { matchEveryTag } from './tagMatching';
import { generateTextTiers } from './textTiers';

const TAG_FILTER_TIERS: Tier[] = [{ match: 'interest', condition: undefined }];

const isSearch = ({ q, tags }: GroupQuery) => q !== '' || tags.length > 0;

function buildCriteria(user: RequestingUser, query: GroupQuery, locality: Locality) {
  if (isSearch(query)) {
    const tiers = query.q ? generateTextTiers(query.q, locality) : TAG_FILTER_TIERS;
    return { tiers, filter: matchEveryTag(query.tags) };
  }
  return {
    tiers: buildSuggestionTiers(user.interestTags, locality),
    filter: matchJoinableGroups(user),
  };
}

export async function findGroupPage(
  db: Database,
  user: RequestingUser,
  query: GroupQuery,
): Promise<GroupPage> {
  const cursor = query.cursor ? decodeCursor(query.cursor) : undefined;
  const locality = createLocality(query);
  const criteria = buildCriteria(user, query, locality);
  const ranked = await rankGroups(db, {
    ...criteria,
    locality,
    cursor,
    limit: PAGE_SIZE.groups + 1,
  });
  const page = ranked.slice(0, PAGE_SIZE.groups);
  const lastGroup = page.at(-1);
  const suggestionBasis = lastGroup?.match === 'interest' ? 'interests' : 'lively';
  const basis = isSearch(query) ? 'search' : suggestionBasis;
  if (!lastGroup) return { basis, items: [], next: null };

  const listings = await getListings(
    db,
    user,
    page.map(({ id }) => id),
  );
  const items = page.flatMap(({ id, match, isInArea }) => {
    const listing = listings.find((candidate) => candidate.id === id);
    return listing ? { ...listing, match, isInArea } : [];
  });
  const nextCursor = {
    startTierIndex: lastGroup.tierIndex,
    idPrefixes: [...(cursor?.idPrefixes ?? []), ...page.map(getIdPrefix)],
  };
  return { basis, items, next: ranked.length > page.length ? encodeCursor(nextCursor) : null };
}
