import type { LocalMessage, SavedVoice } from '@farhail/core';
import type { Conversation, MessageKind } from '@farhail/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import type { SheetAction } from '../../hooks/useBlockAction';
import { useMessageActions } from '../../hooks/useChat/useMessageActions';
import { isolateBidiText } from '../../utils/textFormat';
import { Sheet } from '../base';
import { ActionConfirmSheet, ActionRows } from '../contacts';
import { DeleteSavedVoiceSheet } from '../settings';
import { SaveClipRow } from './SaveClip';

const KIND_LABELS: Record<MessageKind, string> = {
  voice: 'Clip',
  text: 'Message',
  photo: 'Photo',
  video: 'Video',
  location: 'Location',
};

function formatTitle({ kind, senderId, senderName }: LocalMessage, userId: string) {
  const label = KIND_LABELS[kind];
  return senderId === userId
    ? `Your ${label.toLowerCase()}`
    : `${label} from ${isolateBidiText(senderName)}`;
}

interface Props {
  conversation: Conversation;
  /** The sheet is open while this is set. */
  message?: LocalMessage;
  onClose: () => void;
}

/** What a long press on any kind of message opens. */
export function MessageSheet({ conversation, message, onClose }: Props) {
  const { userId } = useClientSession();
  const [voiceToDelete, setVoiceToDelete] = useState<SavedVoice>();
  const [actionToConfirm, setActionToConfirm] = useState<SheetAction>();

  async function selectAction(action: SheetAction) {
    onClose();
    if (action.confirmation) setActionToConfirm(action);
    else await action.run();
  }

  return (
    <>
      <Sheet open={!!message} onClose={onClose} title={message ? formatTitle(message, userId) : ''}>
        {message?.kind === 'voice' && (
          <SaveClipRow clip={message} onDelete={setVoiceToDelete} onDone={onClose} />
        )}
        {message && (
          <MessageActions conversation={conversation} message={message} onSelect={selectAction} />
        )}
      </Sheet>
      <ActionConfirmSheet action={actionToConfirm} onClose={() => setActionToConfirm(undefined)} />
      <DeleteSavedVoiceSheet voice={voiceToDelete} onClose={() => setVoiceToDelete(undefined)} />
    </>
  );
}

interface ActionsProps {
  conversation: Conversation;
  message: LocalMessage;
  onSelect: (action: SheetAction) => unknown;
}

function MessageActions({ conversation, message, onSelect }: ActionsProps) {
  const { messageActions, senderActions } = useMessageActions(conversation, message);
  return (
    <>
      <ActionRows actions={messageActions} onSelect={onSelect} />
      {messageActions.length > 0 && senderActions.length > 0 && (
        <View className="my-1 h-px bg-divider" />
      )}
      <ActionRows actions={senderActions} onSelect={onSelect} />
    </>
  );
}
