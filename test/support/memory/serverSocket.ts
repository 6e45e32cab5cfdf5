import { createHash } from 'node:crypto';
import {
  ApiError,
  HeardRequest,
  LocationUpdate,
  ReadPosition,
  SendRequest,
  SOCKET,
  UploadChunk,
  type ClientEvents,
  type Message,
} from '@farhail/protocol';
import type { MemoryServer } from './server';
import type { ServerSocket } from './serverState';

/** The server's end of one socket. Upload chunks are discarded when it closes. */
export function acceptSocket(server: MemoryServer, socket: ServerSocket) {
  const { userId, emit } = socket;
  const openClips = new Map<string, UploadChunk[]>();

  function assembleClip({ mediaKey, size = 0, sha256 }: Extract<SendRequest, { kind: 'voice' }>) {
    const file = Buffer.alloc(size);
    for (const { offset, bytes } of openClips.get(mediaKey) ?? [])
      Buffer.from(bytes).copy(file, offset);
    openClips.delete(mediaKey);
    if (createHash('sha256').update(file).digest('hex') === sha256)
      server.media.set(mediaKey, new Uint8Array(file));
  }

  function emitAck(message: Message) {
    const { clientId } = message;
    emit('ack', { clientId, message: server.getHistoryEntry(userId, message) as Message });
  }

  function handleSend(request: SendRequest) {
    const messages = server.listMessages(request.conversationId);
    const duplicate = messages.find(
      (message) => message.clientId === request.clientId && message.senderId === userId,
    );
    if (duplicate && server.isDeleted(duplicate))
      throw new ApiError('message_deleted', 'This message was deleted.');
    if (duplicate) return emitAck(duplicate);
    server.getMembership(request.conversationId, userId);
    if (request.kind === 'voice') assembleClip(request);
    if (
      'mediaKey' in request &&
      !(server.media.has(request.mediaKey) && server.slots.delete(request.mediaKey))
    )
      throw new ApiError('upload_incomplete', 'The upload did not finish.');
    const message = server.insertMessage(request.conversationId, userId, request);
    emitAck(message);
    server.deliverMessage(message);
  }

  const events: Partial<ClientEvents> = {
    send: (request) => handleSend(SendRequest.parse(request)),
    piece(chunk) {
      openClips.set(chunk.mediaKey, [
        ...(openClips.get(chunk.mediaKey) ?? []),
        UploadChunk.parse(chunk),
      ]);
      if (openClips.size > SOCKET.maxOpenClips) openClips.delete([...openClips.keys()][0]);
    },
    discard({ mediaKey }) {
      openClips.delete(mediaKey);
      server.slots.delete(mediaKey);
    },
    read(position) {
      const { conversationId, seq: requestedSeq = Infinity } = ReadPosition.parse(position);
      const { group, member } = server.getMembership(conversationId, userId);
      const previousSeq = server.readSeqs.get(conversationId + userId) ?? member.joinedSeq;
      const seq = Math.max(previousSeq, Math.min(requestedSeq, group.lastSeq));
      server.readSeqs.set(conversationId + userId, seq);
      for (const other of server.sockets)
        if (other.userId === userId && other !== socket)
          other.emit('read', { conversationId, seq });
    },
    heard(request) {
      const { messageIds } = HeardRequest.parse(request);
      const sessionCount = [...server.tokens.values()].filter((id) => id === userId).length;
      for (const [conversationId, { messages }] of server.groups) {
        const clips = messages.filter(({ id }) => messageIds.includes(id));
        for (const { id } of clips) server.receipts.add(id + userId);
        const seqs = clips.map(({ seq }) => seq);
        if (seqs.length && sessionCount > 1)
          server.createEmitter(userId)('heard', { conversationId, seqs });
      }
    },
    visibility: ({ visible }) => void (socket.isInBackground = !visible),
    'location.update': (update) => void LocationUpdate.parse(update),
    'map.open'({ subscriptionId }) {
      emit('location', {
        subscriptionId,
        details: [],
        positions: [],
        removed: [],
        isComplete: true,
      });
    },
    'member.speaking'(state) {
      const { members } = server.groups.get(state.conversationId)!;
      const isRecipient = (memberId: string) =>
        memberId !== userId &&
        members.has(memberId) &&
        !server.getBlockedIds(memberId).includes(userId);
      for (const other of server.sockets)
        if (isRecipient(other.userId) && !other.isInBackground)
          other.emit('member.speaking', { ...state, userId });
    },
  };

  /** Returns the error that the client is sent, if any. An invalid `payload` fails the test. */
  function handleEvent(name: keyof ClientEvents, payload): ApiError | undefined {
    try {
      events[name]?.(payload);
    } catch (error) {
      if (error instanceof ApiError) return error;
      throw error;
    }
  }

  server.sockets.add(socket);
  emit('welcome', {
    serverTime: server.getTimestamp(),
    user: server.accounts.get(userId)!,
    blockedIds: server.getBlockedIds(userId),
  });
  return { handleEvent, close: () => void server.sockets.delete(socket) };
}
