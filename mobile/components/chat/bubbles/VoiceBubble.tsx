import { isUnheard } from '@farhail/core';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useClientSession } from '../../../context/clientSession';
import { useClipControl } from '../../../hooks/useClipControl';
import { formatSpokenAt } from '../../../utils/playbackLabels';
import { roundToSeconds } from '../../../utils/time';
import { formatCount, joinAccessibilityLabel } from '../../../utils/textFormat';
import { BasePressable, Text } from '../../base';
import { ClipTime, PlayIndicator, Waveform } from '../../listening';
import { SaveClipButton } from '../SaveClip';
import { Bubble, getLongPressProps, type BubbleProps } from './Bubble';

export function VoiceBubble({ message, isOwn, onMore }: BubbleProps) {
  const { playFromChat, queue } = useClientSession();
  const isClipUnheard = useStore(queue.state, (state) => isUnheard(state, message));
  const { phase, actionLabel, onPress } = useClipControl(message, () => playFromChat(message));
  const spokenAtLabel = formatSpokenAt(message);
  const isCurrent = phase !== null;

  return (
    <View>
      <BasePressable
        aria-label={joinAccessibilityLabel(
          `${actionLabel} ${isOwn ? 'your clip' : `clip from ${message.senderName}`}`,
          formatCount(roundToSeconds(message.durationMs ?? 0), 'second'),
          spokenAtLabel,
          isClipUnheard && 'unheard',
        )}
        onPress={onPress}
        {...getLongPressProps(message, onMore)}
        className="rounded-[18px]"
      >
        <Bubble isOwn={isOwn} className="flex-row items-center gap-2.5 py-2.5 pl-2.5 pr-3">
          <PlayIndicator phase={phase} />
          <View className="shrink gap-1">
            {spokenAtLabel && (
              <Text variant="caption" tone="foregroundMuted">
                {spokenAtLabel}
              </Text>
            )}
            <Waveform clip={message} isCurrent={isCurrent} />
            <View className="flex-row items-center gap-1.5">
              <ClipTime clip={message} isCurrent={isCurrent} />
              {isClipUnheard && <View className="size-2 rounded-full bg-foregroundError" />}
            </View>
          </View>
        </Bubble>
      </BasePressable>
      <SaveClipButton key={message.id} clip={message} />
    </View>
  );
}
