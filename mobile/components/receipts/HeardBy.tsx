import type { OwnClip } from '@farhail/core';
import type { ClipReceipts } from '@farhail/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { useConversationSelector } from '../../hooks/useConversation';
import { useMembers } from '../../hooks/useMembers';
import { useReceiptPreview } from '../../hooks/useReceipts';
import { Avatar, BasePressable, Text } from '../base';
import { ReceiptSheet } from './ReceiptSheet';

const AVATAR_SIZE = 22;
const LINE_CLASSES = 'shrink flex-row items-center gap-1.5 px-1';

function formatReceipts({ heardCount, recipientCount }: ClipReceipts, isDirect: boolean): string {
  if (isDirect) return heardCount ? 'Heard' : 'Not heard yet';
  return `Heard by ${heardCount} of ${recipientCount}`;
}

interface Props {
  clip: OwnClip;
  showsAvatars?: boolean;
}

/** How many heard one of the user's clips. Outside public groups, a tap lists them. */
export function HeardBy({ clip, showsAvatars }: Props) {
  const receipts = useReceiptPreview(clip);
  const isDirect = useConversationSelector(clip.conversationId, ({ type }) => type) === 'direct';
  const isPublic = useConversationSelector(
    clip.conversationId,
    (conversation) => conversation.isPublic,
  );
  // An id instead of a boolean, since a list reuses this component for other clips.
  const [openClipId, setOpenClipId] = useState<string | null>(null);
  if (!receipts?.recipientCount) return null;

  const label = formatReceipts(receipts, isDirect);
  const caption = (
    <Text
      variant="strip"
      tone={isPublic ? 'foregroundMuted' : 'foregroundPrimary'}
      tight
      numberOfLines={1}
      className="shrink"
    >
      {label}
    </Text>
  );
  if (isPublic) return <View className={LINE_CLASSES}>{caption}</View>;

  const listenerIds = receipts.items.filter(({ hasHeard }) => hasHeard).map(({ userId }) => userId);
  return (
    <>
      <BasePressable
        aria-label={label}
        onPress={() => setOpenClipId(clip.id)}
        className={LINE_CLASSES}
      >
        {showsAvatars && listenerIds.length > 0 && (
          <ListenerAvatars conversationId={clip.conversationId} listenerIds={listenerIds} />
        )}
        {caption}
      </BasePressable>
      <ReceiptSheet clip={clip} open={openClipId === clip.id} onClose={() => setOpenClipId(null)} />
    </>
  );
}

interface ListenerAvatarsProps {
  conversationId: string;
  listenerIds: string[];
}

function ListenerAvatars({ conversationId, listenerIds }: ListenerAvatarsProps) {
  const { data: members = [] } = useMembers(conversationId);
  return (
    <View className="flex-row pl-1.5">
      {members
        .filter(({ userId }) => listenerIds.includes(userId))
        .map(({ userId, displayName, avatarUrl }) => (
          <View key={userId} className="-ml-1.5 rounded-full border-2 border-surfaceBase">
            <Avatar name={displayName} url={avatarUrl} size={AVATAR_SIZE} />
          </View>
        ))}
    </View>
  );
}
