import type { Outgoing } from '@farhail/core';
import { useState } from 'react';
import { counted } from '../../utils/words';
import { Button } from '../base';
import { UnavailableGroup } from '../groups';
import { DeleteUnsentSheet } from './DeleteUnsentSheet';

export function UnavailableChat({ unsent }: { unsent: Outgoing[] }) {
  const [doomed, setDoomed] = useState<string[]>([]);
  return (
    <UnavailableGroup title="Chat">
      {unsent.length > 0 && (
        <Button
          label={`Delete ${counted(unsent.length, 'unsent message')}`}
          kind="second"
          onPress={() => setDoomed(unsent.map(({ clientId }) => clientId))}
        />
      )}
      <DeleteUnsentSheet clientIds={doomed} onClose={() => setDoomed([])} />
    </UnavailableGroup>
  );
}
