import { View } from 'react-native';
import { useServices } from '../../context/services';
import { useAccount } from '../../hooks/useAccount';
import { showToast } from '../../utils/toasts';
import { IconButton, Text } from '../base';

export function OwnCode() {
  const { userCode } = useAccount();
  const { system } = useServices();

  async function copyCode() {
    await system.copyText(userCode);
    showToast('Your code is copied.');
  }

  const shareCode = () => system.shareText(`Add me on Farhail with my code: ${userCode}`);

  return (
    <View className="mx-4 mb-2 mt-4 flex-row flex-wrap items-center justify-between gap-x-2 rounded-[20px] bg-surfaceCard px-4 py-3">
      <View>
        <Text variant="strip" tone="foregroundMuted">
          Your code
        </Text>
        <Text selectable variant="lead" tight className="tracking-[1px]">
          {userCode}
        </Text>
      </View>
      <View className="flex-row gap-1">
        <IconButton icon="content-copy" label="Copy your code" onPress={copyCode} />
        <IconButton filled icon="share" label="Share your code" onPress={shareCode} />
      </View>
    </View>
  );
}
