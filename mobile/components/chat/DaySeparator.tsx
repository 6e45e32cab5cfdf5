import { View } from 'react-native';
import { useServerNow } from '../../hooks/useServerNow';
import { formatDayLabel } from '../../utils/time';
import { Text } from '../base';

export function DaySeparator({ timestamp }: { timestamp: string }) {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="h-px flex-1 bg-divider" />
      <Text role="heading" aria-level={2} variant="tag" tone="foregroundMuted">
        {formatDayLabel(timestamp, useServerNow())}
      </Text>
      <View className="h-px flex-1 bg-divider" />
    </View>
  );
}
