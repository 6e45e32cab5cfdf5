import { getConversationTitle, type LocalMessage } from '@farhail/core';
import {
  DELETED_USER_NAME,
  normalizeLine,
  type Conversation,
  type Notice,
} from '@farhail/protocol';
import type { IconName } from '../components/base';
import { formatMinutesSeconds } from './time';
import {
  formatCount,
  joinWithSeparator,
  isolateBidiText,
  joinAccessibilityLabel,
} from './textFormat';

export interface Summary {
  icon?: IconName;
  text: string;
}

function summarizeMessage({ kind, body, durationMs }: LocalMessage): Summary {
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

export function summarizeNotice(notice: Notice): Required<Summary> {
  switch (notice.kind) {
    case 'added':
      if (notice.asOwner) return { icon: 'verified-user', text: 'You now own this group' };
      return { icon: 'group-add', text: `${isolateBidiText(notice.byName)} added you` };
    case 'madePublic':
      return { icon: 'public', text: 'This group is now public' };
    case 'missedCall':
      return { icon: 'phone-missed', text: 'Missed call' };
  }
}

/** "128 members · Muted". */
export const formatConversationSubtitle = ({ type, memberCount, muted }: Conversation): string =>
  joinWithSeparator(
    type === 'group' ? formatCount(memberCount, 'member') : 'Direct',
    muted && 'Muted',
  );

/** The newest thing that happened in a conversation, be it a message or a notice. */
export function summarizeLatestActivity(
  conversation: Conversation,
  userId: string,
): Summary & { timestamp: string; isNotice?: boolean } {
  const { notice, lastMessage, lastMessageAt: timestamp, type } = conversation;
  if (notice && (!lastMessage || notice.at >= timestamp)) {
    return { ...summarizeNotice(notice), timestamp: notice.at, isNotice: true };
  }
  if (!lastMessage) return { text: 'No messages yet', timestamp };

  const { icon, text } = summarizeMessage(lastMessage);
  const sender =
    lastMessage.senderId === userId
      ? 'You'
      : type === 'group' && getShortName(lastMessage.senderName);
  return { icon, text: sender ? `${isolateBidiText(sender)}: ${text}` : text, timestamp };
}

/** A person's name where only one word fits. */
export function getShortName(name: string): string {
  if (name === DELETED_USER_NAME) return name;
  return name.split(' ').find((word) => /\p{L}/u.test(word) && !word.endsWith('.')) ?? name;
}

/** "Fleet North, 3 unread, muted". */
export const formatConversationLabel = (conversation: Conversation): string =>
  joinAccessibilityLabel(
    getConversationTitle(conversation),
    conversation.unreadCount > 0 && `${conversation.unreadCount} unread`,
    conversation.muted && 'muted',
  );
