import { canChangeRole, type Conversation, type Role } from '@farhail/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useClientSession } from '../context/clientSession';
import { QUERY_KEYS, refreshQueries } from '../utils/queries';
import type { PersonView } from '../utils/roster';
import { isolateBidiText } from '../utils/textFormat';
import type { SheetAction } from './useBlockAction';
import { useModerationActions } from './useModerationActions';

/** Returns what the user may do to `member`. `memberRole` is undefined unless they are in `group`. */
export function useMemberActions(
  group: Conversation,
  member: PersonView,
  memberRole: Role | undefined,
): SheetAction[] {
  const { api } = useClientSession();
  const queries = useQueryClient();
  const listModerationActions = useModerationActions(group);
  const moderationActions = listModerationActions(member);
  if (member.isMe || !memberRole) return moderationActions;

  const name = isolateBidiText(member.displayName);
  const refreshMembers = () => refreshQueries(queries, QUERY_KEYS.members(group.id));
  const createRoleAction = (role: Role, action: Omit<SheetAction, 'run'>) =>
    canChangeRole(group.role, memberRole, role) && {
      ...action,
      run: () => api.patchMember(group.id, member.id, { role }).then(refreshMembers),
    };

  const actions: (SheetAction | false)[] = [
    createRoleAction('admin', {
      icon: 'add-moderator',
      label: 'Make admin',
      confirmation: {
        title: `Make ${name} an admin?`,
        message:
          'They’ll be able to invite, remove and promote members. Only the owner can dismiss an admin.',
        confirmLabel: 'Make admin',
        successMessage: `${name} is now an admin.`,
      },
    }),
    createRoleAction('member', {
      icon: 'remove-moderator',
      label: 'Dismiss as admin',
      confirmation: {
        title: `Dismiss ${name} as admin?`,
        message: 'They stay in the group, but can no longer invite, remove or promote members.',
        confirmLabel: 'Dismiss',
        successMessage: `${name} is no longer an admin.`,
      },
    }),
    createRoleAction('owner', {
      icon: 'vpn-key',
      label: 'Transfer ownership',
      confirmation: {
        title: `Make ${name} the owner?`,
        message: 'You stay in the group, but only they can edit it, delete it or hand it back.',
        confirmLabel: 'Transfer',
        successMessage: `${name} now owns the group.`,
      },
    }),
    ...moderationActions,
  ];
  return actions.filter((action) => action !== false);
}
