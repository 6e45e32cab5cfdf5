import { ReadPosition, SendRequest } from '@farhail/protocol';
import { z } from 'zod';
import { requireMember } from '../../domain/guard';
import { advanceReadPosition } from '../../domain/history';
import { copyStoredClip, finalizeClip, type ClipUpload } from '../../domain/media/finalizeClip';
import { discardSlot } from '../../domain/media/slots';
import { findDuplicateMessage, storeMessage } from '../../domain/storeMessage';
import type { Services } from '../../services';
import { deliverMessage } from '../delivery';
import { userRoom } from '../notifier';
import type { ClientConnection } from '../connections';
import { listener, type Listener, type Topic } from '../topic';

/** Extracts the `clientId` for an `ack`, even from an invalid request. */
const AckAddress = z.object({ clientId: z.string().max(100) }).catch({ clientId: '' });

/** Stores the request's clip and returns its slot, or undefined if it is already stored in final form. */
async function storeClip(
  request: Extract<SendRequest, { kind: 'voice' }>,
  { pieces, caller }: ClientConnection,
  services: Services,
) {
  const { mediaKey, loudness } = request;
  try {
    let upload: ClipUpload | null = await pieces.assemble(request);
    if (!upload && loudness) upload = await copyStoredClip(services, caller.userId, mediaKey);
    return upload ? await finalizeClip(services, upload, loudness) : undefined;
  } catch (error) {
    // A duplicate `send` returns the first message, even if its own upload failed.
    const { duplicate } = await findDuplicateMessage(services, caller.userId, request.clientId);
    if (!duplicate) throw error;
    return undefined;
  }
}

const handleSendRequest = listener(
  { schema: SendRequest, rate: 'sends', lane: 'sends' },
  async (request, connection, services) => {
    const { userId } = connection.caller;
    const slot =
      request.kind === 'voice' ? await storeClip(request, connection, services) : undefined;
    const storedRequest = { ...request, ...(slot && { mediaKey: slot.key }) };
    const { message, recipients } = await storeMessage(services, userId, storedRequest);
    connection.socket.emit('ack', { clientId: request.clientId, message });
    if (recipients) deliverMessage(services, message, recipients, slot?.clip);

    const wasCopied = request.kind === 'voice' && slot && slot.key !== request.mediaKey;
    if (wasCopied) services.tasks.run(discardSlot(services, request.mediaKey, userId));
  },
);

const send: Listener = async (payload, connection, services) => {
  const { error } = await handleSendRequest(payload, connection, services);
  if (error) connection.socket.emit('ack', { ...AckAddress.parse(payload), error });
  return { error };
};

const read = listener(
  { schema: ReadPosition },
  async ({ conversationId, seq }, { caller, socket }, { db }) => {
    const readSeq = await advanceReadPosition(
      db,
      await requireMember(db, conversationId, caller.userId),
      seq,
    );
    socket.to(userRoom(caller.userId)).emit('read', { conversationId, seq: readSeq });
  },
);

export const messageTopic: Topic = { events: { send, read } };
