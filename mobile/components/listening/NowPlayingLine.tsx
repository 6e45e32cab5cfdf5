import { View } from 'react-native';
import { useStore } from 'zustand';
import { useClientSession } from '../../context/clientSession';
import { useBanner, type Headline } from '../../hooks/useBanner';
import { useGoTo } from '../../hooks/useGoTo';
import { formatClipStatus } from '../../utils/playbackLabels';
import { isolated } from '../../utils/words';
import { Icon, IconButton, Pill, Text, BasePressable, TapGuard } from '../base';

const SUMMARY_CLASS = 'flex-1 flex-row items-center gap-2.5 pl-4';

interface Props {
  /** The conversation whose Chat is open. Its clips show only their sender. */
  openConversationId?: string;
  className?: string;
}

/** Talk's banner in one line, for the other screens. Hidden unless there is a clip or a pause. */
export function NowPlayingLine({ openConversationId, className = '' }: Props) {
  const { playback, scheduler } = useClientSession();
  const { clip, headline, isPaused, togglePause, skip } = useBanner(undefined);
  const phase = useStore(playback.state, (state) => state.phase);
  const goTo = useGoTo();
  if (!clip && !isPaused) return null;
  return (
    <View className={`flex-row items-center bg-mine pr-1.5 ${className}`}>
      <TapGuard resetKey={!!clip}>
        {clip && clip.conversationId === openConversationId ? (
          <View className={SUMMARY_CLASS}>
            <Summary
              icon={headline.icon}
              title={clip.senderName}
              detail={isPaused ? 'Paused' : formatClipStatus(clip, scheduler.serverNow(), phase)}
            />
          </View>
        ) : (
          <BasePressable
            accessibilityHint={clip ? 'Opens its chat' : 'Opens Talk'}
            onPress={() => (clip ? goTo.chat(clip.conversationId) : goTo.talk())}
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
              tone="inkBlue"
              onPress={togglePause}
            />
            <IconButton icon="skip-next" label="Skip" tone="inkBlue" onPress={skip} />
          </>
        ) : (
          <Pill label="Resume" kind="link" size="row" onPress={togglePause} />
        )}
      </TapGuard>
    </View>
  );
}

function Summary({ icon, title, detail }: Headline) {
  return (
    <>
      <Icon name={icon} size={20} tone="inkBlue" />
      <Text variant="second" tone="inkSoft" tight numberOfLines={1} className="flex-1 text-left">
        <Text variant="label" tight>
          {isolated(title)}
        </Text>
        {` · ${detail}`}
      </Text>
    </>
  );
}
