import { MINUTE, SHARING, type Conversation } from '@farhail/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { useShareControl } from '../../hooks/useMapTalk/useShareControl';
import { usePermissionRecovery } from '../../hooks/usePermissionRecovery';
import { formatPublicGroupWarning, formatShortDuration } from '../../utils/mapLabels';
import { ConfirmSheet, Button, SegmentedControl, SwitchRow, Text } from '../base';

const DURATIONS = SHARING.minutes.map((value) => ({
  value,
  label: formatShortDuration(value * MINUTE),
}));

export function SharePanel({ conversation }: { conversation: Conversation }) {
  const { locationTracker } = useClientSession();
  const recoverPermission = usePermissionRecovery(async () => {
    await locationTracker.requestPermission();
    return locationTracker.state.getState().permission;
  });
  const { isOn, isRemote, isDenied, status, minutes, warning, setSharing, selectDuration } =
    useShareControl(conversation);
  const needsPermission = isDenied && !isOn;
  return (
    <>
      <SwitchRow
        title="Share my location"
        detail={status}
        value={isOn}
        onChange={needsPermission ? recoverPermission : setSharing}
      />
      <View className="px-4">
        {isRemote && (
          <HintRow text="Sharing from another phone.">
            <Button
              label="Stop"
              aria-label="Stop sharing"
              kind="second"
              size="row"
              onPress={() => setSharing(false)}
            />
          </HintRow>
        )}
        {needsPermission && (
          <HintRow text="To share, allow it in your settings.">
            <Button label="Open settings" size="row" onPress={recoverPermission} />
          </HintRow>
        )}
        {!isRemote && !needsPermission && (
          <SegmentedControl
            label="Share for"
            options={DURATIONS}
            value={minutes}
            onChange={selectDuration}
          />
        )}
      </View>
      <ConfirmSheet
        {...warning}
        kind="main"
        title="Share in a public group?"
        message={formatPublicGroupWarning(conversation)}
        confirmLabel={`Share for ${formatShortDuration(minutes * MINUTE)}`}
      />
    </>
  );
}

function HintRow({ text, children }: { text: string; children: ReactNode }) {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="second" tone="foregroundMuted" tight className="flex-1">
        {text}
      </Text>
      {children}
    </View>
  );
}
