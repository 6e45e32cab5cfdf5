import { canRemoveGroupMember, type Conversation } from '@farhail/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useClientSession } from '../context/clientSession';
import { QUERY_KEYS, refreshQueries } from '../utils/queries';
import { isolateBidiText } from '../utils/textFormat';
import { useBlockAction, type ActionTarget, type SheetAction } from './useBlockAction';
import { useMemberRoles } from './useMemberRoles';
import { useReportAction } from './useReportAction';

/** Returns the one list of actions against a current or former member, for their card and messages. */
export function useModerationActions(conversation: Conversation) {
  const { api, userId } = useClientSession();
  const queryClient = useQueryClient();
  const getRole = useMemberRoles(conversation);
  const createBlockAction = useBlockAction();
  const createReportAction = useReportAction();

  function createRemoveAction({ id, displayName }: ActionTarget): SheetAction {
    const name = isolateBidiText(displayName);
    const effect = getRole(id)
      ? 'They stop hearing the group at once, and can’t come back unless invited.'
      : 'They have left. Once removed, they can’t come back unless invited.';
    return {
      icon: 'person-remove',
      label: 'Remove from group',
      danger: true,
      confirmation: {
        title: `Remove ${name}?`,
        message: `${effect} If the group has a join code, it ends.`,
        optionLabel: 'Delete all their messages here',
        confirmLabel: 'Remove',
        successMessage: `${name} was removed.`,
      },
      async run(deleteMessages = false) {
        await api.deleteMembership(conversation.id, id, { deleteMessages });
        await refreshQueries(queryClient, QUERY_KEYS.members(conversation.id));
      },
    };
  }

  /** With `messageId`, Report names that message instead of `person`. */
  return function listModerationActions(person: ActionTarget, messageId?: string): SheetAction[] {
    if (person.id === userId) return [];
    const actions = [
      canRemoveGroupMember(conversation.role, getRole(person.id)) && createRemoveAction(person),
      createBlockAction(person),
      createReportAction({
        name: person.displayName,
        target: { messageId, userId: person.id, conversationId: conversation.id },
      }),
    ];
    return actions.filter((action) => action !== false);
  };
}
