import { createHash } from 'node:crypto';
import { UploadChunk, ApiError, SendRequest, SOCKET, type ClientEvents } from '@farhail/protocol';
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

  function handleSend(request: SendRequest) {
    const messages = server.listMessages(request.conversationId);
    const duplicate = messages.find(
      (message) => message.clientId === request.clientId && message.senderId === userId,
    );
    if (duplicate && server.isDeleted(duplicate))
      throw new ApiError('message_deleted', 'This message was deleted.');
    if (duplicate) return duplicate;
    server.getMembership(request.conversationId, userId);
    if (request.kind === 'voice') assembleClip(request);
    if (
      'mediaKey' in request &&
      !(server.media.has(request.mediaKey) && server.slots.delete(request.mediaKey))
    )
      throw new ApiError('upload_incomplete', 'The upload did not finish.');
    return server.storeMessage(request.conversationId, userId, request);
  }

  const events: Partial<ClientEvents> = {
    send(request) {
      const { clientId } = request;
      try {
        const message = handleSend(SendRequest.parse(request));
        emit('ack', {
          clientId,
          message: { ...message, ...server.getHistoryEntry(userId, message) },
        });
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        emit('ack', { clientId, error: error.toErrorBody() });
      }
    },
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
    read({ conversationId, seq = server.groups.get(conversationId)!.lastSeq }) {
      server.readSeqs.set(conversationId + userId, seq);
      server.createEmitter(userId)('read', { conversationId, seq });
    },
    heard({ messageIds }) {
      for (const [conversationId, { messages }] of server.groups) {
        const clips = messages.filter(({ id }) => messageIds.includes(id));
        for (const { id } of clips) server.receipts.add(id + userId);
        const seqs = clips.map(({ seq }) => seq);
        if (seqs.length) server.createEmitter(userId)('heard', { conversationId, seqs });
      }
    },
    visibility() {},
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
      for (const memberId of server.groups.get(state.conversationId)!.members.keys())
        if (memberId !== userId)
          server.createEmitter(memberId)('member.speaking', { ...state, userId });
    },
  };

  server.sockets.add(socket);
  emit('welcome', {
    serverTime: server.getTimestamp(),
    user: server.accounts.get(userId)!,
    blockedIds: server.getBlockedIds(userId),
  });
  return { events, close: () => void server.sockets.delete(socket) };
}
