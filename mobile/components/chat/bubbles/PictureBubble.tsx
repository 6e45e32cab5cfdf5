import type { LocalMessage } from '@farhail/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useClientSession } from '../../../context/clientSession';
import { useMediaLink } from '../../../hooks/useMediaLink';
import type { StackNavigation } from '../../../navigation/routes';
import { roundToSeconds } from '../../../utils/time';
import { getRowKey } from '../../../utils/timelineRows';
import { formatCount, joinAccessibilityLabel } from '../../../utils/textFormat';
import { Icon, IconButton, Text, BasePressable } from '../../base';
import { LinkedPicture, ProgressBar, VideoLength } from '../../media';
import { DeleteUnsentSheet } from '../DeleteUnsentSheet';
import { Bubble, getLongPressProps, type BubbleProps } from './Bubble';

// The width fits beside an avatar on the narrowest phone. Past the heights, a picture is cropped.
const FRAME = { width: 208, minHeight: 104, maxHeight: 280 };

function computeFrameSize({ width, height }: LocalMessage) {
  const naturalHeight = Math.round((FRAME.width * (height ?? 3)) / (width ?? 4));
  return {
    width: FRAME.width,
    height: Math.min(Math.max(naturalHeight, FRAME.minHeight), FRAME.maxHeight),
  };
}

/** A photo, or a video's poster. */
export function PictureBubble({ message, isOwn, onMore }: BubbleProps) {
  return (
    // The list recycles rows, so the key prevents showing the previous message's picture.
    <Bubble key={getRowKey(message)} isOwn={isOwn} className="overflow-hidden">
      <Preview message={message} isOwn={isOwn} onMore={onMore} />
      {message.status === 'sending' && <UploadProgress message={message} />}
    </Bubble>
  );
}

function Preview({ message, isOwn, onMore }: BubbleProps) {
  const { kind, conversationId, senderName, durationMs } = message;
  const isVideo = kind === 'video';
  const navigation = useNavigation<StackNavigation>();
  const link = useMediaLink(message, isVideo ? 'poster' : 'file');
  const [isLoaded, setLoaded] = useState(false);
  return (
    <BasePressable
      aria-label={joinAccessibilityLabel(
        `${isVideo ? 'Play' : 'Open'} ${isOwn ? `your ${kind}` : `${kind} from ${senderName}`}`,
        isVideo && formatCount(roundToSeconds(durationMs ?? 0), 'second'),
      )}
      onPress={() => navigation.navigate('Viewer', { conversationId, rowKey: getRowKey(message) })}
      {...getLongPressProps(message, onMore)}
    >
      <View className="items-center justify-center gap-1" style={computeFrameSize(message)}>
        {!isVideo && (link.hasFailed || !isLoaded) && (
          <PicturePlaceholder hasFailed={link.hasFailed} />
        )}
        {!link.hasFailed && <LinkedPicture link={link} onLoad={() => setLoaded(true)} />}
        {isVideo && (
          <>
            <View className="size-12 items-center justify-center rounded-full bg-scrim">
              <Icon name="play-arrow" size={30} tone="white" />
            </View>
            <VideoLength durationMs={durationMs ?? 0} />
          </>
        )}
      </View>
    </BasePressable>
  );
}

function PicturePlaceholder({ hasFailed }: { hasFailed: boolean }) {
  return (
    <>
      <Icon name={hasFailed ? 'broken-image' : 'image'} size={32} tone="foregroundMuted" />
      {hasFailed && (
        <Text variant="caption" tone="foregroundMuted" tight>
          The photo didn’t load
        </Text>
      )}
    </>
  );
}

function UploadProgress({ message: { clientId, kind } }: { message: LocalMessage }) {
  const [isConfirming, setConfirming] = useState(false);
  const percent = useStore(useClientSession().outbox.upload, (upload) =>
    upload.clientId === clientId ? Math.floor(100 * upload.fraction) : null,
  );
  return (
    <View className="flex-row items-center pl-3" style={{ width: FRAME.width }}>
      <View className="flex-1 gap-1 py-1.5">
        <Text variant="tag" tone="foregroundMuted" tight style={{ fontVariant: ['tabular-nums'] }}>
          {percent === null ? 'Waiting to upload' : `Uploading ${percent}%`}
        </Text>
        <ProgressBar label={`Uploading the ${kind}`} fraction={(percent ?? 0) / 100} />
      </View>
      <IconButton
        icon="close"
        label={`Don’t send this ${kind}`}
        tone="foregroundMuted"
        onPress={() => setConfirming(true)}
      />
      <DeleteUnsentSheet
        clientIds={isConfirming ? [clientId] : []}
        onClose={() => setConfirming(false)}
      />
    </View>
  );
}
