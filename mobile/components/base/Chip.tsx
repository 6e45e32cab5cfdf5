import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { BasePressable } from './BasePressable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, selected, onPress, icon, disabled }: Props) {
  const leadingIcon = selected ? 'check' : icon;
  return (
    <BasePressable
      role="checkbox"
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`justify-center rounded-full ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3 ${selected ? 'bg-fillPrimary' : 'bg-surfaceCard'}`}
      >
        {leadingIcon && (
          <Icon name={leadingIcon} size={18} tone={selected ? 'white' : 'foregroundMuted'} />
        )}
        <Text variant="label" tone={selected ? 'white' : 'foreground'}>
          {label}
        </Text>
      </View>
    </BasePressable>
  );
}
