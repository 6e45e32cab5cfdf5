import { foldForSearch, listSearchSpellings } from '@farhail/protocol';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { conversations, type ConversationRow } from '../../db/schema';
import { listBigrams, splitArea, splitIntoTokens, tokenizePlaceName } from './tokens';

type GroupText = Pick<ConversationRow, 'id' | 'name' | 'description' | 'area'>;

const BACKFILL_BATCH_SIZE = 5000;

const listTokens = (text: string | null) =>
  listSearchSpellings(text ?? '').flatMap(splitIntoTokens);

function computeSearchValues(group: GroupText) {
  const name = group.name ?? '';
  const spellings = listSearchSpellings(name).flatMap((text) => [text, text.replaceAll(' ', '')]);
  const searchText = ` ${[...new Set(spellings)].join(' ')} `;
  const areaTokens = listTokens(group.area);
  return {
    id: group.id,
    searchName: foldForSearch(name),
    searchText,
    searchBigrams: [...new Set([...name, ...searchText, ...listBigrams(searchText)])],
    nameTokens: listTokens(name).join(' '),
    detailsTokens: [...areaTokens, ...listTokens(group.description)].join(' '),
    areaTokens,
    placeNames: splitArea(group.area ?? '')
      .flatMap(tokenizePlaceName)
      .map((tokens) => tokens.join(' ')),
  };
}

/** Derives the search columns of `groups`. Call it in the transaction that changes their text. */
export async function updateSearchColumns(db: Database, groups: GroupText[]) {
  await db.execute(sql`
    update ${conversations} set
      search_name = source."searchName",
      search_text = source."searchText",
      search_bigrams = source."searchBigrams",
      name_vector = to_tsvector('english', source."nameTokens"),
      details_vector = to_tsvector('english', source."detailsTokens"),
      area_tokens = source."areaTokens",
      place_names = source."placeNames"
    from json_to_recordset(${JSON.stringify(groups.map(computeSearchValues))}) as source (
      id uuid, "searchName" text, "searchText" text, "searchBigrams" text[],
      "nameTokens" text, "detailsTokens" text, "areaTokens" text[], "placeNames" text[]
    )
    where ${conversations.id} = source.id`);
}

/**
 * Derives the search columns of groups that have none. To rebuild them after a change to folding,
 * add a migration that sets `search_text` to null.
 */
export async function backfillSearchColumns(db: Database) {
  const { id, name, description, area, type, searchText } = conversations;
  let groups: GroupText[];
  do {
    groups = await db
      .select({ id, name, description, area })
      .from(conversations)
      .where(and(eq(type, 'group'), isNull(searchText)))
      .limit(BACKFILL_BATCH_SIZE);
    await updateSearchColumns(db, groups);
  } while (groups.length === BACKFILL_BATCH_SIZE);
}
