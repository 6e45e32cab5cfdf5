import { z } from 'zod';
import { Id } from './basics';
import { MAX_GROUP_MEMBERS } from './limits';
import type { PublicProfile } from './people';

export const Role = z.enum(['owner', 'admin', 'member']);
export type Role = z.infer<typeof Role>;

export interface Member extends Omit<PublicProfile, 'id'> {
  userId: string;
  role: Role;
  joinedAt: string;
}

export interface MemberListPatch {
  /** Members who joined, or whose role changed. */
  members: Member[];
  removedIds: string[];
}

export interface MemberListChange {
  conversationId: string;
  /** Null if too many members changed for one event: fetch the list again. */
  patch: MemberListPatch | null;
}

export const Invitation = z.object({ userIds: z.array(Id).min(1).max(MAX_GROUP_MEMBERS) });

/** `role` is set on someone else, and `owner` transfers ownership. The rest is set on yourself. */
export const MemberPatch = z.object({ role: Role, muted: z.boolean(), notice: z.null() }).partial();
export type MemberPatch = z.infer<typeof MemberPatch>;

/** With `deleteMessages`, all of the member's messages in the group are deleted too. */
export const MemberRemovalQuery = z.object({ deleteMessages: z.stringbool().default(false) });
export type MemberRemovalQuery = z.infer<typeof MemberRemovalQuery>;

// Permission rules. The server enforces these, and the app offers only what they allow.

export const canEditGroup = (actor: Role): boolean => actor === 'owner';

export const canInviteMember = (actor: Role): boolean => actor !== 'member';

/** Also decides whose messages `actor` may delete. A former member has no `target` role. */
export function canRemoveGroupMember(actor: Role, target: Role = 'member'): boolean {
  return target === 'member' ? actor !== 'member' : target === 'admin' && actor === 'owner';
}

export function canChangeRole(actor: Role, from: Role, to: Role): boolean {
  if (from === 'owner' || from === to) return false;
  return actor === 'owner' || (actor === 'admin' && to === 'admin');
}
