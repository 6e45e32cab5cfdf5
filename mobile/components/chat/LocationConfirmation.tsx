import { isRoughFix, type OwnFix } from '@farhail/core';
import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { useConversation } from '../../hooks/useConversation';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { formatPublicGroupWarning, formatRoughPosition } from '../../utils/mapLabels';
import { InlineError, Icon, Button, Spinner, Text } from '../base';

interface Props {
  conversationId: string;
  onClose: () => void;
}

function formatFixStatus(fix: OwnFix | null) {
  if (!fix) return 'Waiting for your position';
  return isRoughFix(fix) ? formatRoughPosition(fix) : 'Position found';
}

/** A sheet's content. Send is disabled until there is a fix, so closing leaves nothing pending. */
export function LocationConfirmation({ conversationId, onClose }: Props) {
  const { outbox } = useClientSession();
  const conversation = useConversation(conversationId);
  const { fix, errorMessage, retry } = useCurrentFix();

  async function sendLocation() {
    if (!fix) return;
    await outbox.addLocation(conversationId, fix);
    onClose();
  }

  return (
    <View className="gap-3 px-6">
      <Text tone="foregroundMuted" className="text-center">
        {conversation?.isPublic && `${formatPublicGroupWarning(conversation)} `}
        Your position is sent once, and stays in the chat.
      </Text>
      <View className="mb-1 min-h-12 justify-center rounded-lg bg-surfaceCard p-3">
        {errorMessage ? (
          <InlineError message={errorMessage} onRetry={retry} />
        ) : (
          <View aria-live="polite" className="flex-row items-center justify-center gap-2">
            {fix ? (
              <Icon name="place" tone="foregroundPrimary" />
            ) : (
              <Spinner tone="foregroundPrimary" />
            )}
            <Text variant="second" className="shrink">
              {formatFixStatus(fix)}
            </Text>
          </View>
        )}
      </View>
      <Button label="Send location" disabled={!fix} onPress={sendLocation} />
      <Button label="Cancel" kind="second" onPress={onClose} />
    </View>
  );
}
