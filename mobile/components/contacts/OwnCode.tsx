import { View } from 'react-native';
import { useServices } from '../../context/services';
import { useAccount } from '../../hooks/useAccount';
import { showToast } from '../../utils/toasts';
import { Pill, Text } from '../base';

export function OwnCode() {
  const { userCode } = useAccount();
  const { system } = useServices();

  async function copy() {
    await system.copyText(userCode);
    showToast('Your code is copied.');
  }

  return (
    <View className="mx-4 mb-2 mt-4 flex-row flex-wrap items-center justify-between gap-x-2 rounded-[20px] bg-tile px-4 py-3">
      <View>
        <Text variant="strip" tone="inkSoft">
          Your code
        </Text>
        <Text selectable variant="lead" tight className="tracking-[1px]">
          {userCode}
        </Text>
      </View>
      <Pill
        label="Copy"
        aria-label="Copy your code"
        icon="content-copy"
        kind="second"
        size="row"
        onPress={copy}
      />
    </View>
  );
}
