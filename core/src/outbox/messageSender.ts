import { ApiError, SECOND, type Message, type SendRequest } from '@farhail/protocol';
import type { Disposer } from '../device';
import { NetworkError } from '../net/transport';
import type { ClipStream } from './clipStreams';
import { getFilePaths, type Outgoing } from './outgoing';
import { uploadInParts, type PartUploadDependencies } from './partUpload';

const ACK_TIMEOUT_MS = 30 * SECOND;
// A shorter wait is not shown to anyone, so it is left out of the request.
const MIN_REPORTED_AGE_MS = 10 * SECOND;

export interface Attempt {
  /** The upload that started during the recording. */
  stream?: ClipStream;
  /** Aborted when the message leaves the outbox. */
  abort: AbortController;
  onProgress(fraction: number): void;
}

/** Makes one attempt to send a message. */
export type MessageSender = (item: Outgoing, attempt: Attempt) => Promise<Message>;

export function createMessageSender(dependencies: PartUploadDependencies): MessageSender {
  const { device, scheduler, connection, streams } = dependencies;

  function sendRequest(request: SendRequest, { abort }: Attempt) {
    const disposers: Disposer[] = [];
    return connection
      .whileOnline<Message>((resolve, reject) => {
        if (abort.signal.aborted) throw new NetworkError();
        disposers.push(
          scheduler.runAfter(ACK_TIMEOUT_MS, () => reject(new NetworkError())),
          connection.on('ack', (ack) => {
            if (ack.clientId !== request.clientId) return;
            if ('error' in ack) reject(ApiError.from(ack.error));
            else resolve(ack.message);
          }),
        );
        connection.emit('send', request);
      })
      .finally(() => disposers.forEach((dispose) => dispose()));
  }

  async function sendClip(
    request: Omit<Extract<SendRequest, { kind: 'voice' }>, 'mediaKey'>,
    path: string,
    queuedAt: number,
    attempt: Attempt,
  ) {
    const bytes = await device.documents.read(path);
    let { stream } = attempt;
    if (!stream || stream.isBroken()) {
      stream?.discard();
      stream = attempt.stream = streams.open();
      stream.complete(bytes);
    }
    const [mediaKey, digest] = await Promise.all([
      // A clip that is deleted, or already confirmed, must stop uploading.
      runWithAbortHandler(attempt.abort.signal, stream.discard, stream.waitUntilFlushed),
      device.crypto.sha256(bytes),
    ]);
    const waitMs = scheduler.now() - queuedAt;
    const ageMs = waitMs < MIN_REPORTED_AGE_MS ? undefined : waitMs;
    const message = await sendRequest(
      { ...request, mediaKey, ageMs, size: bytes.length, sha256: toHex(digest) },
      attempt,
    );
    // After a lost ack the first message is returned, and this slot is left to be discarded.
    if (message.mediaKey === mediaKey) stream.close();
    return message;
  }

  async function sendItem(item: Outgoing, attempt: Attempt) {
    const { clientId, conversationId, content } = item;
    const messageIds = { clientId, conversationId };
    for (const path of getFilePaths(content)) {
      if (!(await device.documents.exists(path)))
        throw new ApiError('not_found', 'Its file is no longer on this phone.');
    }
    if (content.kind === 'text' || content.kind === 'location')
      return sendRequest({ ...messageIds, ...content }, attempt);
    if (content.kind === 'voice') {
      const { path, ...clip } = content;
      return sendClip({ ...messageIds, ...clip }, path, item.queuedAt ?? item.tryingSince, attempt);
    }

    const uploadOutboxFile = (
      kind: 'photo' | 'video',
      path: string,
      contentType: string,
      onProgress = attempt.onProgress,
    ) =>
      uploadInParts(dependencies, {
        kind,
        path,
        contentType,
        onProgress,
        signal: attempt.abort.signal,
      });
    const posterPath = content.kind === 'video' ? content.posterPath : undefined;
    const posterKey =
      posterPath && (await uploadOutboxFile('photo', posterPath, 'image/jpeg', () => {}));
    const mediaKey = await uploadOutboxFile(content.kind, content.path, content.contentType);
    return content.kind === 'photo'
      ? sendRequest({ ...messageIds, kind: 'photo', mediaKey }, attempt)
      : sendRequest(
          { ...messageIds, kind: 'video', mediaKey, posterKey, durationMs: content.durationMs },
          attempt,
        );
  }

  return (item, attempt) =>
    runWithAbortHandler(
      connection.getAbortSignal(),
      () => attempt.abort.abort(),
      () => sendItem(item, attempt),
    ).finally(() => attempt.stream?.discard());
}

/** Runs `operation`, and calls `onAbort` if `signal` is aborted before it ends. */
function runWithAbortHandler<Result>(
  signal: AbortSignal,
  onAbort: () => void,
  operation: () => Promise<Result>,
) {
  if (signal.aborted) onAbort();
  signal.addEventListener('abort', onAbort);
  return operation().finally(() => signal.removeEventListener('abort', onAbort));
}

const toHex = (digest: ArrayBuffer) =>
  Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
