import { READ_ONLY_REASON, type Conversation } from '@farhail/protocol';
import { View } from 'react-native';
import { useMicrophoneDenied } from '../../hooks/usePushToTalk';
import { useTalkCaption } from '../../hooks/useTalkCaption';
import { Icon, Text } from '../base';
import { MicrophoneDenied } from './MicrophoneDenied';

interface Props {
  conversation: Conversation;
  narrow?: boolean;
}

/** The talk button's status, or the reason why it is disabled. */
export function HoldCaption({ conversation: { id, canSend }, narrow }: Props) {
  const isDenied = useMicrophoneDenied();
  const { text, tone, icon } = useTalkCaption(id);
  if (!canSend) {
    return (
      <Text variant="second" tone="foregroundMuted" tight className="px-4 text-center">
        {READ_ONLY_REASON}
      </Text>
    );
  }
  if (isDenied) return <MicrophoneDenied stacked={narrow} />;
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text
        variant="rowTitle"
        tone={tone}
        tight
        numberOfLines={narrow ? 2 : 1}
        // Android supports `middle` only on a single line.
        ellipsizeMode={narrow ? 'tail' : 'middle'}
        className={`shrink ${narrow ? 'text-right' : ''}`}
      >
        {text}
      </Text>
    </View>
  );
}
