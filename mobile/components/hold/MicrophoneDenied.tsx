import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { usePermissionRecovery } from '../../hooks/usePermissionRecovery';
import { Button, Text } from '../base';

export function MicrophoneDenied({ stacked }: { stacked?: boolean }) {
  const recoverPermission = usePermissionRecovery(useClientSession().pushToTalk.requestAccess);
  return (
    <View className={stacked ? 'items-end' : 'flex-row items-center justify-center gap-3'}>
      <Text variant="second" tone="foregroundMuted" tight className="shrink">
        Microphone is blocked
      </Text>
      <Button label="Open settings" size="row" onPress={recoverPermission} />
    </View>
  );
}
