import type { Conversation } from '@farhail/protocol';
import { Badge } from '../base';

export function UnreadBadge({ conversation }: { conversation: Conversation }) {
  return <Badge value={conversation.unreadCount} kind={conversation.muted ? 'quiet' : 'red'} />;
}
