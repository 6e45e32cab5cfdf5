import {
  intersectTags,
  type InterestTag,
  type Member,
  type PublicProfile,
  type Role,
} from '@farhail/protocol';

/** A person as the user sees them. */
export interface PersonView extends PublicProfile {
  isMe: boolean;
  isBlocked: boolean;
  /** Empty for the user and for blocked people. */
  sharedTags: InterestTag[];
}

export type RosterEntry = PersonView & Pick<Member, 'role' | 'joinedAt'>;

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  admin: 'Admin',
  member: 'Member',
};
const ROLE_ORDER: Record<Role, number> = { owner: 0, admin: 1, member: 2 };

const compareSharedTagCount = (a: RosterEntry, b: RosterEntry) =>
  b.sharedTags.length - a.sharedTags.length;

export function createPersonView(
  profile: PublicProfile,
  me: PublicProfile,
  blockedIds: string[],
): PersonView {
  const isMe = profile.id === me.id;
  const isBlocked = blockedIds.includes(profile.id);
  // The user's own profile may be newer than `profile`.
  const { id, displayName, avatarUrl, interestTags } = isMe ? me : profile;
  const sharedTags = isMe || isBlocked ? [] : intersectTags(interestTags, me.interestTags);
  return { id, displayName, avatarUrl, interestTags, isMe, isBlocked, sharedTags };
}

/** The owner and admins, then those with most in common with `me`. */
export function buildMemberList(
  members: Member[],
  me: PublicProfile,
  blockedIds: string[],
): RosterEntry[] {
  return members
    .map(({ userId: id, role, joinedAt, ...profile }) => ({
      ...createPersonView({ id, ...profile }, me, blockedIds),
      role,
      joinedAt,
    }))
    .sort((a, b) => ROLE_ORDER[a.role] - ROLE_ORDER[b.role] || compareSharedTagCount(a, b));
}

export const filterBySharedInterests = (roster: RosterEntry[]): RosterEntry[] =>
  roster.filter(({ sharedTags }) => sharedTags.length).sort(compareSharedTagCount);
