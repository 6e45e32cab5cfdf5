import type { PublicProfile } from '@farhail/protocol';
import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { memberships } from '../db/schema';
import type { Services } from '../services';

const ownMemberships = alias(memberships, 'own_memberships');

/** Emits `user.changed` once to each user who shares a conversation with the profile's owner. */
export async function emitProfileChange(
  { db, notify }: Services,
  { id, displayName, avatarUrl, interestTags }: PublicProfile,
) {
  const recipients = await db
    .selectDistinct({ userId: memberships.userId })
    .from(ownMemberships)
    .innerJoin(memberships, eq(memberships.conversationId, ownMemberships.conversationId))
    .where(eq(ownMemberships.userId, id));
  const recipientIds = recipients.map(({ userId }) => userId);
  notify(recipientIds, 'user.changed', { id, displayName, avatarUrl, interestTags });
}
