import type { MediaKind } from '@farhail/protocol';
import { slots, type SlotRow } from '../../db/schema';
import { Outage } from '../../faults';
import type { Services } from '../../services';
import { sizeOf, type Content } from '../../storage/mediaStore';
import { fileName } from './formats';
import type { Inspect } from './inspection';
import { inspectPhoto } from './pictures';
import { inspectClip, inspectVideo } from './recordings';
import { createIncompleteUploadError, isSlotIn } from './slots';

const INSPECTORS: Record<MediaKind, Inspect> = {
  voice: inspectClip,
  photo: inspectPhoto,
  video: inspectVideo,
};

/** The one way into the media store: checks what a reserved slot was given, stores it and seals it. */
export async function finalizeUpload(
  { db, store, hotClips }: Services,
  { key, kind }: SlotRow,
  upload: Content,
  inspect = INSPECTORS[kind],
): Promise<SlotRow & { clip?: Buffer }> {
  const { content, format, ...facts } = await inspect(upload);
  await store.put(key, content).catch(Outage.of('media store'));
  const [sealed] = await db
    .update(slots)
    .set({ ...facts, state: 'sealed', size: sizeOf(content), file: fileName(key, format) })
    .where(isSlotIn('filling', key))
    .returning();
  if (!sealed) {
    // It was discarded in the meantime, and no row is left to lead the sweep to this file.
    await store.remove(key).catch(Outage.of('media store'));
    throw createIncompleteUploadError();
  }
  const clip = kind === 'voice' && Buffer.isBuffer(content) ? content : undefined;
  if (clip) hotClips.set(key, clip);
  return { ...sealed, clip };
}
