import type { Disposer } from '@farhail/core';
import { useVideoPlayer, VideoView, type StatusChangeEventPayload } from 'expo-video';
import { useEffectEvent, useLayoutEffect } from 'react';
import type { VideoPlaybackProps } from './types';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export function VideoPlayback({ uri, requestAudioFocus, onFailure }: VideoPlaybackProps) {
  const reportFailure = useEffectEvent(onFailure);
  const player = useVideoPlayer(uri, (created) => {
    // As in the app's own audio mode. The default would stop the user's music permanently.
    created.audioMixingMode = 'mixWithOthers';
  });

  // A layout effect is cleaned up before the library releases the player.
  useLayoutEffect(() => {
    let releaseAudioFocus: Disposer | undefined;
    let hasStarted = false;

    function onStatus({ status, error }: StatusChangeEventPayload) {
      if (status === 'error') reportFailure(new Error(error?.message));
      if (status !== 'readyToPlay' || hasStarted) return;
      hasStarted = true;
      player.play();
    }

    function onPlaying({ isPlaying }: { isPlaying: boolean }) {
      releaseAudioFocus?.();
      releaseAudioFocus = isPlaying ? requestAudioFocus(() => player.pause()) : undefined;
    }

    const subscriptions = [
      player.addListener('statusChange', onStatus),
      player.addListener('playingChange', onPlaying),
    ];
    onStatus(player);
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      player.pause();
      releaseAudioFocus?.();
    };
  }, [player, requestAudioFocus]);

  return (
    <VideoView
      player={player}
      style={FILL}
      contentFit="contain"
      playsInline
      fullscreenOptions={{ enable: true }}
    />
  );
}
