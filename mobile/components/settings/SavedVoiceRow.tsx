import type { SavedVoice } from '@farhail/core';
import { getSpokenAt } from '@farhail/protocol';
import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { useClipControl } from '../../hooks/useClipControl';
import { useServerNow } from '../../hooks/useServerNow';
import { formatDayLabel, formatClockTime, roundToSeconds } from '../../utils/time';
import { counted, spoken } from '../../utils/words';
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
  const timeLabel = spoken(formatDayLabel(spokenAt, useServerNow()), formatClockTime(spokenAt));

  return (
    <Row
      aria-label={spoken(
        `${actionLabel} clip from ${senderName}`,
        conversationLabel,
        timeLabel,
        counted(roundToSeconds(durationMs ?? 0), 'second'),
      )}
      leading={<PlayIndicator phase={phase} />}
      title={senderName}
      detail={conversationLabel}
      onPress={onPress}
      actions={
        <IconButton
          icon="delete-outline"
          label={spoken(`Delete clip from ${senderName}`, timeLabel)}
          tone="inkSoft"
          onPress={onDelete}
        />
      }
    >
      <Text variant="caption" tone="inkSoft" className="text-left">
        {timeLabel}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 py-1">
        <Waveform clip={message} isCurrent={isCurrent} width={WAVE_WIDTH} />
        <ClipTime clip={message} isCurrent={isCurrent} />
      </View>
    </Row>
  );
}
