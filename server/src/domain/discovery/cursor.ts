import { randomUUID } from 'node:crypto';
import { DAY, ApiError, type GroupPage } from '@farhail/protocol';
import { and, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { shownPages } from '../../db/schema';

// Groups talk, grow and are renamed between two pages, so no place in the ranking stays put. A page
// is instead the best of what has not been shown. A cursor names the groups of its own page, and is
// stored only once it is followed, so searching as you type writes nothing.

const outOfDate = () => new ApiError('invalid', 'These results are out of date. Search again.');

const pack = (ids: string[]) =>
  Buffer.from(ids.join('').replaceAll('-', ''), 'hex').toString('base64url');
// PostgreSQL reads a uuid without its dashes too.
const unpack = (text: string): unknown =>
  Buffer.from(text, 'base64url').toString('hex').match(/.{32}/g);

const Cursor = z
  .tuple([
    z.enum(['search', 'interests', 'lively']),
    z.string().transform(Number).pipe(z.int32().positive()),
    z.preprocess((text: string) => unpack(text ?? ''), z.tuple([z.string()], z.string())),
  ])
  .transform(([basis, page, [searchId, ...groupIds]]) => ({ basis, page, searchId, groupIds }));
export type Cursor = z.infer<typeof Cursor>;

export function readCursor(text: string): Cursor {
  const { data } = Cursor.safeParse(text.split('.'));
  if (!data) throw outOfDate();
  return data;
}

export function cursorAfter(basis: GroupPage['basis'], groupIds: string[], previous?: Cursor) {
  const { page = 0, searchId = randomUUID() } = previous ?? {};
  return [basis, page + 1, pack([searchId, ...groupIds])].join('.');
}

/** Every group shown up to and including the cursor's page. */
export async function followCursor(db: Database, { searchId, page, groupIds }: Cursor) {
  const earlier = await db
    .select({ groupIds: shownPages.groupIds })
    .from(shownPages)
    .where(and(eq(shownPages.searchId, searchId), lt(shownPages.page, page)));
  if (earlier.length < page - 1) throw outOfDate();
  const shown = { groupIds, expiresAt: new Date(Date.now() + DAY) };
  await db
    .insert(shownPages)
    .values({ searchId, page, ...shown })
    .onConflictDoUpdate({ target: [shownPages.searchId, shownPages.page], set: shown });
  return [...earlier.flatMap((row) => row.groupIds), ...groupIds];
}
