import { DAY, SESSION_IDLE_TIMEOUT_MS, type SessionSummary } from '@farhail/protocol';
import { View } from 'react-native';
import { ConfirmSheet, FooterBar, Button, Row, Screen, Text } from '../components/base';
import { QueryBoundary, RowList } from '../components/lists';
import { useSignedInPhones } from '../hooks/useSignedInPhones';
import { formatDayLabel } from '../utils/time';

export function SignedInPhonesScreen() {
  const { request, phones, now, isConfirming, setConfirming, signOutOthers } = useSignedInPhones();
  return (
    <Screen back title="Signed-in phones">
      <QueryBoundary what="Phones" request={request}>
        <RowList
          data={phones}
          ListHeaderComponent={
            <Text variant="second" tone="foregroundMuted" className="px-4 pb-2 pt-4">
              A signed-in phone plays your groups and can talk as you. One that goes unused for{' '}
              {SESSION_IDLE_TIMEOUT_MS / DAY} days is signed out.
            </Text>
          }
          renderItem={({ item }) => <PhoneRow phone={item} now={now} />}
        />
        {phones.length > 1 && (
          <FooterBar>
            <View className="px-4 py-3">
              <Button label="Sign out other phones" onPress={() => setConfirming(true)} />
            </View>
          </FooterBar>
        )}
      </QueryBoundary>
      <ConfirmSheet
        open={isConfirming}
        onClose={() => setConfirming(false)}
        title="Sign out other phones?"
        message="They stop receiving clips and sharing your location at once. This phone stays signed in."
        confirmLabel="Sign them out"
        onConfirm={signOutOthers}
      />
    </Screen>
  );
}

function PhoneRow({ phone, now }: { phone: SessionSummary; now: number }) {
  const { deviceName, isCurrent, createdAt, lastUsedAt } = phone;
  return (
    <Row icon="smartphone" title={deviceName ?? 'Phone'}>
      <Text variant="second" tone={isCurrent ? 'foregroundSuccess' : 'foregroundMuted'}>
        {isCurrent ? 'This phone' : `Last used: ${formatDayLabel(lastUsedAt, now)}`}
      </Text>
      <Text variant="second" tone="foregroundMuted">
        Signed in: {formatDayLabel(createdAt, now)}
      </Text>
    </Row>
  );
}
