import { useClientSession } from '../../context/clientSession';
import { ConfirmSheet } from '../base';

/** Open while `clientIds` is not empty. */
export function DeleteUnsentSheet({
  clientIds,
  onClose,
}: {
  clientIds: string[];
  onClose: () => void;
}) {
  const { outbox } = useClientSession();
  return (
    <ConfirmSheet
      open={clientIds.length > 0}
      onClose={onClose}
      title={
        clientIds.length > 1
          ? `Delete ${clientIds.length} unsent messages?`
          : 'Delete this unsent message?'
      }
      message="This can’t be undone. Anything that has already reached Farhail stays in the chat."
      confirmLabel="Delete"
      onConfirm={() => clientIds.forEach((clientId) => outbox.remove(clientId))}
    />
  );
}
