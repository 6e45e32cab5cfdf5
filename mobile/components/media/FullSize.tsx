import { getUserErrorMessage, type LocalMessage } from '@farhail/core';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { useClientSession } from '../../context/clientSession';
import { useServices } from '../../context/services';
import { useMediaLink, type MediaLink } from '../../hooks/useMediaLink';
import type { Size } from '../../services/media/types';
import { EmptyState, Button, Spinner } from '../base';
import { LinkedPicture } from './LinkedPicture';

export function FullSize({ message }: { message: LocalMessage }) {
  const link = useMediaLink(message, 'file');
  if (link.hasFailed) {
    return (
      <EmptyState
        icon="broken-image"
        title={`The ${message.kind} didn’t load`}
        message={
          link.error
            ? getUserErrorMessage(link.error)
            : 'The connection broke, or this phone can’t open it.'
        }
      >
        <Button label="Retry" onPress={link.retry} />
      </EmptyState>
    );
  }
  return message.kind === 'video' ? (
    <FullSizeVideo link={link} />
  ) : (
    <FullSizePhoto message={message} link={link} />
  );
}

function FullSizeVideo({ link: { uri, attempt, onFailure } }: { link: MediaLink }) {
  const { client, media } = useServices();
  const { playback } = useClientSession();
  // It stops as the screen starts to leave, so that iOS's audio mode has settled before any hold.
  const isFocused = useIsFocused();

  function handleFailure(error: Error) {
    client.logger.warn('Video player failed', { error });
    onFailure();
  }

  return (
    <View className="flex-1 bg-[#000]">
      {isFocused && !!uri && (
        <media.VideoPlayback
          key={attempt}
          uri={uri}
          requestAudioFocus={playback.acquireAudioFocus}
          onFailure={handleFailure}
        />
      )}
    </View>
  );
}

function FullSizePhoto({ message, link }: { message: LocalMessage; link: MediaLink }) {
  const [containerSize, setContainerSize] = useState<Size>();
  const [isLoaded, setLoaded] = useState(false);
  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      {!isLoaded && (
        <View className="absolute inset-0 justify-center">
          <Spinner label="Loading the photo" />
        </View>
      )}
      {containerSize && (
        <ResumableZoom maxScale={4}>
          <View style={fitContainer((message.width ?? 1) / (message.height ?? 1), containerSize)}>
            <LinkedPicture
              link={link}
              label={`Photo from ${message.senderName}`}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={() => setLoaded(true)}
            />
          </View>
        </ResumableZoom>
      )}
    </View>
  );
}
