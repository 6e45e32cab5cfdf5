import type { PlaybackState } from '@farhail/core';
import { View } from 'react-native';
import { Icon, Spinner } from '../base';

/** `phase` is null unless the clip has its turn. */
export function PlayDisc({ phase }: { phase: PlaybackState['phase'] | null }) {
  return (
    <View className="size-11 items-center justify-center rounded-full bg-fillBlue">
      {phase === 'loading' || phase === 'offline' ? (
        <Spinner tone="white" />
      ) : (
        <Icon name={phase ? 'stop' : 'play-arrow'} size={26} tone="white" />
      )}
    </View>
  );
}
