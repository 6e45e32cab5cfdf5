import type { Conversation } from '@farhail/protocol';
import { useStore } from 'zustand';
import { useRadio } from '../../context/radio';
import type { ChatTimeline } from './useTimeline';

/** A group welcomes the user until they have sent something there or dismissed it. */
export function useWelcome(
  conversation: Conversation | undefined,
  { rows, newest, isWhole }: ChatTimeline,
) {
  const { settings, directory, userId } = useRadio();
  const dismissed = useStore(settings.state, (preferences) => preferences.dismissedWelcomes);
  if (conversation?.type !== 'group' || newest !== 'ready' || dismissed.includes(conversation.id))
    return null;

  const reachesJoining = isWhole || (rows[0]?.message.seq ?? 0) <= conversation.joinedSeq + 1;
  if (!reachesJoining || rows.some(({ message }) => message.senderId === userId)) return null;

  const stillJoined = dismissed.filter((id) => directory.find(id));
  return {
    dismiss: () => settings.change({ dismissedWelcomes: [...stillJoined, conversation.id] }),
  };
}
