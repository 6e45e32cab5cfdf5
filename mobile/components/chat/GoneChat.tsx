import type { Outgoing } from '@farhail/core';
import { useState } from 'react';
import { counted } from '../../utils/words';
import { Pill } from '../base';
import { GroupGone } from '../groups';
import { DeleteUnsentSheet } from './DeleteUnsentSheet';

export function GoneChat({ unsent }: { unsent: Outgoing[] }) {
  const [doomed, setDoomed] = useState<string[]>([]);
  return (
    <GroupGone title="Chat">
      {unsent.length > 0 && (
        <Pill
          label={`Delete ${counted(unsent.length, 'unsent message')}`}
          kind="second"
          onPress={() => setDoomed(unsent.map(({ clientId }) => clientId))}
        />
      )}
      <DeleteUnsentSheet clientIds={doomed} onClose={() => setDoomed([])} />
    </GroupGone>
  );
}
