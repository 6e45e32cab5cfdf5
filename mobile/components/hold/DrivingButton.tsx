import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { usePushToTalkState, useMicrophoneDenied } from '../../hooks/usePushToTalk';
import { useHoldControl } from '../../hooks/useHoldControl';
import { useDrivingCaption, useTalkButtonLabel } from '../../hooks/useTalkCaption';
import { Icon, Text } from '../base';
import { CANCEL_ZONE_Y, CancelTarget } from './CancelTarget';
import { BUTTON_VARIANTS } from './HoldButton';
import { HoldCaption } from './HoldCaption';
import { RecordingMeter } from './RecordingMeter';

// A longer title could wrap inside a word on a narrow phone, so it gets a smaller size.
const MAX_DISPLAY_TITLE_LENGTH = 12;
const SHAPE_CLASSES = 'w-full flex-1 items-center justify-center gap-1 rounded-[28px] px-4';

interface Props {
  conversation: Conversation;
}

/** A talk button that fills its parent and shows its destination in large type. */
export function DrivingButton({ conversation }: Props) {
  const isDenied = useMicrophoneDenied();
  if (conversation.canSend && !isDenied) return <EnabledButton conversation={conversation} />;
  const { backgroundClass, icon, tone } = BUTTON_VARIANTS.off;
  return (
    <View className={`${SHAPE_CLASSES} ${backgroundClass}`}>
      <Icon name={icon} tone={tone} size={56} />
      <HoldCaption conversation={conversation} />
    </View>
  );
}

function EnabledButton({ conversation }: Props) {
  const { phase } = usePushToTalkState();
  const { gesture, buttonProps } = useHoldControl(conversation.id, CANCEL_ZONE_Y);
  const label = useTalkButtonLabel(conversation.id);
  const caption = useDrivingCaption(conversation.id);
  const title = getConversationTitle(conversation);
  const titleVariant = title.length > MAX_DISPLAY_TITLE_LENGTH ? 'lead' : 'display';
  const isRecording = phase === 'recording';
  const { backgroundClass, icon, tone } = BUTTON_VARIANTS[isRecording ? 'live' : 'ready'];

  return (
    <View className="flex-1 items-center">
      <GestureDetector gesture={gesture}>
        <Pressable
          role="button"
          aria-label={label}
          className={`${SHAPE_CLASSES} ${backgroundClass} ${phase === 'opening' ? 'opacity-80' : 'opacity-100'}`}
          {...buttonProps}
        >
          <Icon name={caption.icon ?? icon} tone={tone} size={56} />
          <Text variant="title" tone={tone} tight>
            {caption.text}
          </Text>
          <Text variant={titleVariant} tone={tone} tight numberOfLines={2} className="text-center">
            {title}
          </Text>
        </Pressable>
      </GestureDetector>
      <RecordingMeter className="absolute -top-[68px] h-[50px] w-[204px]" />
      {isRecording && <CancelTarget />}
    </View>
  );
}
