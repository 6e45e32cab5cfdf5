import { ReadPosition, SendRequest } from '@farhail/protocol';
import { z } from 'zod';
import { requireMember } from '../../domain/memberAccess';
import { advanceReadPosition } from '../../domain/history';
import { finalizeUpload, getInspector } from '../../domain/media/finalizeUpload';
import { findDuplicateMessage, storeMessage } from '../../domain/storeMessage';
import type { Services } from '../../services';
import { deliverMessage } from '../delivery';
import { getUserRoom } from '../notifier';
import type { ClientConnection } from '../connections';
import { createEventHandler, type EventHandler, type Topic } from '../topic';

/** Extracts the `clientId` for an `ack`, even from an invalid request. */
const AckClientId = z.object({ clientId: z.string().max(100) }).catch({ clientId: '' });

/** Stores a clip that arrived in chunks and returns its slot. A clip sent by `PUT` is already stored. */
async function storeClip(
  request: Extract<SendRequest, { kind: 'voice' }>,
  { chunkAssembler, principal }: ClientConnection,
  services: Services,
) {
  try {
    const upload = await chunkAssembler.assemble(request);
    if (!upload) return undefined;
    const inspect = getInspector(upload.slot.kind, request.loudness);
    return await finalizeUpload(services, upload.slot, upload.bytes, inspect);
  } catch (error) {
    // A duplicate `send` returns the first message, even if its own upload failed.
    const { duplicate } = await findDuplicateMessage(services, principal.userId, request.clientId);
    if (!duplicate) throw error;
    return undefined;
  }
}

const handleSendRequest = createEventHandler(
  { schema: SendRequest, rate: 'sends', queue: 'sends' },
  async (request, connection, services) => {
    const { userId } = connection.principal;
    const slot =
      request.kind === 'voice' ? await storeClip(request, connection, services) : undefined;
    const { message, recipients } = await storeMessage(services, userId, request);
    connection.socket.emit('ack', { clientId: request.clientId, message });
    if (recipients) deliverMessage(services, message, recipients, slot?.clip);
  },
);

const handleSend: EventHandler = async (payload, connection, services) => {
  const { error } = await handleSendRequest(payload, connection, services);
  if (error) connection.socket.emit('ack', { ...AckClientId.parse(payload), error });
  return { error };
};

const handleRead = createEventHandler(
  { schema: ReadPosition },
  async ({ conversationId, seq }, { principal, socket }, { db }) => {
    const readSeq = await advanceReadPosition(
      db,
      await requireMember(db, conversationId, principal.userId),
      seq,
    );
    socket.to(getUserRoom(principal.userId)).emit('read', { conversationId, seq: readSeq });
  },
);

export const messageTopic: Topic = { events: { send: handleSend, read: handleRead } };
