import { View } from 'react-native';
import { useServices } from '../../context/services';
import { Pill, Text } from '../base';

export function MicrophoneDenied({ stacked }: { stacked?: boolean }) {
  const { system } = useServices();
  return (
    <View className={stacked ? 'items-end' : 'flex-row items-center justify-center gap-3'}>
      <Text variant="second" tone="inkSoft" tight className="shrink">
        Microphone is blocked
      </Text>
      <Pill label="Open settings" size="row" onPress={system.openSettings} />
    </View>
  );
}
