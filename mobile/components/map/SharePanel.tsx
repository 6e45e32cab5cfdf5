import { getConversationTitle } from '@farhail/core';
import { MINUTE, SHARING, type Conversation } from '@farhail/protocol';
import { View } from 'react-native';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useShareControl } from '../../hooks/useMapTalk/useShareControl';
import { shortSpan } from '../../utils/mapWords';
import { formatClockTime } from '../../utils/time';
import { isolated } from '../../utils/words';
import { ConfirmSheet, Pill, Segments, SwitchRow, Text } from '../base';

const DURATIONS = SHARING.minutes.map((value) => ({ value, label: shortSpan(value * MINUTE) }));

export function SharePanel({ conversation }: { conversation: Conversation }) {
  const { system } = useServices();
  const { share, minutes, isDenied, warning, toggle, choose } = useShareControl(conversation);
  const choice = useAction(choose);
  const whenOff = isDenied ? 'Location is blocked' : 'Off';
  return (
    <>
      <SwitchRow
        title="Share my location"
        detail={share ? `Until ${formatClockTime(share.expiresAt)}` : whenOff}
        value={!!share}
        onChange={isDenied ? system.openSettings : toggle}
      />
      <View className="px-4">
        {isDenied ? (
          <View className="flex-row items-center gap-3">
            <Text variant="second" tone="inkSoft" tight className="flex-1">
              To share, allow it in your settings.
            </Text>
            <Pill label="Open settings" size="row" onPress={system.openSettings} />
          </View>
        ) : (
          <Segments label="Share for" options={DURATIONS} value={minutes} onChange={choice.run} />
        )}
      </View>
      <ConfirmSheet
        {...warning}
        kind="main"
        title="Share in a public group?"
        message={`Anyone can join ${isolated(getConversationTitle(conversation))} and see where you are.`}
        confirmLabel={`Share for ${shortSpan(minutes * MINUTE)}`}
      />
    </>
  );
}
