import { getConversationTitle, type Outgoing } from '@farhail/core';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { useBypassedClips } from '../../hooks/useBypassedClips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLatestNotices } from '../../hooks/useLatestNotices';
import { useOffline } from '../../hooks/useOffline';
import { useSkippedClips } from '../../hooks/useSkippedClips';
import { announce } from '../../utils/announce';
import { summarizeNotice } from '../../utils/conversationLabels';
import { formatCount, joinWithSeparator, isolateBidiText } from '../../utils/textFormat';
import {
  Icon,
  IconButton,
  Button,
  Text,
  BasePressable,
  TapGuard,
  type IconName,
  type Tone,
} from '../base';

const formatItemCount = (items: Outgoing[]) =>
  formatCount(
    items.length,
    items.every(({ content }) => content.kind === 'voice') ? 'clip' : 'message',
  );

/** Lists unsent messages, unplayed clips and conversation notices. A tap opens the related chat. */
export function Alerts() {
  const { outbox } = useClientSession();
  const { items, corruptCount } = useStore(outbox.state);
  const isOffline = useOffline();
  const skipped = useSkippedClips();
  const bypassed = useBypassedClips();
  const noticeConversations = useLatestNotices();
  const navigateTo = useAppNavigation();
  const failed = items.filter((item) => item.failure);
  const unsent = items.filter((item) => !item.failure);
  const hasWaitingItems = isOffline && unsent.length > 0;
  // Changes whenever an alert appears or disappears, which moves the others.
  const layoutKey = [
    ...[failed.length, corruptCount, hasWaitingItems, bypassed.count, skipped.count].map(Boolean),
    ...noticeConversations.map(({ id }) => id),
  ].join();
  const openFirstChat = ([first]: Outgoing[]) => first && navigateTo.chat(first.conversationId);

  return (
    <View className="px-4">
      <TapGuard resetKey={layoutKey}>
        {failed.length > 0 && (
          <Alert
            icon="error-outline"
            tone="foregroundError"
            text={`${formatItemCount(failed)} not sent`}
            onPress={() => openFirstChat(failed)}
          >
            <Button label="Retry all" kind="second" size="row" onPress={outbox.retryAll} />
          </Alert>
        )}
        {corruptCount > 0 && (
          <Alert
            icon="error-outline"
            tone="foregroundError"
            text={`${formatCount(corruptCount, 'damaged message')} can’t be sent`}
          >
            <Button
              label="Delete"
              aria-label={`Delete ${formatCount(corruptCount, 'damaged message')}`}
              kind="second"
              size="row"
              onPress={outbox.deleteCorruptRecords}
            />
          </Alert>
        )}
        {hasWaitingItems && (
          <Alert
            icon="schedule"
            tone="foregroundMuted"
            text={`${formatItemCount(unsent)} waiting to send`}
            onPress={() => openFirstChat(unsent)}
          />
        )}
        {bypassed.count > 0 && (
          <Alert
            icon="cloud-off"
            tone="foregroundError"
            text={`${formatCount(bypassed.count, 'clip')} didn’t download`}
            onPress={bypassed.openFirstClip}
          >
            <IconButton
              icon="close"
              label="Dismiss download alert"
              tone="foregroundMuted"
              onPress={bypassed.dismissAlert}
            />
          </Alert>
        )}
        {skipped.count > 0 && (
          <Alert
            icon="history"
            tone="foregroundPrimary"
            text={`${formatCount(skipped.count, 'older clip')} skipped`}
            onPress={skipped.open}
          />
        )}
        {noticeConversations.map((conversation) => (
          <Alert
            key={conversation.id}
            icon={summarizeNotice(conversation.notice).icon}
            tone={
              conversation.notice.kind === 'missedCall' ? 'foregroundError' : 'foregroundPrimary'
            }
            text={joinWithSeparator(
              isolateBidiText(getConversationTitle(conversation)),
              summarizeNotice(conversation.notice).text,
            )}
            onPress={() => navigateTo.chat(conversation.id)}
          />
        ))}
      </TapGuard>
    </View>
  );
}

interface AlertProps {
  icon: IconName;
  tone: Tone;
  text: string;
  onPress?: () => void;
  children?: ReactNode;
}

function Alert({ icon, tone, text, onPress, children }: AlertProps) {
  useEffect(() => announce(text), [text]);
  const label = (
    <>
      <Icon name={icon} size={20} tone={tone} />
      <Text variant="label" tone={tone} tight className="shrink pl-2 text-left">
        {text}
      </Text>
    </>
  );
  return (
    <View className="flex-row items-center gap-1">
      {onPress ? (
        <BasePressable
          accessibilityHint="Opens the chat"
          onPress={onPress}
          className="flex-1 flex-row items-center pl-3"
        >
          {label}
          {!children && <Icon name="chevron-right" size={20} tone={tone} />}
        </BasePressable>
      ) : (
        <View className="flex-1 flex-row items-center pl-3">{label}</View>
      )}
      {children}
    </View>
  );
}
