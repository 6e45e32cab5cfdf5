import type { PlaybackState } from '@farhail/core';
import { View } from 'react-native';
import { Icon, Spinner } from '../base';

const LOADING_PHASES: PlaybackState['phase'][] = [
  'loading',
  'offline',
  'downloadFailed',
  'storageFull',
];

/** `phase` is null unless this is the current clip. */
export function PlayDisc({ phase }: { phase: PlaybackState['phase'] | null }) {
  return (
    <View className="size-11 items-center justify-center rounded-full bg-fillBlue">
      {phase && LOADING_PHASES.includes(phase) ? (
        <Spinner tone="white" />
      ) : (
        <Icon name={phase ? 'stop' : 'play-arrow'} size={26} tone="white" />
      )}
    </View>
  );
}
