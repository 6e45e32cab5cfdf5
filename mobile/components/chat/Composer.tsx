import { READ_ONLY_REASON, type Conversation } from '@farhail/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { useDraft } from '../../hooks/useChat/useDraft';
import { useMicrophoneDenied } from '../../hooks/usePushToTalk';
import { useTapGuard } from '../../hooks/useTapGuard';
import { Counter, InlineError, FooterBar, IconButton, Input, Text } from '../base';
import { HoldButton, RecordingMeter, MicrophoneDenied } from '../hold';
import { AttachButton } from './AttachButton';

const COUNTER_THRESHOLD = 0.9;

export function Composer({ conversation }: { conversation: Conversation }) {
  return (
    <FooterBar>
      {conversation.canSend ? (
        <MessageInput conversationId={conversation.id} />
      ) : (
        <Text variant="second" tone="foregroundMuted" className="p-5 text-center">
          {READ_ONLY_REASON}
        </Text>
      )}
    </FooterBar>
  );
}

function MessageInput({ conversationId }: { conversationId: string }) {
  const { text, length, max, error, change, send } = useDraft(conversationId);
  const isDenied = useMicrophoneDenied();
  const [sendCount, setSendCount] = useState(0);
  // The talk button replaces Send, so it would get the second tap of a double tap.
  const isTapGuarded = useTapGuard(sendCount);

  function sendText() {
    setSendCount(sendCount + 1);
    return send();
  }

  return (
    <View className="gap-1 p-2">
      {isDenied && <MicrophoneDenied />}
      {(length >= max * COUNTER_THRESHOLD || !!error) && (
        <View className="flex-row items-center justify-end gap-3 px-2 pb-1">
          <InlineError message={error} className="flex-1" />
          <Counter count={length} max={max} />
        </View>
      )}
      <View className="flex-row items-end gap-1.5">
        <AttachButton conversationId={conversationId} />
        <View className="flex-1">
          <Input
            multiline
            aria-label="Message"
            aria-invalid={!!error}
            placeholder="Message"
            value={text}
            onChangeText={change}
            className="max-h-32 min-h-11 rounded-[22px] border border-divider bg-surfaceInput px-4 py-[11px] focus:border-foregroundPrimary"
          />
          {/* Over the field and not in its place, so that an open keyboard stays and the button with it. */}
          <RecordingMeter className="absolute inset-0" />
        </View>
        {length ? (
          <IconButton filled icon="send" label="Send" disabled={!!error} onPress={sendText} />
        ) : (
          <View aria-disabled={isTapGuarded} pointerEvents={isTapGuarded ? 'none' : 'auto'}>
            <HoldButton atEdge conversationId={conversationId} size={44} />
          </View>
        )}
      </View>
    </View>
  );
}
