import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { BasePressable } from './BasePressable';

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, chosen, onPress, icon, disabled }: Props) {
  const mark = chosen ? 'check' : icon;
  return (
    <BasePressable
      role="checkbox"
      aria-label={label}
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onPress()}
      className={`justify-center rounded-full ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3 ${chosen ? 'bg-fillBlue' : 'bg-tile'}`}
      >
        {mark && <Icon name={mark} size={18} tone={chosen ? 'white' : 'inkSoft'} />}
        <Text variant="label" tone={chosen ? 'white' : 'ink'}>
          {label}
        </Text>
      </View>
    </BasePressable>
  );
}
