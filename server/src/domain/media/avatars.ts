import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { slots, users } from '../../db/schema';
import { getOnlyRow } from '../../db/sql';
import { DependencyError } from '../../errors';
import type { Services } from '../../services';
import { finalizeUpload } from './finalizeUpload';
import { inspectAvatar } from './images';
import { lockStoredSlot, markSlotsConsumed } from './slots';

interface Avatar {
  photoKey: string;
  key: string;
  file: string | null;
}

/** Stores a small copy of an uploaded photo, in a slot of its own. */
export async function createAvatarImage(
  services: Services,
  ownerId: string,
  photoKey: string,
): Promise<Avatar> {
  const { db, store } = services;
  await lockStoredSlot(db, photoKey, ownerId, 'photo');
  const photo = await store
    .read(photoKey)
    .then(buffer)
    .catch(DependencyError.createRethrower('media store'));
  const slot = await db
    .insert(slots)
    .values({ ownerId, kind: 'photo', state: 'filling' })
    .returning()
    .then(getOnlyRow);
  const { key, file } = await finalizeUpload(services, slot, photo, inspectAvatar);
  return { photoKey, key, file };
}

/** Returns the slots that become unused: the previous avatar and the full-size photo. */
export async function replaceAvatar(tx: Database, userId: string, avatar: Avatar | null) {
  await tx
    .update(users)
    .set({ avatarFile: avatar?.file ?? null })
    .where(eq(users.id, userId));
  const previousSlots = await tx
    .update(slots)
    .set({ avatarOf: null })
    .where(eq(slots.avatarOf, userId))
    .returning();
  if (!avatar) return previousSlots;
  const photo = await lockStoredSlot(tx, avatar.photoKey, userId, 'photo');
  await markSlotsConsumed(tx, [photo.key]);
  await markSlotsConsumed(tx, [avatar.key], { avatarOf: userId });
  return [...previousSlots, photo];
}
