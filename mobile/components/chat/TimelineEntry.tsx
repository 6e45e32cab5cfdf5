import type { LocalMessage } from '@farhail/core';
import { SECOND, type Role } from '@farhail/protocol';
import { memo } from 'react';
import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useOffline } from '../../hooks/useOffline';
import { formatClockTime } from '../../utils/time';
import type { TimelineRow } from '../../utils/timelineRows';
import { joinAccessibilityLabel } from '../../utils/textFormat';
import { Avatar, BasePressable, Icon, IconButton, Button, Text } from '../base';
import { getRoleBadgeLabel, RoleBadge } from '../members';
import { HeardBy } from '../receipts';
import { BUBBLES } from './bubbles';
import { DaySeparator } from './DaySeparator';

// Longer than a normal send, so that Delete does not flash under every message.
const STALLED_SEND_DELAY_MS = 2 * SECOND;

interface Props extends Omit<TimelineRow, 'key'> {
  inGroup: boolean;
  senderRole?: Role;
  onMore: (message: LocalMessage) => void;
  onDelete: (message: LocalMessage) => void;
  onOpenSender: (message: LocalMessage) => void;
}

export const TimelineEntry = memo(function TimelineEntry(props: Props) {
  const { message, startsDay, endsRun } = props;
  const isOwn = message.senderId === useClientSession().userId;
  return (
    <View className={`px-3 ${endsRun ? 'pb-2.5' : 'pb-1'}`}>
      {startsDay && <DaySeparator timestamp={message.createdAt} />}
      {isOwn ? <OwnEntry {...props} /> : <OthersEntry {...props} />}
    </View>
  );
});

function OthersEntry(props: Props) {
  const { message, startsRun, endsRun, inGroup, onMore } = props;
  const Content = BUBBLES[message.kind];
  return (
    <>
      {inGroup && startsRun && <SenderHeading {...props} />}
      <View className={`items-start gap-1 ${inGroup ? 'ml-12' : 'ml-0'}`}>
        <View className="max-w-[85%]">
          <Content message={message} isOwn={false} onMore={onMore} />
        </View>
        {endsRun && <RunFooter message={message} />}
      </View>
    </>
  );
}

/** The avatar and name as one control. Its negative margin moves the bubble up beside the avatar. */
function SenderHeading({ message, senderRole, onOpenSender }: Props) {
  const { senderId, senderName, senderAvatarUrl } = message;
  return (
    <BasePressable
      // The role comes first, where a display name cannot imitate it.
      aria-label={joinAccessibilityLabel(getRoleBadgeLabel(senderRole), `About ${senderName}`)}
      disabled={!senderId}
      onPress={() => onOpenSender(message)}
      className="-mb-5 max-w-[90%] flex-row gap-3 self-start"
    >
      <Avatar name={senderName} url={senderAvatarUrl} size={40} />
      <View className="mb-6 min-h-5 shrink flex-row items-center gap-1.5">
        <Text
          variant="strip"
          tone="foregroundMuted"
          numberOfLines={1}
          ellipsizeMode="middle"
          className="shrink"
        >
          {senderName}
        </Text>
        <RoleBadge role={senderRole} />
      </View>
    </BasePressable>
  );
}

function OwnEntry({ message, endsRun, onMore, onDelete }: Props) {
  const Content = BUBBLES[message.kind];
  return (
    <View className="items-end gap-1">
      <View className="w-full flex-row items-end justify-end">
        <DeliveryStatus message={message} />
        <View className="max-w-[85%]">
          <Content message={message} isOwn onMore={onMore} />
        </View>
      </View>
      {message.status === 'sent' ? (
        <View className="max-w-full flex-row items-center">
          {message.kind === 'voice' && <HeardBy clip={message} showsAvatars />}
          {endsRun && <RunFooter message={message} />}
        </View>
      ) : (
        <UnsentFooter
          key={message.clientId}
          message={message}
          endsRun={endsRun}
          onDelete={onDelete}
        />
      )}
    </View>
  );
}

function UnsentFooter({
  message,
  endsRun,
  onDelete,
}: Pick<Props, 'message' | 'endsRun' | 'onDelete'>) {
  const isOffline = useOffline();
  const isStalled = useHasElapsed(STALLED_SEND_DELAY_MS) || isOffline;
  const hasFailed = message.status === 'failed';
  // While it uploads, a photo or video has its own cancel button.
  const hasCancelButton = message.kind === 'photo' || message.kind === 'video';
  const showsDelete = hasFailed || (isStalled && !hasCancelButton);
  if (!showsDelete) return endsRun && <RunFooter message={message} />;
  return (
    <View className="w-full flex-row items-center justify-end gap-2">
      <Text
        variant="caption"
        tone={hasFailed ? 'foregroundError' : 'foregroundMuted'}
        className="shrink text-right"
      >
        {hasFailed ? `Not sent. ${message.failure}` : 'Sending'}
      </Text>
      <Button
        label="Delete"
        aria-label="Delete unsent message"
        kind="second"
        size="row"
        onPress={() => onDelete(message)}
      />
    </View>
  );
}

function DeliveryStatus({ message: { status, clientId } }: { message: LocalMessage }) {
  const { outbox } = useClientSession();
  if (status === 'failed') {
    return (
      <IconButton
        icon="refresh"
        label="Retry"
        tone="foregroundError"
        onPress={() => outbox.retry(clientId)}
      />
    );
  }
  const isSent = status === 'sent';
  return (
    <View accessible role="img" aria-label={isSent ? 'Sent' : 'Sending'} className="p-1.5">
      <Icon name={isSent ? 'check' : 'schedule'} size={16} tone="foregroundMuted" />
    </View>
  );
}

function RunFooter({ message }: { message: LocalMessage }) {
  return (
    <Text variant="caption" tone="foregroundMuted" className="px-1">
      {message.status === 'sending' ? 'Sending' : formatClockTime(message.createdAt)}
    </Text>
  );
}
