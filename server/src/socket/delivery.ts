import { SOCKET, type MessageEventPayload, type Message } from '@farhail/protocol';
import type { Recipients } from '../domain/recipients';
import { listPushTargets, sendClipPush } from '../push/pushAlerts';
import type { Services } from '../services';
import { emitWithClip } from './clipFrames';
import type { ClientSocket } from './io';
import { getSessionRoom, getUserRoom } from './notifier';
import type { ClientConnection } from './connections';
import { updateSpeakingAfterClip } from './speakingIndicator';

/** Sends a committed message to its recipients, on any server, and a push to those who are offline. */
export function deliverMessage(
  services: Services,
  message: Message,
  recipients: Recipients,
  bytes?: Buffer,
) {
  const { io, hasPeers, pushSender, tasks } = services;
  const clip = bytes && bytes.length <= SOCKET.listenerWindow.maxBytes ? bytes : undefined;
  if (hasPeers) io.serverSideEmit('deliver', message, recipients, clip?.toString('base64') ?? null);
  deliverLocally(services, message, recipients, clip);
  if (message.kind === 'voice') updateSpeakingAfterClip(services, message, recipients);
  if (pushSender && message.kind === 'voice')
    tasks.run(pushToOfflineSessions(services, message, recipients));
}

/** Sends a message to this server's sockets. Each form of it is encoded once. */
export function deliverLocally(
  services: Services,
  message: Message,
  { listening, quiet, blocking }: Recipients,
  clip?: Buffer,
) {
  const emitMessage = (rooms: string[], delivery: MessageEventPayload) =>
    rooms.length && services.io.local.to(rooms).emit('message', delivery);
  const { id, conversationId, seq, kind } = message;
  const listeners = listening.flatMap(services.connections.getByUser);
  const now = performance.now();
  const socketsWithClip: ClientSocket[] = [];
  const roomsWithoutClip = quiet.map(getUserRoom);
  for (const { socket, receipts } of listeners) {
    const fitsWindow = kind === 'voice' && receipts.expect(id, now, clip?.length);
    if (fitsWindow) socketsWithClip.push(socket);
    else roomsWithoutClip.push(socket.id);
  }
  if (clip) emitWithClip(services.io, socketsWithClip, message, clip);
  emitMessage(roomsWithoutClip, message);
  emitMessage(blocking.map(getUserRoom), { conversationId, seq, hidden: true });
  if (services.hasPeers) services.deliveredMessages.set(id, Date.parse(message.createdAt));
  if (kind === 'voice' && listeners.length) pushOnReceiptTimeout(services, message, listeners);
}

/** A suspended phone's socket still looks open; only the missing receipt reveals the suspension. */
function pushOnReceiptTimeout(
  services: Services,
  { id, conversationId }: Message,
  listeners: ClientConnection[],
) {
  services.tasks.after(SOCKET.receiptTimeoutMs, async () => {
    const timedOut = listeners.filter(({ receipts }) => receipts.expire(id));
    if (!services.pushSender) return;
    // A session that has reconnected since then is running, and syncs by itself.
    const hasReconnected = ({ socket, principal }: ClientConnection) =>
      socket.disconnected && isConnectedLocally(services, principal.sessionId);
    const suspended = timedOut.filter((connection) => !hasReconnected(connection));
    await sendClipPush(
      services,
      suspended.map(({ principal }) => principal.sessionId),
      conversationId,
    );
  });
}

export const isConnectedLocally = ({ io }: Services, sessionId: string) =>
  io.sockets.adapter.rooms.has(getSessionRoom(sessionId));

async function pushToOfflineSessions(
  services: Services,
  { conversationId }: Message,
  { listening }: Recipients,
) {
  const { db, io, hasPeers } = services;
  const nonLocalSessionIds = (await listPushTargets(db, listening))
    .map(({ sessionId }) => sessionId)
    .filter((id) => !isConnectedLocally(services, id));
  if (!nonLocalSessionIds.length) return;
  // If the other servers cannot be asked, they did not get the message either.
  const peerResponses = hasPeers
    ? await io.serverSideEmitWithAck('whichAreConnected', nonLocalSessionIds).catch(() => [])
    : [];
  const remoteSessionIds = new Set(peerResponses.flat());
  await sendClipPush(
    services,
    nonLocalSessionIds.filter((id) => !remoteSessionIds.has(id)),
    conversationId,
  );
}
