import { View } from 'react-native';
import { formatMinutesSeconds } from '../../utils/time';
import { Icon, Text } from '../base';

/** Lies in a poster's corner. */
export function VideoLength({ durationMs }: { durationMs: number }) {
  return (
    <View className="absolute bottom-2 left-2 flex-row items-center gap-1 rounded-full bg-scrim px-2 py-0.5">
      <Icon name="videocam" size={14} tone="white" />
      <Text variant="tag" tone="white" tight>
        {formatMinutesSeconds(durationMs)}
      </Text>
    </View>
  );
}
