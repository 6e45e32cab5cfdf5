import { View } from 'react-native';
import { useBanner } from '../../hooks/useBanner';
import { useGoTo } from '../../hooks/useGoTo';
import { isolated } from '../../utils/words';
import { Icon, IconButton, Pill, Text, BasePressable } from '../base';

interface Props {
  /** The conversation on screen, whose own bubbles show what is playing. */
  exceptId?: string;
  className?: string;
}

/** Talk's banner in one line, so that no voice is nameless and no pause is forgotten elsewhere. */
export function NowPlayingLine({ exceptId, className = '' }: Props) {
  const { clip, headline, isPaused, togglePause, skip } = useBanner(undefined);
  const goTo = useGoTo();
  if (clip ? clip.conversationId === exceptId : !isPaused) return null;
  return (
    <View className={`flex-row items-center bg-mine pr-1.5 ${className}`}>
      <BasePressable
        accessibilityHint={clip ? 'Opens its chat' : 'Opens Talk'}
        onPress={() => (clip ? goTo.chat(clip.conversationId) : goTo.talk())}
        className="flex-1 flex-row items-center gap-2.5 pl-4"
      >
        <Icon name={headline.icon} size={20} tone="inkBlue" />
        <Text variant="second" tone="inkSoft" tight numberOfLines={1} className="flex-1 text-left">
          <Text variant="label" tight>
            {isolated(headline.title)}
          </Text>
          {` · ${headline.detail}`}
        </Text>
      </BasePressable>
      {clip && skip ? (
        <IconButton icon="skip-next" label="Skip" tone="inkBlue" onPress={skip} />
      ) : (
        <Pill label="Resume" kind="link" size="row" onPress={togglePause} />
      )}
    </View>
  );
}
