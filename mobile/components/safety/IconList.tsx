import { View } from 'react-native';
import { Icon, Text, type IconName } from '../base';

/** Short statements, each with an icon in place of a bullet. */
export function IconList({ items }: { items: readonly { icon: IconName; text: string }[] }) {
  return (
    <View className="gap-3">
      {items.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon name={icon} size={20} tone="foregroundPrimary" />
          <Text variant="second" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
