import { Row, type RowProps } from '@farhail/mobile/components/base';
import { PUSH_TEXT } from '@farhail/protocol';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { BrowserPhone } from '../phone';
import { ShareSheet } from './ShareSheet';
import { SystemSettings } from './SystemSettings';

function Banner(props: RowProps) {
  return (
    <View className="mt-2 overflow-hidden rounded-[20px] border border-divider bg-surfaceRaised shadow-lg">
      <Row {...props} />
    </View>
  );
}

/** What a phone's system draws over an app. */
export function SystemLayer({ phone }: { phone: BrowserPhone }) {
  const { screen, speaker, push, shareSheet } = phone;
  const { text: sharedText } = useStore(shareSheet);
  const { showsSettings, isLocked } = useStore(screen);
  const { isBlocked } = useStore(speaker.state);
  const { alerts } = useStore(push.tray);
  // An app in front shows a call by itself, and the system only rings.
  const shown = alerts.filter(({ kind }) => kind !== 'call' || isLocked || showsSettings);
  return (
    <>
      {showsSettings && (
        <SystemSettings onLeave={() => screen.setState({ showsSettings: false })} />
      )}
      {sharedText !== null && (
        <ShareSheet text={sharedText} onClose={() => shareSheet.setState({ text: null })} />
      )}
      <View className="absolute inset-x-2 top-0">
        {isBlocked && (
          <Banner
            icon="volume-off"
            title="Tap to turn on sound"
            detail="The browser is holding it back."
            onPress={speaker.turnOn}
          />
        )}
        {shown.map((alert) => (
          <Banner
            key={alert.kind}
            icon="notifications"
            title={PUSH_TEXT[alert.kind].title}
            detail={PUSH_TEXT[alert.kind].body}
            onPress={() => push.tap(alert)}
          />
        ))}
      </View>
    </>
  );
}
