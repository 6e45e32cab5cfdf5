import type { Outgoing } from '@farhail/core';
import { useState } from 'react';
import { formatCount } from '../../utils/textFormat';
import { Button } from '../base';
import { UnavailableGroup } from '../groups';
import { DeleteUnsentSheet } from './DeleteUnsentSheet';

export function UnavailableChat({ unsent }: { unsent: Outgoing[] }) {
  const [clientIdsToDelete, setClientIdsToDelete] = useState<string[]>([]);
  return (
    <UnavailableGroup title="Chat">
      {unsent.length > 0 && (
        <Button
          label={`Delete ${formatCount(unsent.length, 'unsent message')}`}
          kind="second"
          onPress={() => setClientIdsToDelete(unsent.map(({ clientId }) => clientId))}
        />
      )}
      <DeleteUnsentSheet clientIds={clientIdsToDelete} onClose={() => setClientIdsToDelete([])} />
    </UnavailableGroup>
  );
}
