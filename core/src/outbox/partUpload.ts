import { KIB, MIB, MIN_UPLOAD_PART_BYTES, SECOND } from '@farhail/protocol';
import type { Device, Upload } from '../device';
import type { Api } from '../net/api';
import type { Connection } from '../net/connection';
import { uploadToUrl } from '../net/fileUpload';
import type { Scheduler } from '../time/scheduler';
import type { ClipStreams } from './clipStreams';

// Shorter than a typical clip, so that the part in flight at a press ends before the release.
const TARGET_PART_MS = 1.5 * SECOND;
const FIRST_PART_BYTES = 64 * KIB;
const MAX_PART_BYTES = 2 * MIB;

export interface PartUploadDependencies {
  device: Device;
  api: Api;
  connection: Connection;
  scheduler: Scheduler;
  streams: ClipStreams;
  userId: string;
}

interface OutboxFile extends Omit<Upload, 'uri' | 'url'> {
  kind: 'photo' | 'video';
  /** In `device.documents`. */
  path: string;
}

function computeNextPartBytes(partBytes: number, elapsedMs: number) {
  const targetBytes = Math.round((partBytes * TARGET_PART_MS) / elapsedMs);
  return Math.min(Math.max(targetBytes, MIN_UPLOAD_PART_BYTES), MAX_PART_BYTES);
}

/**
 * Uploads a photo or video and returns its media key. A phone cannot pause a request, so the file
 * goes in parts, and no part starts while a clip is being recorded or sent.
 */
export async function uploadInParts(
  { device, api, connection, scheduler, streams, userId }: PartUploadDependencies,
  { kind, path, contentType, signal, onProgress }: OutboxFile,
): Promise<string> {
  const size = await device.documents.getSize(path);
  const { mediaKey, uploadUrl } = await api.createUploadSlot({ kind, contentType }, signal);
  const partPath = `${userId}/upload-part`;
  let partBytes = FIRST_PART_BYTES;
  let offset = 0;
  try {
    do {
      await streams.waitUntilIdle(signal);
      const startedAt = scheduler.now();
      const length = Math.min(partBytes, size - offset);
      await device.cache.write(partPath, await device.documents.readRange(path, offset, length));
      await uploadToUrl(device.upload, {
        uri: device.cache.uri(partPath),
        url: api.resolveUrl(`${uploadUrl}&offset=${offset}&hasMore=${offset + length < size}`),
        contentType,
        signal,
        onProgress: (fraction) => onProgress((offset + fraction * length) / size),
      });
      offset += length;
      partBytes = computeNextPartBytes(length, scheduler.now() - startedAt);
    } while (offset < size);
  } catch (error) {
    // A retry uses a new slot, and this one's parts would count against the quota for a day.
    connection.emit('discard', { mediaKey });
    throw error;
  } finally {
    await device.cache.remove(partPath);
  }
  return mediaKey;
}
