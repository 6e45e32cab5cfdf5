import { SOCKET, type MessageEventPayload, type Message } from '@farhail/protocol';
import type { Recipients } from '../domain/recipients';
import { pushablePhones, soundTone } from '../push/tones';
import type { Services } from '../services';
import { emitWithClip } from './clipFrames';
import type { ClientSocket } from './io';
import { sessionRoom, userRoom } from './notifier';
import type { ClientConnection } from './connections';

/** Sends a committed message to its audience, wherever they are connected, and wakes those who are not. */
export function deliver(
  services: Services,
  message: Message,
  audience: Recipients,
  bytes?: Buffer,
) {
  const { io, hasPeers, pushSender, tasks } = services;
  const clip = bytes && bytes.length <= SOCKET.listenerWindow.maxBytes ? bytes : undefined;
  if (hasPeers) io.serverSideEmit('deliver', message, audience, clip?.toString('base64') ?? null);
  deliverHere(services, message, audience, clip);
  if (pushSender && message.kind === 'voice') tasks.run(wakeAbsent(services, message, audience));
}

/** Each of a message's three forms is one broadcast, and so is encoded once. */
export function deliverHere(
  services: Services,
  message: Message,
  { listening, quiet, blocking }: Recipients,
  clip?: Buffer,
) {
  const emit = (rooms: string[], delivery: MessageEventPayload) =>
    rooms.length && services.io.local.to(rooms).emit('message', delivery);
  const { id, conversationId, seq, kind } = message;
  const listeners = listening.flatMap(services.connections.of);
  const now = performance.now();
  const withClip: ClientSocket[] = [];
  const withoutClip = quiet.map(userRoom);
  for (const { socket, receipts } of listeners) {
    const hasRoom = kind === 'voice' && receipts.expect(id, now, clip?.length);
    if (hasRoom) withClip.push(socket);
    else withoutClip.push(socket.id);
  }
  if (clip) emitWithClip(services.io, withClip, message, clip);
  emit(withoutClip, message);
  emit(blocking.map(userRoom), { conversationId, seq, hidden: true });
  if (services.hasPeers) services.deliveredMessages.set(id, Date.parse(message.createdAt));
  if (kind === 'voice' && listeners.length) wakeLate(services, message, listeners);
}

/** A suspended phone's socket still looks open; only the missing receipt gives it away. */
function wakeLate(
  services: Services,
  { id, conversationId }: Message,
  listeners: ClientConnection[],
) {
  services.tasks.after(SOCKET.receiptTimeoutMs, async () => {
    const late = listeners.filter(({ receipts }) => receipts.expire(id));
    if (!services.pushSender) return;
    // A phone that has dialled again since then is awake, and catching up.
    const hasRedialled = ({ socket, caller }: ClientConnection) =>
      socket.disconnected && isConnectedHere(services, caller.sessionId);
    const asleep = late.filter((connection) => !hasRedialled(connection));
    await soundTone(
      services,
      asleep.map(({ caller }) => caller.sessionId),
      conversationId,
    );
  });
}

export const isConnectedHere = ({ io }: Services, sessionId: string) =>
  io.sockets.adapter.rooms.has(sessionRoom(sessionId));

async function wakeAbsent(
  services: Services,
  { conversationId }: Message,
  { listening }: Recipients,
) {
  const { db, io, hasPeers } = services;
  const notHere = (await pushablePhones(db, listening))
    .map(({ sessionId }) => sessionId)
    .filter((id) => !isConnectedHere(services, id));
  if (!notHere.length) return;
  // If the other servers cannot be asked, they did not get the message either.
  const answers = hasPeers
    ? await io.serverSideEmitWithAck('whichAreConnected', notHere).catch(() => [])
    : [];
  const elsewhere = new Set(answers.flat());
  await soundTone(
    services,
    notHere.filter((id) => !elsewhere.has(id)),
    conversationId,
  );
}
