import { ApiError, MIN_UPLOAD_PART_BYTES } from '@farhail/protocol';
import { DependencyError } from '../../errors';
import { getContentSize, type Content, type MediaStore } from '../../storage/mediaStore';

// Parts wait in the media store, so that each may arrive at a different server.
const getPartKey = (slotKey: string, offset: number) => `${slotKey}.${offset}`;
const throwStoreError = DependencyError.createRethrower('media store');

/** Returns the keys of a slot's parts in order. Each part starts where the previous one ends. */
async function listPartKeys(store: MediaStore, slotKey: string) {
  const partKeys: string[] = [];
  let offset = 0;
  while (true) {
    const partKey = getPartKey(slotKey, offset);
    const size = await store.size(partKey).catch(throwStoreError);
    if (size !== null) partKeys.push(partKey);
    if (!size) return partKeys;
    offset += size;
  }
}

/** Stores a part other than the last. */
export async function storePart(store: MediaStore, slotKey: string, offset: number, part: Content) {
  if (getContentSize(part) < MIN_UPLOAD_PART_BYTES)
    throw new ApiError(
      'invalid',
      `Each part but the last needs ${MIN_UPLOAD_PART_BYTES} bytes or more.`,
    );
  await store.put(getPartKey(slotKey, offset), part).catch(throwStoreError);
}

export const deletePart = (store: MediaStore, slotKey: string, offset: number) =>
  store.remove(getPartKey(slotKey, offset)).catch(throwStoreError);

async function* readPart(store: MediaStore, partKey: string): AsyncIterable<Buffer> {
  try {
    yield* await store.read(partKey);
  } catch (error) {
    throwStoreError(error);
  }
}

/** Yields the stored parts before `lastOffset`, then `lastPart`. */
export async function* concatParts(
  store: MediaStore,
  slotKey: string,
  lastOffset: number,
  lastPart: AsyncIterable<Buffer>,
) {
  let offset = 0;
  while (offset < lastOffset) {
    const partKey = getPartKey(slotKey, offset);
    const size = await store.size(partKey).catch(throwStoreError);
    if (!size)
      throw new ApiError('upload_incomplete', 'A part of the upload is missing. Send it again.');
    yield* readPart(store, partKey);
    offset += size;
  }
  yield* lastPart;
}

/** Deletes from the last part to the first, so that a retry still finds those that remain. */
export async function deleteParts(store: MediaStore, slotKey: string) {
  for (const partKey of (await listPartKeys(store, slotKey)).reverse())
    await store.remove(partKey).catch(throwStoreError);
}
