import { use } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { ServicesContext } from '../../context/services';
import { useIsTapGuarded } from './TapGuard';

/** The root of every control: a role, a target of at least 44, a pressed state and the tap guard. */
export function BasePressable({ className = '', disabled, onLongPress, ...rest }: PressableProps) {
  const isTapGuarded = useIsTapGuarded();
  const services = use(ServicesContext);

  function handleLongPress(event: GestureResponderEvent) {
    void services?.system.triggerHaptic('longPress');
    onLongPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={isTapGuarded || disabled}
      onLongPress={onLongPress && handleLongPress}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...rest}
    />
  );
}
