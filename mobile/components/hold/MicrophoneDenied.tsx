import { View } from 'react-native';
import { useServices } from '../../context/services';
import { Pill, Text } from '../base';

export function MicrophoneDenied() {
  const { system } = useServices();
  return (
    <View className="flex-row items-center justify-center gap-3">
      <Text variant="second" tone="inkSoft" tight className="shrink">
        Microphone is blocked
      </Text>
      <Pill label="Open settings" size="row" onPress={system.openSettings} />
    </View>
  );
}
