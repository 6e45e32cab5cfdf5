import { Role, type Member, type MemberListPatch, type PublicProfile } from '@farhail/protocol';

/** Idempotent, so it may be applied to a list that already has the change. */
export type MemberListUpdate = (members: Member[]) => Member[];

/** The server's order: the owner, then admins, then by time of joining. */
const compareSeniority = (first: Member, second: Member) =>
  Role.options.indexOf(first.role) - Role.options.indexOf(second.role) ||
  Date.parse(first.joinedAt) - Date.parse(second.joinedAt);

export function applyMemberListPatch(members: Member[], patch: MemberListPatch): Member[] {
  const changedIds = new Set([...patch.removedIds, ...patch.members.map(({ userId }) => userId)]);
  const unchangedMembers = members.filter(({ userId }) => !changedIds.has(userId));
  return [...unchangedMembers, ...patch.members].sort(compareSeniority);
}

export function applyProfileChange(members: Member[], { id, ...fields }: PublicProfile): Member[] {
  return members.map((member) => (member.userId === id ? { ...member, ...fields } : member));
}
