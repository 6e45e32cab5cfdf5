import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { BasePressable } from './BasePressable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-surfaceCard">
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'white' : 'foregroundMuted';
        return (
          <BasePressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className="flex-1 rounded-full p-[3px]"
          >
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-full px-2 ${selected ? 'bg-fillPrimary' : ''}`}
            >
              {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
              <Text variant="label" tone={tone} tight>
                {option.label}
              </Text>
            </View>
          </BasePressable>
        );
      })}
    </View>
  );
}
