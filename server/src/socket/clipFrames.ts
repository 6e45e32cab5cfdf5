import type { Message } from '@farhail/protocol';
import type { ClientSocket, Io } from './io';

export const usesClipFrames = (socket: ClientSocket) => socket.handshake.auth.clipFrames === true;

/**
 * Sends `message` with its `clip` to `sockets`. A Socket.IO event with binary data takes two socket
 * writes, so a client that set `auth.clipFrames` gets both parts in one binary frame instead.
 */
export function emitWithClip(
  io: Io,
  sockets: ClientSocket[],
  message: Message & { skipReceipt?: true },
  clip: Buffer,
) {
  if (!sockets.length) return;
  const frame = Buffer.concat([Buffer.from(`${JSON.stringify(message)}\n`), clip]);
  const otherSocketIds: string[] = [];
  for (const socket of sockets) {
    if (usesClipFrames(socket)) socket.conn.send(frame);
    else otherSocketIds.push(socket.id);
  }
  if (otherSocketIds.length) io.local.to(otherSocketIds).emit('message', { ...message, clip });
}
