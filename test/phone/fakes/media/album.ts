import { File, Paths } from 'expo-file-system';
import { createPermissionCalls } from '../permission';

/** What a photo or video holds. `width` and `height` are as stored, before `isTurned` applies. */
export interface MediaMetadata {
  type: 'image' | 'video' | null;
  width: number;
  height: number;
  bytes?: number;
  seconds?: number;
  isTurned?: boolean;
  isTransparent?: boolean;
  hasSound?: boolean;
  hasLocation?: boolean;
  fault?: 'unreadable' | 'incompressible';
}

const createInitialState = () => ({
  metadata: new Map<string, MediaMetadata>(),
  /** What the user chooses next in the picker. */
  choice: null as MediaMetadata | null,
  library: { granted: false, denials: 0 },
  camera: { granted: false, denials: 0 },
  /** Decoded pictures and players that have not been released. */
  inMemory: new Set<object>(),
  compressions: 0,
});

/** The state beneath the fakes of the photo and video libraries. */
export const album = createInitialState();
export const resetAlbum = () => void Object.assign(album, createInitialState());

export function createCachedFile(metadata: MediaMetadata) {
  const file = new File(Paths.cache, `shot-${album.metadata.size}`);
  file.write(new Uint8Array(metadata.bytes ?? 1));
  album.metadata.set(file.uri, metadata);
  return file.uri;
}

export function decode(uri: string) {
  const metadata = album.metadata.get(uri);
  if (!new File(uri).exists || metadata.fault === 'unreadable') throw new Error('Could not load');
  const { width, height, isTurned } = metadata;
  return { ...metadata, ...(isTurned && { width: height, height: width }) };
}

export const createAlbumPermissionCalls = (name: 'library' | 'camera') =>
  createPermissionCalls(() => album[name]);
