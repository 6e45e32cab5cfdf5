import { getConversationTitle } from '@farhail/core';
import type { QuickCall } from '@farhail/protocol';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useClientSession } from '../../context/clientSession';
import { useCalls } from '../../hooks/useCalls';
import { useConversation } from '../../hooks/useConversation';
import { announce } from '../../utils/announce';
import { joinAccessibilityLabel } from '../../utils/textFormat';
import { Avatar, Button, PulseRings, Sheet, TapGuard, Text } from '../base';

/** Renders over every screen. Swiping an incoming call away silences it without declining it. */
export function CallSheets() {
  const { calls } = useClientSession();
  const { incoming, outgoing } = useCalls();
  return (
    <>
      <Sheet
        untitled
        ignoresOutsideTap
        title="Outgoing call"
        open={!!outgoing}
        onClose={calls.hangUp}
      >
        {outgoing && <Outgoing call={outgoing} />}
      </Sheet>
      <Sheet
        untitled
        ignoresOutsideTap
        title="Incoming call"
        open={!!incoming}
        onClose={() => calls.state.getState().incoming.forEach(calls.ignore)}
      >
        {incoming && <Incoming key={incoming.id} call={incoming} />}
      </Sheet>
    </>
  );
}

function Incoming({ call }: { call: QuickCall }) {
  const { calls } = useClientSession();
  const { displayName, avatarUrl } = call.caller;
  return (
    <CallCard name={displayName} url={avatarUrl} status="is calling you" isRinging>
      <Button label="Answer" icon="call" onPress={() => calls.answer(call)} />
      <Button label="Decline" icon="call-end" kind="second" onPress={() => calls.decline(call)} />
    </CallCard>
  );
}

function Outgoing({ call: { conversationId, state } }: { call: QuickCall }) {
  const { calls } = useClientSession();
  const conversation = useConversation(conversationId);
  const peerProps = {
    name: conversation ? getConversationTitle(conversation) : '',
    url: conversation?.peer?.avatarUrl,
  };
  if (state === 'declined' || state === 'missed') {
    return (
      <CallCard
        {...peerProps}
        status={state === 'declined' ? 'declined your call' : 'didn’t answer'}
      >
        <Button label="Call again" icon="call" onPress={() => calls.placeCall(conversationId)} />
        <Button label="Back to Talk" kind="second" onPress={calls.hangUp} />
      </CallCard>
    );
  }
  return (
    <CallCard {...peerProps} status="Ringing…" isRinging>
      <Button label="Cancel" icon="call-end" kind="danger" onPress={calls.hangUp} />
    </CallCard>
  );
}

interface CardProps {
  name: string;
  url?: string | null;
  status: string;
  isRinging?: boolean;
  children: ReactNode;
}

function CallCard({ name, url, status, isRinging, children }: CardProps) {
  useEffect(() => announce(joinAccessibilityLabel(name, status)), [name, status]);
  return (
    <View className="px-6 pt-5">
      <View className="self-center">
        {isRinging && <PulseRings color="fillPrimary" />}
        <Avatar name={name} url={url} size={96} />
      </View>
      <Text role="heading" variant="lead" className="pt-5 text-center">
        {name}
      </Text>
      <Text tone="foregroundMuted" className="text-center">
        {status}
      </Text>
      <TapGuard resetKey={status}>
        <View className="gap-3 pt-6">{children}</View>
      </TapGuard>
    </View>
  );
}
