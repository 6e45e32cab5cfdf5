import type { Message } from '@farhail/protocol';
import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { useConversationTitle } from '../../hooks/useConversation';
import { useServerNow } from '../../hooks/useServerNow';
import { useRowTapGuard } from '../../hooks/useTapGuard';
import { useWaitingClips } from '../../hooks/useWaitingClips';
import { formatClipHeading } from '../../utils/playbackLabels';
import { formatMinutesSeconds } from '../../utils/time';
import { formatCount, joinWithSeparator, joinAccessibilityLabel } from '../../utils/textFormat';
import { Avatar, Icon, Button, Row, Sheet, TapGuardProvider, Text } from '../base';
import { PlaybackRateControl } from './PlaybackRateControl';

export function QueueSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  return (
    <Sheet open={open} onClose={onClose} title="Waiting to play">
      <WaitingClips onClose={onClose} />
    </Sheet>
  );
}

function WaitingClips({ onClose }: { onClose: () => void }) {
  const { playback } = useClientSession();
  const clips = useWaitingClips();
  const now = useServerNow();
  const isRowGuarded = useRowTapGuard({ ids: clips.map(({ id }) => id) });
  const totalMs = clips.reduce((sum, { durationMs }) => sum + (durationMs ?? 0), 0);

  function runAndClose(action: () => void) {
    action();
    onClose();
  }

  if (!clips.length) {
    return (
      <Text tone="foregroundMuted" className="p-6 text-center">
        No clips are waiting.
      </Text>
    );
  }
  return (
    <>
      <View className="mb-1 gap-1 border-b border-divider px-4 pb-2">
        <Text variant="label" className="pb-1 text-center">
          {joinWithSeparator(formatCount(clips.length, 'clip'), formatMinutesSeconds(totalMs))}
        </Text>
        <PlaybackRateControl />
        <View className="flex-row gap-2">
          <Button
            label="Skip to newest"
            kind="second"
            size="row"
            className="flex-1"
            onPress={() => runAndClose(playback.skipToNewest)}
          />
          <Button
            label="Skip all"
            kind="second"
            size="row"
            className="flex-1"
            onPress={() => runAndClose(playback.skipAll)}
          />
        </View>
        <Text variant="caption" tone="foregroundMuted" className="text-center">
          Skipped clips stay in their chats.
        </Text>
      </View>
      {clips.map((clip, index) => (
        <TapGuardProvider key={clip.id} isActive={isRowGuarded(index)}>
          <WaitingClip
            clip={clip}
            now={now}
            onPress={() => runAndClose(() => playback.playNow(clip))}
          />
        </TapGuardProvider>
      ))}
    </>
  );
}

function WaitingClip({ clip, now, onPress }: { clip: Message; now: number; onPress: () => void }) {
  const source = useConversationTitle(clip.conversationId);
  const { title, detail } = formatClipHeading(clip, source, now);
  const duration = formatMinutesSeconds(clip.durationMs ?? 0);
  return (
    <Row
      aria-label={joinAccessibilityLabel('Play now', title, detail, duration)}
      onPress={onPress}
      leading={<Avatar name={clip.senderName} url={clip.senderAvatarUrl} />}
      title={title}
      detail={detail}
      trailing={
        <View className="flex-row items-center gap-1">
          <Text variant="tag" tone="foregroundMuted">
            {duration}
          </Text>
          <Icon name="play-arrow" tone="foregroundPrimary" />
        </View>
      }
    />
  );
}
