import type { Loudness, MediaKind } from '@farhail/protocol';
import { slots, type SlotRow } from '../../db/schema';
import { DependencyError } from '../../errors';
import type { Services } from '../../services';
import { getContentSize, type Content } from '../../storage/mediaStore';
import { fileName } from './formats';
import type { Inspect } from './inspection';
import { inspectPhoto } from './images';
import { inspectClip, inspectVideo } from './recordings';
import { createIncompleteUploadError, isSlotIn } from './slots';

/** `loudness` applies only to a clip. */
export function getInspector(kind: MediaKind, loudness?: Loudness): Inspect {
  if (kind === 'voice') return (upload) => inspectClip(upload, loudness);
  return kind === 'photo' ? inspectPhoto : inspectVideo;
}

/** Validates the `upload` of a reserved slot with `inspect`, stores the result and seals the slot. */
export async function finalizeUpload(
  { db, store, clipMemoryCache }: Services,
  { key, kind }: SlotRow,
  upload: Content,
  inspect: Inspect,
): Promise<SlotRow & { clip?: Buffer }> {
  const { content, format, ...metadata } = await inspect(upload);
  await store.put(key, content).catch(DependencyError.createRethrower('media store'));
  const [sealed] = await db
    .update(slots)
    .set({
      ...metadata,
      state: 'sealed',
      size: getContentSize(content),
      file: fileName(key, format),
    })
    .where(isSlotIn('filling', key))
    .returning();
  if (!sealed) {
    // The slot was discarded meanwhile, so no cleanup would find this file.
    await store.remove(key).catch(DependencyError.createRethrower('media store'));
    throw createIncompleteUploadError();
  }
  const clip = kind === 'voice' && Buffer.isBuffer(content) ? content : undefined;
  if (clip) clipMemoryCache.set(key, clip);
  return { ...sealed, clip };
}
