import type { Conversation } from '@farhail/protocol';
import { View } from 'react-native';
import { HoldButton, HoldCaption, RecordingMeter } from '../hold';

export function TalkBar({ conversation }: { conversation: Conversation }) {
  const { id, canSend } = conversation;
  return (
    <View className="flex-row items-center gap-4 px-4 py-3">
      <View className="flex-1 items-end gap-1.5">
        <RecordingMeter className="h-11 w-full max-w-[204px]" />
        <HoldCaption narrow conversation={conversation} />
      </View>
      <HoldButton atEdge conversationId={id} size={86} disabled={!canSend} />
    </View>
  );
}
