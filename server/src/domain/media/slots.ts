import { MEDIA_LIMITS, ApiError, UNUSED_SLOT_TTL_MS, type MediaKind } from '@farhail/protocol';
import { and, eq, ne, sql, type Placeholder } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { prepareQuery } from '../../db/prepareQuery';
import { slots, type SlotRow } from '../../db/schema';
import { subtractFromNow, isAnyOf, getOnlyRow } from '../../db/sql';
import { DependencyError } from '../../errors';
import type { Services } from '../../services';
import { deleteParts } from './uploadParts';

export const createTooLargeError = (kind: MediaKind) =>
  new ApiError('too_large', MEDIA_LIMITS[kind].errorMessage);
export const createIncompleteUploadError = () =>
  new ApiError('upload_incomplete', 'The upload did not finish. Send it again.');
const createNotOwnerError = () => new ApiError('forbidden', 'That upload is not yours.');
const createSlotUsedError = () => new ApiError('conflict', 'That upload has already been used.');

export function checkSize(kind: MediaKind, size: number) {
  if (size > MEDIA_LIMITS[kind].maxBytes) throw createTooLargeError(kind);
}

const insertSlot = prepareQuery((db, ownerId, kind) =>
  db.insert(slots).values({ ownerId, kind }).returning(),
);

export async function createSlot(
  { db, checkQuota }: Services,
  ownerId: string,
  kind: MediaKind,
): Promise<SlotRow> {
  await checkQuota(ownerId, kind);
  return insertSlot(db, ownerId, kind).then(getOnlyRow);
}

export const isSlotIn = (state: SlotRow['state'], key: string | Placeholder) =>
  and(eq(slots.key, key), eq(slots.state, state));

const selectSlot = prepareQuery((db, key) => db.select().from(slots).where(eq(slots.key, key)));

const markSlotFilling = prepareQuery((db, key, size, offset) =>
  db
    .update(slots)
    .set({ state: 'filling', size: sql`${size}` })
    .where(and(isSlotIn('open', key), eq(slots.size, offset)))
    .returning(),
);

/**
 * Makes the caller a slot's only writer. A signed URL has already proved ownership; a socket
 * passes `writerId`. Until the upload is stored, the slot counts at its maximum size against the quota.
 * `offset` must equal the bytes received in earlier parts, which is an open slot's `size`.
 */
export async function reserveSlot(
  { db, checkQuota }: Services,
  key: string,
  writerId?: string,
  offset = 0,
): Promise<SlotRow> {
  const [slot] = await selectSlot(db, key);
  if (!slot?.ownerId || slot.createdAt < subtractFromNow(UNUSED_SLOT_TTL_MS))
    throw createIncompleteUploadError();
  if (writerId && slot.ownerId !== writerId) throw createNotOwnerError();
  if (slot.state === 'open' && slot.size !== offset) throw createIncompleteUploadError();
  await checkQuota(slot.ownerId, slot.kind);
  const [reserved] = await markSlotFilling(db, key, MEDIA_LIMITS[slot.kind].maxBytes, offset);
  if (!reserved) throw createSlotUsedError();
  return reserved;
}

/** Releases a reserved slot that holds `size` bytes in parts. Returns false if it was discarded. */
export async function reopenSlot(db: Database, key: string, size: number): Promise<boolean> {
  const { rowCount } = await db
    .update(slots)
    .set({ state: 'open', size })
    .where(isSlotIn('filling', key));
  return rowCount === 1;
}

const lockSlot = prepareQuery((tx, key) =>
  tx.select().from(slots).where(eq(slots.key, key)).for('update'),
);

/** Locks a sealed slot for the one message or avatar that it will serve. */
export async function lockStoredSlot(
  tx: Database,
  key: string,
  ownerId: string,
  kind: MediaKind,
): Promise<SlotRow> {
  const [slot] = await lockSlot(tx, key);
  if (!slot) throw createIncompleteUploadError();
  if (slot.ownerId !== ownerId) throw createNotOwnerError();
  if (slot.kind !== kind) throw new ApiError('bad_media', `That is not a ${kind} upload.`);
  if (slot.state === 'spent') throw createSlotUsedError();
  if (slot.state !== 'sealed') throw createIncompleteUploadError();
  return slot;
}

/** A slot without a `consumer` is left for `eraseSlots`. */
export async function markSlotsConsumed(
  tx: Database,
  keys: string[],
  consumer: { messageId?: string; avatarOf?: string } = {},
) {
  if (keys.length)
    await tx
      .update(slots)
      .set({ state: 'spent', ...consumer })
      .where(isAnyOf(slots.key, keys));
}

/** Deletes files before rows, so that the next cleanup retries if the store is unavailable. */
export async function deleteSlots(
  { db, store, clipMemoryCache }: Services,
  consumedSlots: Pick<SlotRow, 'key'>[],
) {
  const keys = consumedSlots.map(({ key }) => key);
  for (const key of keys) {
    await store.remove(key).catch(DependencyError.createRethrower('media store'));
    await deleteParts(store, key);
    clipMemoryCache.delete(key);
  }
  if (keys.length) await db.delete(slots).where(isAnyOf(slots.key, keys));
}

/** Deletes a slot of `ownerId`, unless a message or an avatar uses it. */
export async function discardSlot(services: Services, key: string, ownerId: string) {
  const consumedSlots = await services.db
    .update(slots)
    .set({ state: 'spent' })
    .where(and(eq(slots.key, key), eq(slots.ownerId, ownerId), ne(slots.state, 'spent')))
    .returning({ key: slots.key });
  await deleteSlots(services, consumedSlots);
}
