import { messageSummary } from '../../../utils/conversationWords';
import { Icon, Text } from '../../base';
import { Bubble, type BubbleProps } from './Bubble';

/** Names a message by its kind. */
export function SummaryBubble({ message, isOwn }: BubbleProps) {
  const { icon, text } = messageSummary(message);
  return (
    <Bubble isOwn={isOwn} className="flex-row items-center gap-2 px-3 py-2.5">
      {icon && <Icon name={icon} size={20} tone="inkSoft" />}
      <Text tone="inkSoft">{text}</Text>
    </Bubble>
  );
}
