import type { LocalMessage } from '@farhail/core';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { useBanner, type Headline } from '../../hooks/useBanner';
import { useConversationSelector } from '../../hooks/useConversation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberCard } from '../../hooks/useMemberCard';
import { formatClipStatus } from '../../utils/playbackLabels';
import { isolateBidiText } from '../../utils/textFormat';
import { Avatar, Icon, IconButton, Button, Text, BasePressable, TapGuard } from '../base';
import { MemberCard } from '../members';

const SUMMARY_CLASS = 'flex-1 flex-row items-center';

interface Props {
  /** The conversation whose Chat is open. Its clips show only their sender. */
  openConversationId?: string;
  className?: string;
}

/** Talk's banner in one line, for the other screens. Hidden unless there is a clip or a pause. */
export function MiniPlayer(props: Props) {
  // Outside `PlayerBar`, so that the card stays open when the clip ends.
  const { openSenderCard, cardProps } = useMemberCard();
  return (
    <>
      <PlayerBar {...props} onOpenSender={openSenderCard} />
      <MemberCard {...cardProps} />
    </>
  );
}

function PlayerBar({
  openConversationId,
  className = '',
  onOpenSender,
}: Props & { onOpenSender: (clip: LocalMessage) => void }) {
  const { playback, scheduler } = useClientSession();
  const { clip, headline, isPaused, togglePause, skip } = useBanner(undefined);
  const phase = useStore(playback.state, (state) => state.phase);
  const navigateTo = useAppNavigation();
  // A saved voice outlives its conversation, without which there is no card.
  const hasConversation = useConversationSelector(clip?.conversationId, () => true);
  if (!clip && !isPaused) return null;
  return (
    <View className={`flex-row items-center bg-primaryContainer pr-1.5 ${className}`}>
      <TapGuard resetKey={!!clip}>
        {clip ? (
          <BasePressable
            aria-label={`About ${clip.senderName}, now playing`}
            disabled={!clip.senderId || !hasConversation}
            onPress={() => onOpenSender(clip)}
            className="ml-1.5 items-center justify-center"
          >
            <Avatar name={clip.senderName} url={clip.senderAvatarUrl} size={28} />
          </BasePressable>
        ) : (
          <View className="ml-1.5 w-11 items-center">
            <Icon name={headline.icon} size={20} tone="foregroundPrimary" />
          </View>
        )}
        {clip && clip.conversationId === openConversationId ? (
          <View className={SUMMARY_CLASS}>
            <Summary
              title={clip.senderName}
              detail={isPaused ? 'Paused' : formatClipStatus(clip, scheduler.serverNow(), phase)}
            />
          </View>
        ) : (
          <BasePressable
            accessibilityHint={clip ? 'Opens its chat' : 'Opens Talk'}
            onPress={() => (clip ? navigateTo.chat(clip.conversationId) : navigateTo.talk())}
            className={SUMMARY_CLASS}
          >
            <Summary {...headline} />
          </BasePressable>
        )}
        {clip && skip ? (
          <>
            <IconButton
              icon={isPaused ? 'play-arrow' : 'pause'}
              label={isPaused ? 'Resume' : 'Pause'}
              tone="foregroundPrimary"
              onPress={togglePause}
            />
            <IconButton icon="skip-next" label="Skip" tone="foregroundPrimary" onPress={skip} />
          </>
        ) : (
          <Button label="Resume" kind="link" size="row" onPress={togglePause} />
        )}
      </TapGuard>
    </View>
  );
}

function Summary({ title, detail }: Omit<Headline, 'icon'>) {
  return (
    <Text
      variant="second"
      tone="foregroundMuted"
      tight
      numberOfLines={1}
      className="flex-1 text-left"
    >
      <Text variant="label" tight>
        {isolateBidiText(title)}
      </Text>
      {` · ${detail}`}
    </Text>
  );
}
