import { NetworkError, type LocalMessage } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useServices } from '../../context/services';
import { useAutoScroll } from '../../hooks/useChat/useAutoScroll';
import type { ChatTimeline } from '../../hooks/useChat/useJoinRows';
import { useTimelineTapGuard } from '../../hooks/useChat/useTimelineTapGuard';
import { useSelectedItem } from '../../hooks/useSelectedItem';
import { useMemberCard } from '../../hooks/useMemberCard';
import { useMemberRoles } from '../../hooks/useMemberRoles';
import { useOffline } from '../../hooks/useOffline';
import { isJoinRow } from '../../utils/chatRows';
import type { TimelineRow } from '../../utils/timelineRows';
import {
  EmptyState,
  InlineError,
  ErrorState,
  IconButton,
  SkeletonRows,
  Spinner,
  Text,
} from '../base';
import { TapGuardProvider } from '../base/TapGuard';
import { ListCell } from '../lists';
import { MemberCard } from '../members';
import { DeleteUnsentSheet } from './DeleteUnsentSheet';
import { HistoryGap } from './HistoryGap';
import { JoinEntry } from './JoinEntry';
import { MessageSheet } from './MessageSheet';
import { TimelineEntry } from './TimelineEntry';

const SCROLL_POSITION_OPTIONS = { startRenderingFromBottom: true };

interface Props {
  conversation: Conversation;
  timeline: ChatTimeline;
  /** Follows the newest message. */
  footer: ReactElement | null;
}

interface ContentProps extends Props, Omit<ReturnType<typeof useMemberCard>, 'cardProps'> {
  openMessageSheet: (message: LocalMessage) => void;
}

/** The sheets are outside the list, which unmounts when an action removes its last message. */
export function Timeline(props: Props) {
  const { conversation, timeline } = props;
  const { cardProps, ...cardOpeners } = useMemberCard();
  const messages = timeline.rows.flatMap((row) => (isJoinRow(row) ? [] : row.message));
  const { selected: selectedMessage, open, close } = useSelectedItem(messages);
  const openMessageSheet = useCallback(({ id }: LocalMessage) => open(id), [open]);
  return (
    <>
      <TimelineContent {...props} {...cardOpeners} openMessageSheet={openMessageSheet} />
      <MemberCard {...cardProps} />
      <MessageSheet conversation={conversation} message={selectedMessage} onClose={close} />
    </>
  );
}

function TimelineContent(props: ContentProps) {
  const { conversation, timeline, footer } = props;
  const hasSeekFailed = timeline.seekStatus === 'failed';
  if (timeline.seekStatus === 'loading') return <SkeletonRows />;
  if (timeline.rows.length && !hasSeekFailed) return <Messages {...props} />;
  if (timeline.newest === 'loading') return <SkeletonRows />;
  if (timeline.newest === 'failed' || hasSeekFailed) {
    return (
      <ErrorState
        title="Messages didn’t load"
        error={new NetworkError()}
        onRetry={timeline.reload}
      />
    );
  }
  if (footer)
    return <ScrollView contentContainerClassName="grow justify-end pt-3">{footer}</ScrollView>;
  return (
    <EmptyState
      icon="mic"
      title="No messages yet"
      message={
        conversation.canSend
          ? 'Hold the microphone to send the first clip.'
          : 'Nothing was said in this chat.'
      }
    />
  );
}

function Messages(props: ContentProps) {
  const { conversation, timeline, footer, openCard, openSenderCard, openMessageSheet } = props;
  const { rows, startIndex, newest, older, loadOlder, loadFrom } = timeline;
  const gapStatus = newest === 'loading' || newest === 'refreshing' ? 'loading' : timeline.gap;
  const { hostProps } = useServices();
  const { list, isScrolledBack, scrollToNewest, onScroll, onResize } = useAutoScroll(
    startIndex !== undefined,
  );
  const isTapGuarded = useTimelineTapGuard(rows, isScrolledBack);
  const [unsentToDelete, setUnsentToDelete] = useState<LocalMessage | null>(null);
  const getRole = useMemberRoles(conversation);

  const renderMessage = ({ key, gapSeq, ...row }: TimelineRow) => (
    <>
      {gapSeq !== undefined && <HistoryGap status={gapStatus} onLoad={() => loadFrom(gapSeq)} />}
      <TimelineEntry
        {...row}
        inGroup={conversation.type === 'group'}
        senderRole={getRole(row.message.senderId)}
        onMore={openMessageSheet}
        onDelete={setUnsentToDelete}
        onOpenSender={openSenderCard}
      />
    </>
  );

  return (
    <View className="flex-1" onLayout={onResize}>
      <TapGuardProvider isActive={isTapGuarded}>
        <FlashList
          CellRendererComponent={ListCell}
          ref={list}
          data={rows}
          initialScrollIndex={startIndex}
          keyExtractor={({ key }) => key}
          getItemType={(row) => (isJoinRow(row) ? 'join' : row.message.kind)}
          renderItem={({ item }) =>
            isJoinRow(item) ? (
              <JoinEntry row={item} onOpenCard={(person) => openCard(conversation.id, person)} />
            ) : (
              renderMessage(item)
            )
          }
          ListHeaderComponent={<OlderMessagesStatus {...timeline} />}
          ListFooterComponent={footer}
          maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
          onStartReached={older === 'more' ? loadOlder : undefined}
          onStartReachedThreshold={0.5}
          onScroll={onScroll}
          onContentSizeChange={onResize}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          {...hostProps?.timeline}
        />
      </TapGuardProvider>
      {isScrolledBack && (
        <View className="absolute bottom-3 right-2 rounded-full border border-divider bg-surfaceRaised shadow-md">
          <IconButton
            icon="keyboard-arrow-down"
            label="Go to the newest message"
            onPress={scrollToNewest}
          />
        </View>
      )}
      <DeleteUnsentSheet
        clientIds={unsentToDelete ? [unsentToDelete.clientId] : []}
        onClose={() => setUnsentToDelete(null)}
      />
    </View>
  );
}

/** Always the same height, so that the messages under it do not jump. */
function OlderMessagesStatus({ newest, older, hasOldest, reload, loadOlder }: ChatTimeline) {
  const isOffline = useOffline();
  const state = newest === 'ready' ? older : newest;
  return (
    <View className="min-h-11 justify-center px-4">
      {state === 'loading' && <Spinner label="Loading earlier messages" />}
      {state === 'failed' && isOffline && !hasOldest && (
        <Text variant="caption" tone="foregroundMuted" className="text-center">
          Earlier messages load when you’re connected.
        </Text>
      )}
      {state === 'failed' && !isOffline && (
        <InlineError
          message="Earlier messages didn’t load."
          onRetry={newest === 'ready' ? loadOlder : reload}
        />
      )}
    </View>
  );
}
