import { SOCKET, type MessageEventPayload, type Message } from '@farhail/protocol';
import type { Recipients } from '../domain/recipients';
import { listPushTargets, sendClipPush } from '../push/pushAlerts';
import type { Services } from '../services';
import { emitWithClip, usesClipFrames } from './clipFrames';
import type { ClientSocket } from './io';
import { getSessionRoom, getUserRoom } from './notifier';
import type { ClientConnection } from './connections';
import { getForegroundRoom, updateSpeakingAfterClip } from './speakingIndicator';

// By then a running app has answered a ping.
const WAIVED_RECEIPT_TIMEOUT_MS = SOCKET.pingIntervalMs + SOCKET.receiptTimeoutMs;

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
  const { id, conversationId, seq, kind } = message;
  if (kind === 'voice')
    deliverClip(services, message, listening.flatMap(services.connections.getByUser), clip);
  else emitMessage(services, listening.map(getUserRoom), message);
  emitMessage(services, quiet.map(getUserRoom), message);
  emitMessage(services, blocking.map(getUserRoom), { conversationId, seq, hidden: true });
  if (services.hasPeers) services.deliveredMessages.set(id, Date.parse(message.createdAt));
}

function emitMessage({ io }: Services, rooms: string[], payload: MessageEventPayload) {
  if (rooms.length) io.local.to(rooms).emit('message', payload);
}

function deliverClip(
  services: Services,
  message: Message,
  listeners: ClientConnection[],
  clip?: Buffer,
) {
  const { io, tasks } = services;
  const sentAt = performance.now();
  const waivedListeners: ClientConnection[] = [];
  const socketsWithClip: ClientSocket[] = [];
  const roomsWithoutClip: string[] = [];
  for (const listener of listeners) {
    const { socket, receipts } = listener;
    if (canSkipReceipt(socket) && receipts.consumeWaiver(sentAt, clip?.length))
      waivedListeners.push(listener);
    else if (receipts.expect(message.id, sentAt, clip?.length)) socketsWithClip.push(socket);
    else roomsWithoutClip.push(socket.id);
  }

  if (clip) {
    const waivedSockets = waivedListeners.map(({ socket }) => socket);
    emitWithClip(io, socketsWithClip, message, clip);
    emitWithClip(io, waivedSockets, { ...message, skipReceipt: true }, clip);
  }
  emitMessage(services, roomsWithoutClip, message);

  tasks.runAfter(SOCKET.receiptTimeoutMs, () => {
    const timedOut = listeners.filter(({ receipts }) => receipts.expire(message.id));
    return pushToSuspendedSessions(services, message, timedOut);
  });
  tasks.runAfter(WAIVED_RECEIPT_TIMEOUT_MS, () => {
    const timedOut = waivedListeners.filter(({ receipts }) => receipts.expireIfIdle(sentAt));
    return pushToSuspendedSessions(services, message, timedOut);
  });
}

/** A background app can be suspended at any time, so it confirms every clip. */
const canSkipReceipt = (socket: ClientSocket) =>
  usesClipFrames(socket) && socket.rooms.has(getForegroundRoom(socket));

/** A suspended phone's socket still looks open; only a timeout reveals the suspension. */
async function pushToSuspendedSessions(
  services: Services,
  { conversationId }: Message,
  timedOut: ClientConnection[],
) {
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
}

export const isConnectedLocally = ({ io }: Services, sessionId: string) =>
  io.sockets.adapter.rooms.has(getSessionRoom(sessionId));

/** Returns those of `sessionIds` that are connected to another server. */
async function findRemoteSessionIds({ io, hasPeers, log }: Services, sessionIds: string[]) {
  if (!hasPeers) return [];
  try {
    return (await io.serverSideEmitWithAck('whichAreConnected', sessionIds)).flat();
  } catch (error) {
    // A server that does not answer did not get the message either.
    log.warn({ err: error }, 'Another server did not answer `whichAreConnected`');
    return [];
  }
}

async function pushToOfflineSessions(
  services: Services,
  { conversationId }: Message,
  { listening }: Recipients,
) {
  const nonLocalSessionIds = (await listPushTargets(services.db, listening))
    .map(({ sessionId }) => sessionId)
    .filter((id) => !isConnectedLocally(services, id));
  if (!nonLocalSessionIds.length) return;
  const remoteSessionIds = new Set(await findRemoteSessionIds(services, nonLocalSessionIds));
  await sendClipPush(
    services,
    nonLocalSessionIds.filter((id) => !remoteSessionIds.has(id)),
    conversationId,
  );
}
