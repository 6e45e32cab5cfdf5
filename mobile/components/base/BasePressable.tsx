import { Pressable, type PressableProps } from 'react-native';
import { useIsTapGuarded } from './TapGuard';

/** The root of every control: a role, a target of at least 44, a pressed state and the tap guard. */
export function BasePressable({ className = '', disabled, ...rest }: PressableProps) {
  const isTapGuarded = useIsTapGuarded();
  return (
    <Pressable
      role="button"
      disabled={isTapGuarded || disabled}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...rest}
    />
  );
}
