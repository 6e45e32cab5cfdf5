import { getConversationTitle, type LocalMessage } from '@farhail/core';
import {
  DELETED_USER_NAME,
  normalizeLine,
  type Conversation,
  type Notice,
} from '@farhail/protocol';
import type { IconName } from '../components/base';
import { formatMinutesSeconds } from './time';
import { counted, dotted, isolated, spoken } from './words';

export interface Summary {
  icon?: IconName;
  text: string;
}

function messageSummary({ kind, body, durationMs }: LocalMessage): Summary {
  const length = formatMinutesSeconds(durationMs ?? 0);
  switch (kind) {
    case 'text':
      return { text: normalizeLine(body ?? '') };
    case 'voice':
      return { icon: 'mic', text: `Voice ${length}` };
    case 'photo':
      return { icon: 'photo', text: 'Photo' };
    case 'video':
      return { icon: 'videocam', text: durationMs ? `Video ${length}` : 'Video' };
    case 'location':
      return { icon: 'place', text: 'Location' };
  }
}

export function noticeSummary(notice: Notice): Required<Summary> {
  switch (notice.kind) {
    case 'added':
      if (notice.asOwner) return { icon: 'verified-user', text: 'You now own this group' };
      return { icon: 'group-add', text: `${isolated(notice.byName)} added you` };
    case 'madePublic':
      return { icon: 'public', text: 'This group is now public' };
    case 'missedCall':
      return { icon: 'phone-missed', text: 'Missed call' };
  }
}

/** "128 members · Muted". */
export const conversationByline = ({ type, memberCount, muted }: Conversation): string =>
  dotted(type === 'group' ? counted(memberCount, 'member') : 'Direct', muted && 'Muted');

/** The newest thing that happened in a conversation, be it a message or a notice. */
export function latestIn(
  conversation: Conversation,
  userId: string,
): Summary & { at: string; isNotice?: boolean } {
  const { notice, lastMessage, lastMessageAt: at, type } = conversation;
  if (notice && (!lastMessage || notice.at >= at)) {
    return { ...noticeSummary(notice), at: notice.at, isNotice: true };
  }
  if (!lastMessage) return { text: 'No messages yet', at };

  const { icon, text } = messageSummary(lastMessage);
  const sender =
    lastMessage.senderId === userId ? 'You' : type === 'group' && shortName(lastMessage.senderName);
  return { icon, text: sender ? `${isolated(sender)}: ${text}` : text, at };
}

/** A person's name where only one word fits. */
export function shortName(name: string): string {
  if (name === DELETED_USER_NAME) return name;
  return name.split(' ').find((word) => /\p{L}/u.test(word) && !word.endsWith('.')) ?? name;
}

/** "Fleet North, 3 unread, muted". */
export const conversationLabel = (conversation: Conversation): string =>
  spoken(
    getConversationTitle(conversation),
    conversation.unreadCount > 0 && `${conversation.unreadCount} unread`,
    conversation.muted && 'muted',
  );
