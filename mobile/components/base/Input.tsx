import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Bare text entry in the app's type and colours. */
export function Input({ className = '', ...rest }: InputProps) {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.foregroundMuted}
      cursorColor={palette.foregroundPrimary}
      maxFontSizeMultiplier={2}
      className={`min-w-0 font-regular text-[16px] text-foreground ${className}`}
      {...rest}
    />
  );
}
