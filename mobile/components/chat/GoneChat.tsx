import type { Outgoing } from '@farhail/core';
import { useState } from 'react';
import { useGoTo } from '../../hooks/useGoTo';
import { counted } from '../../utils/words';
import { EmptyState, Pill, Screen } from '../base';
import { DeleteUnsentSheet } from './DeleteUnsentSheet';

export function GoneChat({ unsent }: { unsent: Outgoing[] }) {
  const goTo = useGoTo();
  const [doomed, setDoomed] = useState<string[]>([]);
  return (
    <Screen back title="Chat">
      <EmptyState
        icon="speaker-notes-off"
        title="You’re no longer in this conversation"
        message="You left or were removed, or the group was deleted."
      >
        <Pill label="Back to conversations" onPress={goTo.conversations} />
        {unsent.length > 0 && (
          <Pill
            label={`Delete ${counted(unsent.length, 'unsent message')}`}
            kind="second"
            onPress={() => setDoomed(unsent.map(({ clientId }) => clientId))}
          />
        )}
      </EmptyState>
      <DeleteUnsentSheet clientIds={doomed} onClose={() => setDoomed([])} />
    </Screen>
  );
}
