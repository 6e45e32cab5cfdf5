import { View } from 'react-native';
import type { ClipPhase } from '../../hooks/useClipControl';
import { Icon, Spinner } from '../base';

const LOADING_PHASES: ClipPhase[] = ['loading', 'offline', 'downloadFailed', 'storageFull'];

export function PlayIndicator({ phase }: { phase: ClipPhase }) {
  return (
    <View className="size-11 items-center justify-center rounded-full bg-fillPrimary">
      {phase && LOADING_PHASES.includes(phase) ? (
        <Spinner tone="white" />
      ) : (
        <Icon name={phase && phase !== 'paused' ? 'stop' : 'play-arrow'} size={26} tone="white" />
      )}
    </View>
  );
}
