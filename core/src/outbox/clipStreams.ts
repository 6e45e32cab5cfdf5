import { CLIP, SOCKET } from '@farhail/protocol';
import type { Device } from '../device';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { NetworkError } from '../net/transport';
import { findChangedRanges } from './changedRanges';

/** One clip on its way to the server in pieces. It lives no longer than the socket it began on. */
export interface ClipStream {
  /** Bytes appended so far. */
  length(): number;
  append(bytes: Uint8Array): void;
  /** Sends whatever the finished file has that is new or changed. */
  complete(file: Uint8Array): void;
  /** Resolves with the mediaKey once every piece has left, so that `send` can follow at once. */
  flushed(): Promise<string>;
  isBroken(): boolean;
  /** After the server has answered `send`. */
  close(): void;
  discard(): void;
}

export type ClipStreams = ReturnType<typeof createClipStreams>;

interface Span {
  offset: number;
  bytes: Uint8Array;
}

interface Dependencies {
  api: Api;
  connection: Connection;
  device: Device;
}

export function createClipStreams({ api, connection, device }: Dependencies) {
  const opened = new Set<ClipStream>();
  const unconfirmed: { size: number; confirmed: Promise<void> }[] = [];
  // All clips share one line, so an earlier clip never waits behind a later one's pieces.
  let line = Promise.resolve();
  const idleCallbacks: (() => void)[] = [];

  /** Returns whether `stream` was open. */
  function closeStream(stream: ClipStream) {
    const wasOpen = opened.delete(stream);
    if (opened.size === 0) idleCallbacks.splice(0).forEach((resolve) => resolve());
    return wasOpen;
  }

  async function roomFor(size: number) {
    while (unconfirmed.reduce((sum, piece) => sum + piece.size, size) > SOCKET.windowBytes) {
      await unconfirmed.shift()?.confirmed;
    }
  }

  function open(): ClipStream {
    const signal = connection.signal();
    const slot = api.createUploadSlot({ kind: 'voice', contentType: CLIP.contentType }, signal);
    const appended: Span[] = [];
    let length = 0;
    let lastPiece = Promise.resolve();
    let failure: Error | null = null;
    const isBroken = () => failure !== null || signal.aborted || !opened.has(stream);
    slot.catch(fail);

    function fail(error: Error) {
      if (failure) return;
      failure = error;
      logUnexpectedError(device.logger, 'Clip upload failed', error);
    }

    async function emitPiece({ offset, bytes }: Span) {
      const { mediaKey } = await slot;
      if (!isBroken()) await roomFor(bytes.length);
      if (isBroken()) return;
      const confirmed = connection.ask('piece', { mediaKey, offset, bytes }).catch(fail);
      unconfirmed.push({ size: bytes.length, confirmed });
    }

    /** Queues the parts of `span` that differ from `uploadedBytes`. The server's copy starts as zeros. */
    function enqueue(span: Span, uploadedBytes: Uint8Array = new Uint8Array()) {
      for (const range of findChangedRanges(span.bytes, uploadedBytes)) {
        for (let start = range.start; start < range.end; start += SOCKET.maxChunkBytes) {
          const end = Math.min(start + SOCKET.maxChunkBytes, range.end);
          const piece = { offset: span.offset + start, bytes: span.bytes.slice(start, end) };
          line = line.then(() => emitPiece(piece)).catch(fail);
          lastPiece = line;
        }
      }
    }

    const stream: ClipStream = {
      isBroken,
      length: () => length,
      append(bytes) {
        const span = { offset: length, bytes };
        appended.push(span);
        length += bytes.length;
        enqueue(span);
      },
      complete(file) {
        for (const { offset, bytes } of appended)
          enqueue({ offset, bytes: file.subarray(offset, offset + bytes.length) }, bytes);
        enqueue({ offset: length, bytes: file.subarray(length) });
      },
      async flushed() {
        const { mediaKey } = await slot;
        await lastPiece;
        if (isBroken()) throw failure ?? new NetworkError();
        return mediaKey;
      },
      close: () => void closeStream(stream),
      discard() {
        if (!closeStream(stream)) return;
        slot.then(({ mediaKey }) => connection.emit('discard', { mediaKey }), fail);
      },
    };
    opened.add(stream);
    return stream;
  }

  return {
    open,
    /** Resolves once no clip is being recorded or sent. */
    async waitUntilIdle() {
      if (opened.size > 0) await new Promise<void>((resolve) => idleCallbacks.push(resolve));
    },
    /** A stream for a clip still being recorded, if the link has room beside the outbox's own. */
    openAhead: (): ClipStream | null =>
      connection.isOnline() && opened.size < SOCKET.maxOpenClips - 1 ? open() : null,
  };
}
