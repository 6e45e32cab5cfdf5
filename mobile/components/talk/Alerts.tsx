import type { Outgoing } from '@farhail/core';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRadio } from '../../context/radio';
import { useGoTo } from '../../hooks/useGoTo';
import { useOffline } from '../../hooks/useOffline';
import { announce } from '../../utils/announce';
import { counted } from '../../utils/words';
import { Icon, Pill, Text, Touch, type IconName, type Tone } from '../base';

const countOf = (items: Outgoing[]) =>
  counted(
    items.length,
    items.every(({ content }) => content.kind === 'voice') ? 'clip' : 'message',
  );

/** What has not gone out or was not played, each leading to the chat that holds it. */
export function Alerts() {
  const { outbox, queue } = useRadio();
  const { items } = useStore(outbox.state);
  const isOffline = useOffline();
  const failed = items.filter((item) => item.failure);
  const unsent = items.filter((item) => !item.failure);
  const skipped = useStore(
    queue.state,
    useShallow(({ marks }) => ({
      count: Object.values(marks).reduce((sum, { overflowed }) => sum + overflowed, 0),
      firstId: Object.keys(marks).find((id) => marks[id]?.overflowed),
    })),
  );

  return (
    <View className="px-4">
      {failed[0] && (
        <Alert
          icon="error-outline"
          tone="inkRed"
          text={`${countOf(failed)} not sent`}
          conversationId={failed[0].conversationId}
        >
          <Pill label="Retry all" kind="second" size="row" onPress={outbox.retryAll} />
        </Alert>
      )}
      {isOffline && unsent[0] && (
        <Alert
          icon="schedule"
          tone="inkSoft"
          text={`${countOf(unsent)} waiting to send`}
          conversationId={unsent[0].conversationId}
        />
      )}
      {skipped.firstId !== undefined && (
        <Alert
          icon="history"
          tone="inkBlue"
          text={`${counted(skipped.count, 'older clip')} skipped`}
          conversationId={skipped.firstId}
        />
      )}
    </View>
  );
}

interface AlertProps {
  icon: IconName;
  tone: Tone;
  text: string;
  conversationId: string;
  children?: ReactNode;
}

function Alert({ icon, tone, text, conversationId, children }: AlertProps) {
  const goTo = useGoTo();
  useEffect(() => announce(text), [text]);
  return (
    <View className="flex-row items-center gap-2">
      <Touch
        accessibilityHint="Opens the chat"
        onPress={() => goTo.chat(conversationId)}
        className="flex-1 flex-row items-center pl-[15px]"
      >
        <Icon name={icon} size={20} tone={tone} />
        <Text variant="label" tone={tone} tight className="shrink pl-3 text-left">
          {text}
        </Text>
        <Icon name="chevron-right" size={20} tone={tone} />
      </Touch>
      {children}
    </View>
  );
}
