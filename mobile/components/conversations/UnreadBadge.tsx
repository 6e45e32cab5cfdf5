import type { Conversation } from '@farhail/protocol';
import { getBadgeCount } from '../../utils/badgeCount';
import { Badge } from '../base';

export function UnreadBadge({ conversation }: { conversation: Conversation }) {
  return <Badge value={getBadgeCount(conversation)} kind={conversation.muted ? 'quiet' : 'red'} />;
}
