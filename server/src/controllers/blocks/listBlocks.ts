import type { Page, PublicProfile } from '@farhail/protocol';
import { desc, eq } from 'drizzle-orm';
import { blocks, users } from '../../db/schema';
import { profileColumns, toPublicProfile } from '../../domain/profiles';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const listBlocks = createAuthenticatedHandler(
  {},
  async ({ principal }, { db, urlSigner }): Promise<Page<PublicProfile>> => {
    const rows = await db
      .select(profileColumns)
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(eq(blocks.blockerId, principal.userId))
      .orderBy(desc(blocks.createdAt));
    return { items: rows.map((row) => toPublicProfile(row, urlSigner)), next: null };
  },
);
