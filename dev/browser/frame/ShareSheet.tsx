import { Button, Text } from '@farhail/mobile/components/base';
import { Modal, View } from 'react-native';

/** Stand-in for the system share sheet. It is a modal, so that it covers the app's own sheets. */
export function ShareSheet({ text, onClose }: { text: string; onClose: () => void }) {
  async function copyText() {
    await navigator.clipboard.writeText(text);
    onClose();
  }

  return (
    <Modal transparent aria-label="Share sheet" onRequestClose={onClose}>
      <View className="flex-1 justify-end bg-scrim">
        <View className="gap-3 rounded-t-[20px] bg-surfaceRaised p-4">
          <Text role="heading" variant="header">
            Share
          </Text>
          <Text selectable className="rounded-xl bg-surfaceInput p-3">
            {text}
          </Text>
          <Text variant="second" tone="foregroundMuted">
            A phone would list its messaging apps here.
          </Text>
          <Button label="Copy" icon="content-copy" onPress={copyText} />
          <Button label="Close" kind="second" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}
