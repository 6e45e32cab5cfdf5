import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { formatLanguage } from '../../utils/languages';
import { BasePressable, InlineError, Icon, Text } from '../base';
import { LanguageSheet } from './LanguageSheet';

interface Props {
  value: string | null;
  onChange: (language: string | null) => void;
  error?: string;
}

export function LanguageField({ value, onChange, error }: Props) {
  const [isOpen, setOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label">
        Language
      </Text>
      <BasePressable
        aria-label={`Language: ${formatLanguage(value)}`}
        onPress={openSheet}
        className={`min-h-12 flex-row items-center gap-2 rounded-lg border bg-surfaceInput px-3 py-2.5 ${error ? 'border-foregroundError' : 'border-divider'}`}
      >
        <Text tone={value ? 'foreground' : 'foregroundMuted'} className="flex-1 text-left">
          {formatLanguage(value)}
        </Text>
        <Icon name="arrow-drop-down" tone="foregroundMuted" />
      </BasePressable>
      <InlineError message={error} />
      <LanguageSheet
        open={isOpen}
        onClose={() => setOpen(false)}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
