import { Pressable, type PressableProps } from 'react-native';

/** The root of every control: a role, a target of at least 44 and a pressed state. */
export function BasePressable({ className = '', ...rest }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...rest}
    />
  );
}
