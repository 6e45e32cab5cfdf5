import { ReadPosition, SendRequest } from '@farhail/protocol';
import { z } from 'zod';
import { requireMember } from '../../domain/guard';
import { advanceReadMark } from '../../domain/history';
import { finalizeUpload } from '../../domain/media/finalizeUpload';
import { findEarlier, storeMessage } from '../../domain/storeMessage';
import type { Services } from '../../services';
import { deliver } from '../delivery';
import { userRoom } from '../notifier';
import type { ClientConnection } from '../connections';
import { listener, type Listener, type Topic } from '../topic';

/** As much as is needed to address an `ack`, however broken the rest may be. */
const Labelled = z.object({ clientId: z.string().max(100) }).catch({ clientId: '' });

/** Stores a clip that came in pieces, and returns it as stored. */
async function finalizeChunkedUpload(
  request: SendRequest,
  { pieces, caller }: ClientConnection,
  services: Services,
) {
  if (request.kind !== 'voice') return undefined;
  try {
    const whole = await pieces.assemble(request);
    return whole ? (await finalizeUpload(services, whole.slot, whole.bytes)).clip : undefined;
  } catch (error) {
    // A repeat gets the first message back, whatever became of its own upload.
    const { earlier } = await findEarlier(services, caller.userId, request.clientId);
    if (!earlier) throw error;
    return undefined;
  }
}

const accept = listener(
  { schema: SendRequest, rate: 'sends', lane: 'sends' },
  async (request, connection, services) => {
    const clip = await finalizeChunkedUpload(request, connection, services);
    const { message, audience } = await storeMessage(services, connection.caller.userId, request);
    connection.socket.emit('ack', { clientId: request.clientId, message });
    if (audience) deliver(services, message, audience, clip);
  },
);

const send: Listener = async (payload, connection, services) => {
  const { error } = await accept(payload, connection, services);
  if (error) connection.socket.emit('ack', { ...Labelled.parse(payload), error });
  return { error };
};

const read = listener(
  { schema: ReadPosition },
  async ({ conversationId, seq }, { caller, socket }, { db }) => {
    const readSeq = await advanceReadMark(
      db,
      await requireMember(db, conversationId, caller.userId),
      seq,
    );
    socket.to(userRoom(caller.userId)).emit('read', { conversationId, seq: readSeq });
  },
);

export const messageTopic: Topic = { events: { send, read } };
