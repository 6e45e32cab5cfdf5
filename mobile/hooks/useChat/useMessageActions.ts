import type { LocalMessage } from '@farhail/core';
import { canRemoveGroupMember, type Conversation } from '@farhail/protocol';
import { useClientSession } from '../../context/clientSession';
import { useServices } from '../../context/services';
import { showToast } from '../../utils/toasts';
import type { SheetAction } from '../useBlockAction';
import { useMemberRoles } from '../useMemberRoles';
import { useModerationActions } from '../useModerationActions';
import { useReportAction } from '../useReportAction';

/** Returns what the user may do to `message`, and to its sender. */
export function useMessageActions(conversation: Conversation, message: LocalMessage) {
  const { userId, playback, messageDeletions } = useClientSession();
  const { system } = useServices();
  const getRole = useMemberRoles(conversation);
  const listModerationActions = useModerationActions(conversation);
  const createReportAction = useReportAction();
  const { id: messageId, kind, body, status, senderId, senderName } = message;
  const canDelete =
    status === 'sent' &&
    (senderId === userId || canRemoveGroupMember(conversation.role, getRole(senderId)));

  const messageActions: (SheetAction | false)[] = [
    kind === 'voice' && { icon: 'replay', label: 'Replay', run: () => playback.replay(message) },
    body !== null && {
      icon: 'content-copy',
      label: 'Copy',
      run: () => system.copyText(body).then(() => showToast('Copied')),
    },
    canDelete && {
      icon: 'delete-outline',
      label: 'Delete for everyone',
      danger: true,
      confirmation: {
        title: 'Delete for everyone?',
        message:
          kind === 'voice'
            ? 'The clip stops playing and leaves the chat on every phone. Anyone who saved it keeps their copy.'
            : 'It leaves the chat on every phone. This can’t be undone.',
        confirmLabel: 'Delete',
        successMessage: 'Deleted for everyone.',
      },
      run: () => messageDeletions.deleteMessage(message),
    },
  ];
  return {
    messageActions: messageActions.filter((action) => action !== false),
    senderActions: senderId
      ? listModerationActions({ id: senderId, displayName: senderName }, messageId)
      : [createReportAction({ name: senderName, target: { messageId } })],
  };
}
