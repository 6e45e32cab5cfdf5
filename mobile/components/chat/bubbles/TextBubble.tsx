import { Text } from '../../base';
import { Bubble, type BubbleProps } from './Bubble';

export function TextBubble({ message, isOwn }: BubbleProps) {
  return (
    <Bubble isOwn={isOwn} className="px-3 py-2.5">
      <Text selectable>{message.body}</Text>
    </Bubble>
  );
}
