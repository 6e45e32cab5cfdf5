import type { LocalMessage } from '@farhail/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface BubbleProps {
  message: LocalMessage;
  isOwn: boolean;
  /** Opens the sheet of what can be done with the message. */
  onMore: (message: LocalMessage) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'More' }];

/** Returns the props with which a long press, or a screen reader's action, calls `onMore`. */
export function getLongPressProps(message: LocalMessage, onMore: BubbleProps['onMore']) {
  // Replay and Copy are the only actions on an unsent message.
  const hasActions = message.status === 'sent' || ['voice', 'text'].includes(message.kind);
  if (!hasActions) return {};
  return {
    onLongPress: () => onMore(message),
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: () => onMore(message),
  };
}

/** The shape that every kind of message sits in. */
export function Bubble({
  isOwn,
  className,
  children,
}: {
  isOwn: boolean;
  className: string;
  children: ReactNode;
}) {
  return (
    <View
      className={`rounded-[18px] border-[1.2px] ${isOwn ? 'border-primaryOutline bg-primaryContainer' : 'border-surfaceCard bg-surfaceCard'} ${className}`}
    >
      {children}
    </View>
  );
}
