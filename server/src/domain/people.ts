import type { Account, PublicProfile } from '@farhail/protocol';
import { users } from '../db/schema';
import type { UrlSigner } from './urlSigner';

type UserRow = typeof users.$inferSelect;
export type PersonRow = Pick<UserRow, keyof typeof personColumns>;

/** The only `users` columns that other users may read. */
export const personColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarFile: users.avatarFile,
  interestTags: users.interestTags,
};

export function toPerson(
  { id, displayName, avatarFile, interestTags }: PersonRow,
  urlSigner: UrlSigner,
): PublicProfile {
  return { id, displayName, avatarUrl: urlSigner.download(avatarFile), interestTags };
}

export function toAccount(user: UserRow, urlSigner: UrlSigner): Account {
  return {
    ...toPerson(user, urlSigner),
    email: user.email,
    userCode: user.userCode,
    profileComplete: user.displayName !== '',
    hasAcceptedRules: user.hasAcceptedRules,
    createdAt: user.createdAt.toISOString(),
  };
}
