import { pino } from 'pino';
import { openDatabase } from '../../../server/src/db/database';
import { backfillSearchColumns } from '../../../server/src/domain/discovery/searchColumns';
import type { TestDatabase } from '../database';

/** Inserts public groups without memberships. Each last talked at its `talkedAt`, or just now. */
export const insertGroups = ({ query }: TestDatabase, groups: object[]) =>
  query(
    `insert into conversations (type, is_public, last_seq, name, description, language, area, tags, member_count, last_message_at)
     select 'group', true, 1, name, description, language, area, coalesce(tags, '{}'), coalesce("memberCount", 1), coalesce("talkedAt", now())
     from json_to_recordset($1)
       as source (name text, description text, language text, area text, tags text[], "memberCount" int, "talkedAt" timestamptz)`,
    [JSON.stringify(groups)],
  );

/** Makes groups that were inserted with SQL searchable. */
export async function indexGroups({ url }: TestDatabase) {
  const { db, close } = openDatabase(url, pino({ enabled: false }));
  await backfillSearchColumns(db).finally(close);
}

export async function seedGroups(database: TestDatabase, groups: object[]) {
  await insertGroups(database, groups);
  await indexGroups(database);
}
