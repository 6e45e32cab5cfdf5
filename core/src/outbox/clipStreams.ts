import { CLIP, SOCKET } from '@farhail/protocol';
import type { Device } from '../device';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { NetworkError } from '../net/transport';
import { findChangedRanges } from './changedRanges';

/** The chunked upload of one clip. It is valid only on the socket that it started on. */
export interface ClipStream {
  /** Bytes appended so far. */
  getByteCount(): number;
  append(bytes: Uint8Array): void;
  /** Uploads the new and changed ranges of the finalized `file`. */
  complete(file: Uint8Array): void;
  /** Resolves with the mediaKey once every chunk is emitted, so that `send` can follow at once. */
  waitUntilFlushed(): Promise<string>;
  isBroken(): boolean;
  /** Call after the server has acknowledged `send`. */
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
  const openStreams = new Set<ClipStream>();
  const inFlightChunks: { size: number; confirmed: Promise<void> }[] = [];
  // All clips share one queue, so an earlier clip never waits behind a later one's chunks.
  let uploadQueue = Promise.resolve();
  const idleCallbacks: (() => void)[] = [];

  /** Returns whether `stream` was open. */
  function closeStream(stream: ClipStream) {
    const wasOpen = openStreams.delete(stream);
    if (openStreams.size === 0) idleCallbacks.splice(0).forEach((resolve) => resolve());
    return wasOpen;
  }

  /** Resolves once no clip is being recorded or sent. Rejects with `NetworkError` when `signal` aborts. */
  async function waitUntilIdle(signal: AbortSignal) {
    if (openStreams.size > 0 && !signal.aborted)
      await new Promise<void>((resolve) => {
        idleCallbacks.push(resolve);
        signal.addEventListener('abort', () => resolve());
      });
    if (signal.aborted) throw new NetworkError();
  }

  async function waitForWindowCapacity(size: number) {
    while (inFlightChunks.reduce((sum, chunk) => sum + chunk.size, size) > SOCKET.windowBytes) {
      await inFlightChunks.shift()?.confirmed;
    }
  }

  function open(): ClipStream {
    const signal = connection.getAbortSignal();
    const slot = api.createUploadSlot({ kind: 'voice', contentType: CLIP.contentType }, signal);
    const appendedSpans: Span[] = [];
    let length = 0;
    let lastChunkSent = Promise.resolve();
    let failure: Error | null = null;
    const isBroken = () => failure !== null || signal.aborted || !openStreams.has(stream);
    slot.catch(recordFailure);

    function recordFailure(error: Error) {
      if (failure) return;
      failure = error;
      logUnexpectedError(device.logger, 'Clip upload failed', error);
    }

    async function emitChunk({ offset, bytes }: Span) {
      const { mediaKey } = await slot;
      if (!isBroken()) await waitForWindowCapacity(bytes.length);
      if (isBroken()) return;
      const confirmed = connection
        .emitWithAck('piece', { mediaKey, offset, bytes })
        .catch(recordFailure);
      inFlightChunks.push({ size: bytes.length, confirmed });
    }

    /** Queues the parts of `span` that differ from `uploadedBytes`. The server's copy starts as zeros. */
    function enqueueChanges(span: Span, uploadedBytes: Uint8Array = new Uint8Array()) {
      for (const range of findChangedRanges(span.bytes, uploadedBytes)) {
        for (let start = range.start; start < range.end; start += SOCKET.maxChunkBytes) {
          const end = Math.min(start + SOCKET.maxChunkBytes, range.end);
          const chunk = { offset: span.offset + start, bytes: span.bytes.slice(start, end) };
          uploadQueue = uploadQueue.then(() => emitChunk(chunk)).catch(recordFailure);
          lastChunkSent = uploadQueue;
        }
      }
    }

    const stream: ClipStream = {
      isBroken,
      getByteCount: () => length,
      append(bytes) {
        const span = { offset: length, bytes };
        appendedSpans.push(span);
        length += bytes.length;
        enqueueChanges(span);
      },
      complete(file) {
        for (const { offset, bytes } of appendedSpans)
          enqueueChanges({ offset, bytes: file.subarray(offset, offset + bytes.length) }, bytes);
        enqueueChanges({ offset: length, bytes: file.subarray(length) });
      },
      async waitUntilFlushed() {
        const { mediaKey } = await slot;
        await lastChunkSent;
        if (isBroken()) throw failure ?? new NetworkError();
        return mediaKey;
      },
      close: () => void closeStream(stream),
      discard() {
        if (!closeStream(stream)) return;
        slot.then(({ mediaKey }) => connection.emit('discard', { mediaKey }), recordFailure);
      },
    };
    openStreams.add(stream);
    return stream;
  }

  return {
    open,
    waitUntilIdle,
    /** Opens a stream for a clip being recorded, unless offline. One stream is reserved for the outbox. */
    openForRecording: (): ClipStream | null =>
      connection.isOnline() && openStreams.size < SOCKET.maxOpenClips - 1 ? open() : null,
  };
}
