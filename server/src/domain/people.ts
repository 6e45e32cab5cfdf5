import type { Account, PublicProfile } from '@farhail/protocol';
import { users } from '../db/schema';
import type { Links } from './links';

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
  links: Links,
): PublicProfile {
  return { id, displayName, avatarUrl: links.download(avatarFile), interestTags };
}

export function toAccount(user: UserRow, links: Links): Account {
  return {
    ...toPerson(user, links),
    email: user.email,
    userCode: user.userCode,
    profileComplete: user.displayName !== '',
    hasAcceptedRules: user.hasAcceptedRules,
    createdAt: user.createdAt.toISOString(),
  };
}
