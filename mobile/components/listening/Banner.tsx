import type { LocalMessage } from '@farhail/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useBanner, type Headline } from '../../hooks/useBanner';
import { useGoTo } from '../../hooks/useGoTo';
import { useWaitingClips } from '../../hooks/useWaitingClips';
import { Badge, Icon, Pill, Text, BasePressable, type IconName } from '../base';
import { QueueSheet } from './QueueSheet';
import { ClipTime, Waveform } from './Waveform';

/** What is playing, with the listener's controls. Its size and their places never change. */
export function Banner({ activeId }: { activeId?: string }) {
  const { clip, headline, isPaused, togglePause, skip, replayLast, reply, unmute } =
    useBanner(activeId);
  const goTo = useGoTo();
  return (
    <View
      role="region"
      aria-label={clip ? 'Now playing' : 'Listening'}
      className={`mx-4 rounded-[20px] border pt-1.5 ${clip ? 'border-mineEdge bg-mine' : 'border-tile bg-tile'}`}
    >
      <View className="flex-row items-center gap-2 px-3">
        {clip ? (
          <BasePressable
            accessibilityHint="Opens its chat"
            onPress={() => goTo.chat(clip.conversationId)}
            className="flex-1"
          >
            <Heading {...headline} isName />
          </BasePressable>
        ) : (
          <View className="flex-1">
            <Heading {...headline} isSilent={isPaused || !!unmute} />
          </View>
        )}
        {unmute && <Pill label="Unmute" size="row" onPress={unmute} />}
        <QueueBadge />
      </View>
      <View className="h-6 justify-center px-3">
        {clip ? <Progress clip={clip} /> : <View className="h-px bg-line" />}
      </View>
      <View className="flex-row px-1 pb-1.5">
        <Control icon="replay" label="Replay last" onPress={replayLast} />
        <Control
          icon={isPaused ? 'play-arrow' : 'pause'}
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={togglePause}
        />
        <Control icon="skip-next" label="Skip" onPress={skip} />
        <Control icon="reply" label="Reply" onPress={reply} />
      </View>
    </View>
  );
}

interface HeadingProps extends Headline {
  isSilent?: boolean;
  /** A name may be too long to shrink into the line, so it is cut off. */
  isName?: boolean;
}

function Heading({ icon, title, detail, isSilent, isName }: HeadingProps) {
  return (
    <View className="min-h-11 flex-row items-center gap-2.5">
      <Icon name={icon} tone={isSilent ? 'inkRed' : 'inkBlue'} />
      <View className="flex-1">
        <Text
          variant="rowTitle"
          tone={isSilent ? 'inkRed' : 'ink'}
          tight
          numberOfLines={1}
          adjustsFontSizeToFit={!isName}
          className="text-left"
        >
          {title}
        </Text>
        <Text
          variant="second"
          tone="inkSoft"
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

function Control({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress?: () => void;
}) {
  const tone = onPress ? 'inkBlue' : 'inkSoft';
  return (
    <BasePressable
      disabled={!onPress}
      onPress={() => onPress?.()}
      className={`flex-1 items-center justify-center rounded-2xl ${onPress ? '' : 'opacity-50'}`}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="tag" tone={tone} tight numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </BasePressable>
  );
}
