import type { Account, PublicProfile } from '@farhail/protocol';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { memberships, users } from '../db/schema';
import type { UrlSigner } from './urlSigner';

type UserRow = typeof users.$inferSelect;
export type ProfileRow = Pick<UserRow, keyof typeof profileColumns>;

/** The only `users` columns that other users may read. */
export const profileColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarFile: users.avatarFile,
  interestTags: users.interestTags,
};

/**
 * A lateral subquery for the profile of each `memberships` row. Its limit forces one index lookup per
 * member; with a plain join, PostgreSQL can scan all of `users` for a large group.
 */
export const selectMemberProfile = (db: Database) =>
  db
    .select(profileColumns)
    .from(users)
    .where(eq(users.id, memberships.userId))
    .limit(1)
    .as('profile');

export function toPublicProfile(
  { id, displayName, avatarFile, interestTags }: ProfileRow,
  urlSigner: UrlSigner,
): PublicProfile {
  return { id, displayName, avatarUrl: urlSigner.download(avatarFile), interestTags };
}

export function toAccount(user: UserRow, urlSigner: UrlSigner): Account {
  return {
    ...toPublicProfile(user, urlSigner),
    email: user.email,
    userCode: user.userCode,
    profileComplete: user.displayName !== '',
    hasAcceptedRules: user.hasAcceptedRules,
    createdAt: user.createdAt.toISOString(),
  };
}
