import type { Page, SessionSummary } from '@farhail/protocol';
import { desc, eq } from 'drizzle-orm';
import { sessions } from '../../db/schema';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const listSessions = createAuthenticatedHandler(
  {},
  async ({ principal }, { db }): Promise<Page<SessionSummary>> => {
    const rows = await db
      .select()
      .from(sessions)
      .where(eq(sessions.userId, principal.userId))
      .orderBy(desc(eq(sessions.id, principal.sessionId)), desc(sessions.lastUsedAt));
    const items = rows.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
      id,
      deviceName,
      isCurrent: id === principal.sessionId,
      createdAt: createdAt.toISOString(),
      lastUsedAt: lastUsedAt.toISOString(),
    }));
    return { items, next: null };
  },
);
