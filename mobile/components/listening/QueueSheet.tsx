import type { Message } from '@farhail/protocol';
import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { useConversationTitle } from '../../hooks/useConversation';
import { useServerNow } from '../../hooks/useServerNow';
import { useWaitingClips } from '../../hooks/useWaitingClips';
import { clipHeading } from '../../utils/listeningWords';
import { formatMinutesSeconds } from '../../utils/time';
import { counted, dotted } from '../../utils/words';
import { Avatar, Pill, Row, Sheet, Text } from '../base';

export function QueueSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  return (
    <Sheet open={open} onClose={onClose} title="Waiting to play">
      <WaitingClips onSkipped={onClose} />
    </Sheet>
  );
}

function WaitingClips({ onSkipped }: { onSkipped: () => void }) {
  const { playback } = useClientSession();
  const clips = useWaitingClips();
  const now = useServerNow();
  const totalMs = clips.reduce((sum, { durationMs }) => sum + (durationMs ?? 0), 0);

  function skipAll() {
    playback.skipAll();
    onSkipped();
  }

  if (!clips.length) {
    return (
      <Text tone="inkSoft" className="p-6 text-center">
        No clips are waiting.
      </Text>
    );
  }
  return (
    <>
      <View className="mb-1 flex-row items-center gap-3 border-b border-line px-4 pb-2">
        <View className="flex-1">
          <Text variant="label">
            {dotted(counted(clips.length, 'clip'), formatMinutesSeconds(totalMs))}
          </Text>
          <Text variant="caption" tone="inkSoft">
            Skipped clips stay in their chats.
          </Text>
        </View>
        <Pill label="Skip all" kind="second" size="row" onPress={skipAll} />
      </View>
      {clips.map((clip) => (
        <WaitingClip key={clip.id} clip={clip} now={now} />
      ))}
    </>
  );
}

function WaitingClip({ clip, now }: { clip: Message; now: number }) {
  const source = useConversationTitle(clip.conversationId);
  return (
    <Row
      leading={<Avatar name={clip.senderName} url={clip.senderAvatarUrl} />}
      {...clipHeading(clip, source, now)}
      trailing={
        <Text variant="tag" tone="inkSoft">
          {formatMinutesSeconds(clip.durationMs ?? 0)}
        </Text>
      }
    />
  );
}
