import {
  canChangeRole,
  canRemoveGroupMember,
  type Conversation,
  type Role,
} from '@farhail/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useClientSession } from '../context/clientSession';
import { QUERY_KEYS, refreshQueries } from '../utils/queries';
import type { PersonView } from '../utils/roster';
import { isolated } from '../utils/words';
import { useBlockAction, type PersonAction } from './useBlockAction';

/** Returns what the user may do to `member`. `memberRole` is undefined unless they are in `group`. */
export function useMemberActions(
  group: Conversation,
  member: PersonView,
  memberRole: Role | undefined,
): PersonAction[] {
  const { api } = useClientSession();
  const queries = useQueryClient();
  const blockAction = useBlockAction();
  if (member.isMe) return [];
  if (!memberRole) return [blockAction(member)];

  const name = isolated(member.displayName);
  const refreshMembers = () => refreshQueries(queries, QUERY_KEYS.members(group.id));
  const createRoleAction = (role: Role, action: Omit<PersonAction, 'run'>) =>
    canChangeRole(group.role, memberRole, role) && {
      ...action,
      run: () => api.patchMember(group.id, member.id, { role }).then(refreshMembers),
    };

  const actions: (PersonAction | false)[] = [
    createRoleAction('admin', {
      icon: 'add-moderator',
      label: 'Make admin',
      question: {
        title: `Make ${name} an admin?`,
        message:
          'They’ll be able to invite, remove and promote members. Only the owner can dismiss an admin.',
        confirmLabel: 'Make admin',
        done: `${name} is now an admin.`,
      },
    }),
    createRoleAction('member', {
      icon: 'remove-moderator',
      label: 'Dismiss as admin',
      question: {
        title: `Dismiss ${name} as admin?`,
        message: 'They stay in the group, but can no longer invite, remove or promote members.',
        confirmLabel: 'Dismiss',
        done: `${name} is no longer an admin.`,
      },
    }),
    createRoleAction('owner', {
      icon: 'vpn-key',
      label: 'Transfer ownership',
      question: {
        title: `Make ${name} the owner?`,
        message: 'You stay in the group, but only they can edit it, delete it or hand it back.',
        confirmLabel: 'Transfer',
        done: `${name} now owns the group.`,
      },
    }),
    canRemoveGroupMember(group.role, memberRole) && {
      icon: 'person-remove',
      label: 'Remove from group',
      danger: true,
      question: {
        title: `Remove ${name}?`,
        message:
          'They stop hearing the group at once, and can’t come back unless invited. If the group has a join code, it ends.',
        confirmLabel: 'Remove',
        done: `${name} was removed.`,
      },
      run: () => api.deleteMembership(group.id, member.id).then(refreshMembers),
    },
    blockAction(member),
  ];
  return actions.filter((action) => action !== false);
}
