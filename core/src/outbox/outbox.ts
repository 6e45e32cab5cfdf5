import {
  ApiError,
  MessageText,
  type Loudness,
  type Message,
  type Position,
} from '@farhail/protocol';
import { createStore } from 'zustand/vanilla';
import type { SessionEventEmitter } from '../sessionEvents';
import type { RecordStore } from '../storage/records';
import type { ClipStream } from './clipStreams';
import type { MessageSender } from './messageSender';
import { createSendQueue, type SendQueueDependencies } from './sendQueue';
import {
  deleteFiles,
  getFilePaths,
  findOrphanedFiles,
  isPhotoOrVideo,
  Outgoing,
  type Attachment,
  type Content,
} from './outgoing';

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;

interface Dependencies extends SendQueueDependencies {
  recordStore: RecordStore;
  directory: string;
  messageSender: MessageSender;
  sessionEvents: SessionEventEmitter;
}

export interface RecordedClip {
  bytes: Uint8Array;
  durationMs: number;
  levels: number[];
  loudness?: Loudness;
  stream: ClipStream | null;
}

/** Messages that the server has not confirmed. Each `add…` resolves once its message is stored. */
export async function openOutbox(dependencies: Dependencies) {
  const { device, scheduler, connection, recordStore, directory, messageSender, sessionEvents } =
    dependencies;
  // A corrupt record is rewritten as null, so it is counted until the user deletes it.
  const stored = recordStore.openList<Outgoing | null>('outbox', Outgoing);
  let corruptCount = 0;
  const loaded = (await stored.load(() => corruptCount++))
    .filter((item) => item !== null)
    // The clock may have been set back since these were stored.
    .map((item) => ({ ...item, tryingSince: Math.min(item.tryingSince, scheduler.now()) }));
  const orphanedPaths = await findOrphanedFiles(device.documents, directory, loaded);
  // An orphaned file may belong to a corrupt record.
  if (corruptCount === 0) await deleteFiles(device, orphanedPaths);
  const state = createStore(() => ({ items: loaded, corruptCount }));
  // A separate store, so that progress updates re-render only the progress bar.
  const upload = createStore<{ clientId: string | null; fraction: number }>(() => ({
    clientId: null,
    fraction: 0,
  }));
  const pendingWrites = new Set<Outgoing>();
  const streams = new Map<string, ClipStream>();
  const attempts = new Map<string, AbortController>();
  const withdrawnIds = new Set<string>();
  let retriedItems: Outgoing[] = [];
  let pendingClipWrite: Promise<unknown> = Promise.resolve();

  const items = () => state.getState().items;
  const findItem = (clientId: string) => items().find((item) => item.clientId === clientId);
  const getSnapshot = () => [
    ...items(),
    ...pendingWrites,
    ...Array<null>(state.getState().corruptCount).fill(null),
  ];
  const createFilePath = (extension: string) =>
    `${directory}/${device.crypto.randomUuid()}.${extension}`;
  const removeFiles = (content: Content) => deleteFiles(device, getFilePaths(content));

  function updateItems(isMatch: (item: Outgoing) => boolean, patch: Partial<Outgoing>) {
    state.setState({
      items: items().map((item) => (isMatch(item) ? { ...item, ...patch } : item)),
    });
    stored.scheduleSave(getSnapshot);
  }

  function takeStream(clientId: string) {
    const stream = streams.get(clientId);
    streams.delete(clientId);
    return stream;
  }

  function removeItem(item: Outgoing) {
    const { clientId } = item;
    attempts.get(clientId)?.abort();
    takeStream(clientId)?.discard();
    state.setState({ items: items().filter((other) => other.clientId !== clientId) });
    // Delete the files even if the save fails, or a restart would send a deleted clip.
    void Promise.allSettled([stored.save(getSnapshot)]).then(() => removeFiles(item.content));
  }

  function confirmMessage(message: Message) {
    if (withdrawnIds.delete(message.clientId))
      sessionEvents.emit('notice', { kind: 'alreadySent' });
    const item = findItem(message.clientId);
    if (!item) return;
    sessionEvents.emit('sent', message);
    removeItem(item);
  }

  async function sendItem(item: Outgoing) {
    const { clientId } = item;
    const abort = new AbortController();
    const onProgress = (fraction: number) => upload.setState({ clientId, fraction });
    attempts.set(clientId, abort);
    try {
      confirmMessage(
        await messageSender(item, { stream: takeStream(clientId), abort, onProgress }),
      );
    } catch (error) {
      // An earlier attempt arrived, and the message has been deleted since.
      if (error instanceof ApiError && error.code === 'message_deleted') removeItem(item);
      else throw error;
    } finally {
      attempts.delete(clientId);
      if (isPhotoOrVideo(item)) upload.setState({ clientId: null, fraction: 0 });
    }
  }

  function failItem({ clientId, conversationId }: Outgoing, failure: string) {
    takeStream(clientId)?.discard();
    updateItems((item) => item.clientId === clientId, { failure });
    if (!retriedItems.some((item) => item.clientId === clientId)) return;
    // One notice per conversation: its other messages fail for the same reason.
    retriedItems = retriedItems.filter((item) => item.conversationId !== conversationId);
    sessionEvents.emit('notice', { kind: 'retryFailed', reason: failure });
  }

  // Photos and videos have a separate queue, so they never block voice or text.
  const sendQueues = [false, true].map((isMediaQueue) => {
    const getPendingItems = () =>
      items().filter((item) => !item.failure && isPhotoOrVideo(item) === isMediaQueue);
    return createSendQueue(dependencies, { getPendingItems, sendItem, failItem });
  });
  const flushQueue = () => sendQueues.forEach((flushSendQueue) => flushSendQueue());

  async function addItem(
    conversationId: string,
    content: Content,
    prepare: () => Promise<unknown>,
    stream?: ClipStream | null,
  ) {
    const item: Outgoing = {
      clientId: device.crypto.randomUuid(),
      conversationId,
      content,
      createdAt: new Date(scheduler.serverNow()).toISOString(),
      queuedAt: scheduler.now(),
      tryingSince: scheduler.now(),
      failure: null,
    };
    try {
      await prepare();
      pendingWrites.add(item);
      await stored.save(getSnapshot);
    } catch (error) {
      void removeFiles(content);
      throw error;
    } finally {
      pendingWrites.delete(item);
    }
    if (stream) streams.set(item.clientId, stream);
    state.setState({ items: [...items(), item] });
    flushQueue();
  }

  function retry(isMatch: (item: Outgoing) => boolean) {
    retriedItems = items().filter((item) => item.failure !== null && isMatch(item));
    updateItems((item) => retriedItems.includes(item), {
      failure: null,
      tryingSince: scheduler.now(),
    });
    flushQueue();
  }

  connection.state.subscribe(flushQueue);
  // After a lost ack, receiving the message confirms it.
  sessionEvents.on('messages', (_conversationId, messages) => messages.forEach(confirmMessage));

  return {
    state,
    upload,
    flushQueue,
    confirmMessage,
    /** The messages that the server may have stored without an `ack` reaching this phone. */
    getPendingClientIds: () => [...items().map(({ clientId }) => clientId), ...withdrawnIds],
    retry: (clientId: string) => retry((item) => item.clientId === clientId),
    retryAll: () => retry(() => true),

    /** Withdraws a message. Emits `alreadySent` as soon as the server is known to have it. */
    remove(clientId: string) {
      if (withdrawnIds.has(clientId)) return;
      const item = findItem(clientId);
      if (!item) return sessionEvents.emit('notice', { kind: 'alreadySent' });
      withdrawnIds.add(clientId);
      removeItem(item);
    },

    async deleteCorruptRecords() {
      state.setState({ corruptCount: 0 });
      stored.scheduleSave(getSnapshot);
      await deleteFiles(device, orphanedPaths);
    },

    /** Texts and locations added while `storeClip` runs are queued after its clip. */
    reserveQueuePosition<Result>(storeClip: () => Promise<Result>) {
      const storing = storeClip();
      pendingClipWrite = Promise.allSettled([storing]);
      return storing;
    },

    addText: async (conversationId: string, text: string) =>
      addItem(
        conversationId,
        { kind: 'text', body: MessageText.parse(text) },
        () => pendingClipWrite,
      ),

    addLocation: (conversationId: string, { lat, lng }: Position) =>
      addItem(conversationId, { kind: 'location', lat, lng }, () => pendingClipWrite),

    addClip(conversationId: string, { bytes, stream, ...clip }: RecordedClip) {
      const path = createFilePath('m4a');
      return addItem(
        conversationId,
        { kind: 'voice', path, ...clip },
        () => device.documents.write(path, bytes),
        stream,
      );
    },

    addAttachment(conversationId: string, { uri, ...attachment }: Attachment) {
      const path = createFilePath(attachment.kind === 'photo' ? 'jpg' : 'mp4');
      const copy = () => device.documents.copyFrom(uri, path);
      if (attachment.kind === 'photo')
        return addItem(conversationId, { ...attachment, path }, copy);

      const { posterUri, ...video } = attachment;
      const posterPath = createFilePath('jpg');
      return addItem(
        conversationId,
        { ...video, path, posterPath: posterUri && posterPath },
        async () => {
          await copy();
          if (posterUri) await device.documents.copyFrom(posterUri, posterPath);
        },
      );
    },
  };
}
