import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { TIGHT_FONT_SCALE } from './Text';

interface Props extends InputProps {
  /** Its name, and the words it shows while empty. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, className = '', ...input }: Props) {
  return (
    <View className={`flex-row items-center gap-2 pl-3 ${className}`}>
      <View className="absolute inset-x-0 inset-y-0.5 rounded-full border border-divider bg-surfaceInput" />
      <Icon name="search" size={20} tone="foregroundMuted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        className="relative min-h-11 flex-1"
        {...input}
      />
      {!!input.value && (
        <IconButton
          icon="close"
          label="Clear search"
          tone="foregroundMuted"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}
