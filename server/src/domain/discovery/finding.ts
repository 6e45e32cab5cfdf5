import { PAGE_SIZE, type GroupPage, type GroupQuery } from '@farhail/protocol';
import type { Database } from '../../db/database';
import { cursorAfter, followCursor, readCursor } from './cursor';
import { isOpenTo, listingsOf, type Seeker } from './listings';
import { bestGroups, type Tier } from './ranking';
import { hasEveryTag, interestTiers } from './tagSets';
import { textTiers } from './textTiers';

type Basis = GroupPage['basis'];

const ALL_ALIKE: Tier[] = [undefined];

function criteriaFor(basis: Basis, seeker: Seeker, { q, tags }: GroupQuery) {
  if (basis === 'search') return { tiers: q ? textTiers(q) : ALL_ALIKE, filter: hasEveryTag(tags) };
  const tiers = basis === 'interests' ? interestTiers(seeker.interestTags) : ALL_ALIKE;
  return { tiers, filter: isOpenTo(seeker) };
}

export async function pageOfGroups(
  db: Database,
  seeker: Seeker,
  query: GroupQuery,
): Promise<GroupPage> {
  const cursor = query.cursor ? readCursor(query.cursor) : undefined;
  const shownIds = cursor ? await followCursor(db, cursor) : [];

  async function pageBy(basis: Basis): Promise<GroupPage> {
    const criteria = criteriaFor(basis, seeker, query);
    const best = await bestGroups(db, { ...criteria, shownIds, wanted: PAGE_SIZE.groups + 1 });
    const ids = best.slice(0, PAGE_SIZE.groups);
    const next = best.length > ids.length ? cursorAfter(basis, ids, cursor) : null;
    return { basis, items: await listingsOf(db, seeker, ids), next };
  }

  if (query.q || query.tags.length) return pageBy('search');
  if (cursor) return pageBy(cursor.basis);
  const suggested = await pageBy('interests');
  return suggested.items.length ? suggested : pageBy('lively');
}
