import { File, Paths } from 'expo-file-system';
import { createPermissionCalls } from '../permission';

/** What a photo or video holds. `width` and `height` are as stored, before `isTurned` applies. */
export interface Facts {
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
  facts: new Map<string, Facts>(),
  /** What the user chooses next in the picker. */
  choice: null as Facts | null,
  library: { granted: false, denials: 0 },
  camera: { granted: false, denials: 0 },
  /** Decoded pictures and players that have not been released. */
  inMemory: new Set<object>(),
  compressions: 0,
});

/** The state beneath the fakes of the photo and video libraries. */
export const album = createInitialState();
export const emptyAlbum = () => void Object.assign(album, createInitialState());

export function cached(facts: Facts) {
  const file = new File(Paths.cache, `shot-${album.facts.size}`);
  file.write(new Uint8Array(facts.bytes ?? 1));
  album.facts.set(file.uri, facts);
  return file.uri;
}

export function decode(uri: string) {
  const facts = album.facts.get(uri);
  if (!new File(uri).exists || facts.fault === 'unreadable') throw new Error('Could not load');
  const { width, height, isTurned } = facts;
  return { ...facts, ...(isTurned && { width: height, height: width }) };
}

export const permissionCalls = (name: 'library' | 'camera') =>
  createPermissionCalls(() => album[name]);
