import type { LocalMessage } from '@farhail/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useBanner, type Headline } from '../../hooks/useBanner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberCard } from '../../hooks/useMemberCard';
import { useWaitingClips } from '../../hooks/useWaitingClips';
import { joinAccessibilityLabel } from '../../utils/textFormat';
import {
  Avatar,
  Badge,
  Icon,
  IconButton,
  Button,
  Text,
  BasePressable,
  type IconName,
} from '../base';
import { MemberCard } from '../members';
import { QueueSheet } from './QueueSheet';
import { ClipTime, Waveform } from './Waveform';

/** The current clip and the playback controls. Its size and the controls' positions are fixed. */
export function Banner({ activeId }: { activeId?: string }) {
  const { clip, headline, isPaused, togglePause, skip, replayLast, reply, unmute } =
    useBanner(activeId);
  const navigateTo = useAppNavigation();
  const { openSenderCard, cardProps } = useMemberCard();
  return (
    <View
      role="region"
      aria-label={clip ? 'Now playing' : 'Listening'}
      className={`mx-4 rounded-[20px] border pt-1.5 ${clip ? 'border-primaryOutline bg-primaryContainer' : 'border-surfaceCard bg-surfaceCard'}`}
    >
      <View className="flex-row items-center gap-2 px-3">
        {clip ? (
          <BasePressable
            aria-label={joinAccessibilityLabel(
              `About ${clip.senderName}`,
              headline.title,
              headline.detail,
            )}
            onPress={() => openSenderCard(clip)}
            className="flex-1"
          >
            <Heading {...headline} clip={clip} />
          </BasePressable>
        ) : (
          <View className="flex-1">
            <Heading {...headline} isSilent={isPaused || !!unmute} />
          </View>
        )}
        {clip && clip.conversationId !== activeId && (
          <View className="-mx-2">
            <IconButton
              icon="chat-bubble-outline"
              label="Open this clip’s chat"
              tone="foregroundPrimary"
              onPress={() => navigateTo.chat(clip.conversationId)}
            />
          </View>
        )}
        {unmute && <Button label="Unmute" size="row" onPress={unmute} />}
        <QueueBadge />
      </View>
      <View className="h-6 justify-center px-3">
        {clip ? <Progress clip={clip} /> : <View className="h-px bg-divider" />}
      </View>
      <View className="flex-row pb-1.5 pl-1 pr-1.5">
        <Control icon="replay" label="Replay last" isWide onPress={replayLast} />
        <Control
          icon={isPaused ? 'play-arrow' : 'pause'}
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={togglePause}
        />
        <Control icon="skip-next" label="Skip" onPress={skip} />
        <ReplyButton {...reply} />
      </View>
      <MemberCard {...cardProps} />
    </View>
  );
}

interface HeadingProps extends Headline {
  isSilent?: boolean;
  /** With a clip, `title` is a name, which is truncated instead of scaled down. */
  clip?: LocalMessage;
}

function Heading({ icon, title, detail, isSilent, clip }: HeadingProps) {
  return (
    <View className="min-h-11 flex-row items-center gap-2.5">
      {clip ? (
        <SenderAvatar clip={clip} icon={icon} />
      ) : (
        <Icon name={icon} tone={isSilent ? 'foregroundError' : 'foregroundPrimary'} />
      )}
      <View className="flex-1">
        <Text
          variant="rowTitle"
          tone={isSilent ? 'foregroundError' : 'foreground'}
          tight
          numberOfLines={1}
          ellipsizeMode="middle"
          adjustsFontSizeToFit={!clip}
          className="text-left"
        >
          {title}
        </Text>
        <Text
          variant="second"
          tone="foregroundMuted"
          tight
          numberOfLines={1}
          ellipsizeMode="middle"
          className="text-left"
        >
          {detail}
        </Text>
      </View>
    </View>
  );
}

function SenderAvatar({ clip, icon }: { clip: LocalMessage; icon: IconName }) {
  return (
    <View>
      <Avatar name={clip.senderName} url={clip.senderAvatarUrl} size={36} />
      <View className="absolute -bottom-1 -right-1.5 rounded-full bg-primaryContainer p-px">
        <Icon name={icon} size={16} tone="foregroundPrimary" />
      </View>
    </View>
  );
}

function QueueBadge() {
  const count = useWaitingClips().length;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {count > 0 && (
        <BasePressable
          accessibilityHint="Opens the queue"
          onPress={() => setOpen(true)}
          className="justify-center"
        >
          <Badge kind="blue" value={`${count} waiting`} />
        </BasePressable>
      )}
      <QueueSheet open={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}

function Progress({ clip }: { clip: LocalMessage }) {
  const [width, setWidth] = useState(0);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Waveform clip={clip} isCurrent width={width} />
      </View>
      <ClipTime clip={clip} isCurrent />
    </View>
  );
}

/** Disabled without props. */
function ReplyButton({ title, onPress }: { title?: string; onPress?: () => void }) {
  const tone = title ? 'foregroundPrimary' : 'foregroundMuted';
  return (
    <BasePressable
      aria-label={title ? `Reply to ${title}` : 'Reply'}
      disabled={!title}
      onPress={onPress}
      className={`min-h-14 w-[38%] items-center justify-center rounded-[14px] border px-2 ${title ? 'border-primaryOutline bg-surfaceBase' : 'border-divider opacity-50'}`}
    >
      <View className="flex-row items-center gap-1">
        <Icon name="reply" tone={tone} />
        <Text variant="rowTitle" tone={tone} tight>
          Reply
        </Text>
      </View>
      {title !== undefined && (
        <Text
          variant="tag"
          tone="foregroundMuted"
          tight
          numberOfLines={1}
          ellipsizeMode="middle"
          className="max-w-full"
        >
          {title}
        </Text>
      )}
    </BasePressable>
  );
}

function Control({
  icon,
  label,
  isWide,
  onPress,
}: {
  icon: IconName;
  label: string;
  isWide?: boolean;
  onPress?: () => void;
}) {
  const tone = onPress ? 'foregroundPrimary' : 'foregroundMuted';
  return (
    <BasePressable
      disabled={!onPress}
      onPress={() => onPress?.()}
      className={`${isWide ? 'flex-[1.6]' : 'flex-[1.1]'} items-center justify-center rounded-2xl ${onPress ? '' : 'opacity-50'}`}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="tag" tone={tone} tight numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </BasePressable>
  );
}
