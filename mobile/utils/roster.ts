import {
  intersectTags,
  type InterestTag,
  type Member,
  type PublicProfile,
  type Role,
} from '@farhail/protocol';

/** A member as the user sees them. */
export interface RosterEntry extends PublicProfile {
  role: Role;
  isMe: boolean;
  isBlocked: boolean;
  /** Empty for the user and for those they blocked, who are nobody to meet. */
  sharedTags: InterestTag[];
}

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  admin: 'Admin',
  member: 'Member',
};
const RANK: Record<Role, number> = { owner: 0, admin: 1, member: 2 };

const moreInCommon = (a: RosterEntry, b: RosterEntry) => b.sharedTags.length - a.sharedTags.length;

/** The owner and admins, then those with most in common with `me`. */
export function rosterOf(
  members: Member[],
  me: PublicProfile,
  blockedIds: string[],
): RosterEntry[] {
  return members
    .map(({ userId: id, ...member }) => {
      const isMe = id === me.id;
      const isBlocked = blockedIds.includes(id);
      const sharedTags =
        isMe || isBlocked ? [] : intersectTags(member.interestTags, me.interestTags);
      // The user's own profile may be newer than the list.
      const { displayName, avatarUrl, interestTags } = isMe ? me : member;
      return {
        id,
        displayName,
        avatarUrl,
        interestTags,
        role: member.role,
        isMe,
        isBlocked,
        sharedTags,
      };
    })
    .sort((a, b) => RANK[a.role] - RANK[b.role] || moreInCommon(a, b));
}

export const likeMindedIn = (roster: RosterEntry[]): RosterEntry[] =>
  roster.filter(({ sharedTags }) => sharedTags.length).sort(moreInCommon);
