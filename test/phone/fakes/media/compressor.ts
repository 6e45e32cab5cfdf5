import { isIos, waitForNativeWork, os } from '../os';
import { album, createCachedFile, decode } from './album';

const running = new Set<string>();

export async function getVideoMetaData(uri: string) {
  // iOS never answers for a file without a picture.
  if (isIos && album.metadata.get(uri).fault === 'unreadable') await new Promise(() => {});
  return { duration: decode(uri).seconds };
}

async function compress(uri: string, { maxSize = 640, getCancellationId }, onProgress) {
  const id = String(album.compressions++);
  running.add(id);
  getCancellationId?.(id);
  const { width, height, seconds, fault } = decode(uri);
  for (const fraction of [0.5, 1]) {
    await waitForNativeWork(100);
    if (!running.has(id)) throw new Error('compression has been cancelled');
    onProgress?.(fraction);
  }
  // iOS takes the encoder from an app in the background, and any failure gives the original back.
  if (isIos && (fault || os.isLocked)) return uri;
  // Android logs a set-up or muxing error, and reports success with the incomplete file.
  if (fault) return createCachedFile({ type: 'video', width: 0, height: 0, fault: 'unreadable' });
  const scale = Math.min(1, maxSize / Math.max(width, height));
  return createCachedFile({ type: 'video', width: width * scale, height: height * scale, seconds });
}

export const Video = { compress, cancelCompression: (id: string) => running.delete(id) };
