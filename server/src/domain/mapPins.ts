import { SECOND } from '@farhail/protocol';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { blocks, memberships, shares, users } from '../db/schema';
import { isAnyOf } from '../db/sql';
import type { QueryContext } from '../services';
import { isShareLive } from './shares';

/** A share that has a position, at the precision that a map needs. */
export interface MapPin {
  userId: string;
  displayName: string;
  avatarUrl: string | null;
  lat: number;
  lng: number;
  accuracyM: number;
  updatedAtUnixSeconds: number;
  expiresAtUnixSeconds: number;
}

interface MapViewer {
  conversationId: string;
  userId: string;
}

// Five decimals are about one metre.
const roundDegrees = (degrees: number) => Math.round(degrees * 1e5) / 1e5;
const toUnixSeconds = (date: Date) => Math.floor(date.getTime() / SECOND);
const getViewerKey = ({ conversationId, userId }: MapViewer) => `${conversationId} ${userId}`;

async function selectPinsByConversation(
  { db, urlSigner }: QueryContext,
  conversationIds: string[],
) {
  const rows = await db
    .select({ share: shares, displayName: users.displayName, avatarFile: users.avatarFile })
    .from(shares)
    .innerJoin(users, eq(users.id, shares.userId))
    .where(and(isAnyOf(shares.conversationId, conversationIds), isShareLive()));

  const pinsByConversation = new Map<string, MapPin[]>(conversationIds.map((id) => [id, []]));
  for (const { share, displayName, avatarFile } of rows) {
    const { lat, lng, accuracyM, updatedAt } = share;
    if (lat === null || lng === null || accuracyM === null || updatedAt === null) continue;
    pinsByConversation.get(share.conversationId)?.push({
      userId: share.userId,
      displayName,
      avatarUrl: urlSigner.download(avatarFile),
      lat: roundDegrees(lat),
      lng: roundDegrees(lng),
      accuracyM: Math.ceil(accuracyM),
      updatedAtUnixSeconds: toUnixSeconds(updatedAt),
      expiresAtUnixSeconds: toUnixSeconds(share.expiresAt),
    });
  }
  return pinsByConversation;
}

/** Returns, by viewer key, the users hidden by a block in either direction. Omits non-members. */
async function selectHiddenUserIds(db: Database, viewers: MapViewer[]) {
  const conversationIds = sql.param(viewers.map(({ conversationId }) => conversationId));
  const userIds = sql.param(viewers.map(({ userId }) => userId));
  const hiddenUserIds = sql`array(
    select ${blocks.blockedId} from ${blocks} where ${eq(blocks.blockerId, memberships.userId)}
    union all
    select ${blocks.blockerId} from ${blocks} where ${eq(blocks.blockedId, memberships.userId)}
  )`;
  const rows = await db
    .select({
      conversationId: memberships.conversationId,
      userId: memberships.userId,
      hiddenUserIds: sql<string[]>`${hiddenUserIds}`,
    })
    .from(memberships)
    .where(
      sql`(${memberships.conversationId}, ${memberships.userId})
        in (select * from unnest(${conversationIds}::uuid[], ${userIds}::uuid[]))`,
    );
  return new Map(rows.map((row) => [getViewerKey(row), new Set(row.hiddenUserIds)]));
}

/**
 * Returns the pins that each viewer may see, in the order of `viewers`, with null for a non-member.
 * Takes two queries for any number of viewers.
 */
export async function getVisiblePins(context: QueryContext, viewers: MapViewer[]) {
  const conversationIds = [...new Set(viewers.map(({ conversationId }) => conversationId))];
  const pinsByConversation = await selectPinsByConversation(context, conversationIds);
  // Access is read last, so no returned position is newer than a removal or a block.
  const hiddenUserIdsByViewer = await selectHiddenUserIds(context.db, viewers);

  return viewers.map((viewer) => {
    const hiddenUserIds = hiddenUserIdsByViewer.get(getViewerKey(viewer));
    if (!hiddenUserIds) return null;
    const pins = pinsByConversation.get(viewer.conversationId) ?? [];
    return pins.filter(({ userId }) => !hiddenUserIds.has(userId));
  });
}
