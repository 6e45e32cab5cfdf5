import type { Disposer } from '@farhail/core';
import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { useEffectEvent, useLayoutEffect } from 'react';
import type { ProjectorProps } from './types';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export function Projector({ uri, borrowSpeaker, onFailure }: ProjectorProps) {
  const fail = useEffectEvent(onFailure);
  const player = useVideoPlayer(uri, (created) => {
    // As in the app's own audio mode. The default would stop the user's music for good.
    created.audioMixingMode = 'mixWithOthers';
  });

  // A layout effect is cleaned up before the library releases the player.
  useLayoutEffect(() => {
    let giveBack: Disposer | undefined;
    let hasStarted = false;

    function onStatus({ status }: { status: VideoPlayerStatus }) {
      if (status === 'error') fail();
      if (status !== 'readyToPlay' || hasStarted) return;
      hasStarted = true;
      player.play();
    }

    function onPlaying({ isPlaying }: { isPlaying: boolean }) {
      giveBack?.();
      giveBack = isPlaying ? borrowSpeaker(() => player.pause()) : undefined;
    }

    const subscriptions = [
      player.addListener('statusChange', onStatus),
      player.addListener('playingChange', onPlaying),
    ];
    onStatus(player);
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      player.pause();
      giveBack?.();
    };
  }, [player, borrowSpeaker]);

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
