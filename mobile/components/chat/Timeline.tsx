import { NetworkError, type LocalMessage } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useServices } from '../../context/services';
import { useNewestInView } from '../../hooks/useChat/useNewestInView';
import type { ChatTimeline } from '../../hooks/useChat/useJoinRows';
import { useTimelineTapGuard } from '../../hooks/useChat/useTimelineTapGuard';
import { useMemberCard } from '../../hooks/useMemberCard';
import { useOffline } from '../../hooks/useOffline';
import { isJoinRow } from '../../utils/chatRows';
import type { TimelineRow } from '../../utils/timelineRows';
import {
  EmptyState,
  ErrorLine,
  ErrorState,
  IconButton,
  SkeletonRows,
  Spinner,
  Text,
} from '../base';
import { TapGuardProvider } from '../base/TapGuard';
import { ListCell } from '../lists';
import { MemberCard } from '../members';
import { ClipSheet } from './ClipSheet';
import { DeleteUnsentSheet } from './DeleteUnsentSheet';
import { HistoryGap } from './HistoryGap';
import { JoinEntry } from './JoinEntry';
import { TimelineEntry } from './TimelineEntry';

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };

interface Props {
  conversation: Conversation;
  timeline: ChatTimeline;
  /** Follows the newest message. */
  footer: ReactElement | null;
}

export function Timeline(props: Props) {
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

function Messages({ conversation, timeline, footer }: Props) {
  const { rows, startIndex, newest, older, loadOlder, loadFrom } = timeline;
  const gapStatus = newest === 'loading' || newest === 'refreshing' ? 'loading' : timeline.gap;
  const { hostProps } = useServices();
  const { list, isScrolledBack, toEnd, onScroll, onResize } = useNewestInView(
    startIndex !== undefined,
  );
  const isTapGuarded = useTimelineTapGuard(rows, isScrolledBack);
  const [chosenClip, setChosenClip] = useState<LocalMessage | null>(null);
  const [doomed, setDoomed] = useState<LocalMessage | null>(null);
  const { openCard, openSenderCard, cardProps } = useMemberCard();

  const renderMessage = ({ key, gapSeq, ...row }: TimelineRow) => (
    <>
      {gapSeq !== undefined && <HistoryGap status={gapStatus} onLoad={() => loadFrom(gapSeq)} />}
      <TimelineEntry
        {...row}
        inGroup={conversation.type === 'group'}
        onMore={setChosenClip}
        onDelete={setDoomed}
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
          ListHeaderComponent={<OlderEdge {...timeline} />}
          ListFooterComponent={footer}
          maintainVisibleContentPosition={FROM_THE_BOTTOM}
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
        <View className="absolute bottom-3 right-2 rounded-full border border-line bg-panel shadow-md">
          <IconButton icon="keyboard-arrow-down" label="Go to the newest message" onPress={toEnd} />
        </View>
      )}
      <MemberCard {...cardProps} />
      <ClipSheet clip={chosenClip} onClose={() => setChosenClip(null)} />
      <DeleteUnsentSheet
        clientIds={doomed ? [doomed.clientId] : []}
        onClose={() => setDoomed(null)}
      />
    </View>
  );
}

/** Always the same height, so that the messages under it do not jump. */
function OlderEdge({ newest, older, hasOldest, reload, loadOlder }: ChatTimeline) {
  const isOffline = useOffline();
  const state = newest === 'ready' ? older : newest;
  return (
    <View className="min-h-11 justify-center px-4">
      {state === 'loading' && <Spinner label="Loading earlier messages" />}
      {state === 'failed' && isOffline && !hasOldest && (
        <Text variant="caption" tone="inkSoft" className="text-center">
          Earlier messages load when you’re connected.
        </Text>
      )}
      {state === 'failed' && !isOffline && (
        <ErrorLine
          message="Earlier messages didn’t load."
          onRetry={newest === 'ready' ? loadOlder : reload}
        />
      )}
    </View>
  );
}
