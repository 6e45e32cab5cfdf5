import { BasePressable, Text } from '../../base';
import { Bubble, getLongPressProps, type BubbleProps } from './Bubble';

export function TextBubble({ message, isOwn, onMore }: BubbleProps) {
  return (
    // Not a button, since a tap does nothing.
    <BasePressable role={undefined} {...getLongPressProps(message, onMore)}>
      <Bubble isOwn={isOwn} className="px-3 py-2.5">
        <Text>{message.body}</Text>
      </Bubble>
    </BasePressable>
  );
}
