import type { SavedVoice } from '@farhail/core';
import { getSpokenAt } from '@farhail/protocol';
import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { useClipControl } from '../../hooks/useClipControl';
import { useServerNow } from '../../hooks/useServerNow';
import { formatDayLabel, formatClockTime, roundToSeconds } from '../../utils/time';
import { formatCount, joinAccessibilityLabel } from '../../utils/textFormat';
import { IconButton, Row, Text } from '../base';
import { ClipTime, PlayIndicator, Waveform } from '../listening';

const WAVE_WIDTH = 96;

export function SavedVoiceRow({ voice, onDelete }: { voice: SavedVoice; onDelete: () => void }) {
  const { savedVoices } = useClientSession();
  const { message, conversationTitle } = voice;
  const { senderName, durationMs } = message;
  const spokenAt = getSpokenAt(message);
  const { phase, actionLabel, onPress } = useClipControl(message, () => savedVoices.play(voice));
  const isCurrent = phase !== null;
  const conversationLabel = conversationTitle === senderName ? 'Direct' : conversationTitle;
  const timeLabel = joinAccessibilityLabel(
    formatDayLabel(spokenAt, useServerNow()),
    formatClockTime(spokenAt),
  );

  return (
    <Row
      aria-label={joinAccessibilityLabel(
        `${actionLabel} clip from ${senderName}`,
        conversationLabel,
        timeLabel,
        formatCount(roundToSeconds(durationMs ?? 0), 'second'),
      )}
      leading={<PlayIndicator phase={phase} />}
      title={senderName}
      detail={conversationLabel}
      onPress={onPress}
      actions={
        <IconButton
          icon="delete-outline"
          label={joinAccessibilityLabel(`Delete clip from ${senderName}`, timeLabel)}
          tone="foregroundMuted"
          onPress={onDelete}
        />
      }
    >
      <Text variant="caption" tone="foregroundMuted" className="text-left">
        {timeLabel}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 py-1">
        <Waveform clip={message} isCurrent={isCurrent} width={WAVE_WIDTH} />
        <ClipTime clip={message} isCurrent={isCurrent} />
      </View>
    </Row>
  );
}
