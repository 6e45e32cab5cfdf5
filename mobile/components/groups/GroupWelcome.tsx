import type { Conversation } from '@farhail/protocol';
import { counted } from '../../utils/words';
import { Text } from '../base';

/** Invites a first hello in a group's Chat. */
export function GroupWelcome({ conversation }: { conversation: Conversation }) {
  return (
    <Text variant="second" tone="inkSoft" className="p-4">
      Hold the microphone and say hello to {counted(conversation.memberCount, 'member')}.
    </Text>
  );
}
