import { MEDIA_LIMITS, ApiError, UNUSED_SLOT_TTL_MS, type MediaKind } from '@farhail/protocol';
import { and, eq, ne, sql, type Placeholder } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { prepared } from '../../db/prepared';
import { slots, type SlotRow } from '../../db/schema';
import { ago, isAnyOf, theRow } from '../../db/sql';
import { Outage } from '../../faults';
import type { Services } from '../../services';

export const tooLarge = (kind: MediaKind) => new ApiError('too_large', MEDIA_LIMITS[kind].refusal);
export const incomplete = () =>
  new ApiError('upload_incomplete', 'The upload did not finish. Send it again.');
const notYours = () => new ApiError('forbidden', 'That upload is not yours.');
const usedUp = () => new ApiError('conflict', 'That upload has already been used.');

export function checkSize(kind: MediaKind, size: number) {
  if (size > MEDIA_LIMITS[kind].maxBytes) throw tooLarge(kind);
}

const insertSlot = prepared((db, ownerId, kind) =>
  db.insert(slots).values({ ownerId, kind }).returning(),
);

export async function openSlot(
  { db, checkQuota }: Services,
  ownerId: string,
  kind: MediaKind,
): Promise<SlotRow> {
  await checkQuota(ownerId, kind);
  return insertSlot(db, ownerId, kind).then(theRow);
}

export const isSlotIn = (state: SlotRow['state'], key: string | Placeholder) =>
  and(eq(slots.key, key), eq(slots.state, state));

const selectSlot = prepared((db, key) => db.select().from(slots).where(eq(slots.key, key)));

const markSlotFilling = prepared((db, key, size) =>
  db
    .update(slots)
    .set({ state: 'filling', size: sql`${size}` })
    .where(isSlotIn('open', key))
    .returning(),
);

/**
 * Makes the caller a slot's only writer. A signed link has already proved whose it is; a socket
 * gives its `writerId`. Until it is sealed, the slot counts as full against its owner's storage.
 */
export async function reserveSlot(
  { db, checkQuota }: Services,
  key: string,
  writerId?: string,
): Promise<SlotRow> {
  const [slot] = await selectSlot(db, key);
  if (!slot?.ownerId || slot.createdAt < ago(UNUSED_SLOT_TTL_MS)) throw incomplete();
  if (writerId && slot.ownerId !== writerId) throw notYours();
  await checkQuota(slot.ownerId, slot.kind);
  const [reserved] = await markSlotFilling(db, key, MEDIA_LIMITS[slot.kind].maxBytes);
  if (!reserved) throw usedUp();
  return reserved;
}

export async function reopenSlot(db: Database, key: string) {
  await db.update(slots).set({ state: 'open', size: 0 }).where(isSlotIn('filling', key));
}

const lockSlot = prepared((tx, key) =>
  tx.select().from(slots).where(eq(slots.key, key)).for('update'),
);

/** Locks a sealed slot for the one message or avatar that it will serve. */
export async function lockSealedSlot(
  tx: Database,
  key: string,
  ownerId: string,
  kind: MediaKind,
): Promise<SlotRow> {
  const [slot] = await lockSlot(tx, key);
  if (!slot) throw incomplete();
  if (slot.ownerId !== ownerId) throw notYours();
  if (slot.kind !== kind) throw new ApiError('bad_media', `That is not a ${kind} upload.`);
  if (slot.state === 'spent') throw usedUp();
  if (slot.state !== 'sealed') throw incomplete();
  return slot;
}

/** A slot that is spent on nothing is left for `eraseSlots`. */
export async function spendSlots(
  tx: Database,
  keys: string[],
  on: { messageId?: string; avatarOf?: string } = {},
) {
  if (keys.length)
    await tx
      .update(slots)
      .set({ state: 'spent', ...on })
      .where(isAnyOf(slots.key, keys));
}

/** Files go first: if the store is away, the rows remain and the next sweep tries again. */
export async function eraseSlots({ db, store, hotClips }: Services, spent: Pick<SlotRow, 'key'>[]) {
  const keys = spent.map(({ key }) => key);
  for (const key of keys) {
    await store.remove(key).catch(Outage.of('media store'));
    hotClips.delete(key);
  }
  if (keys.length) await db.delete(slots).where(isAnyOf(slots.key, keys));
}

/** Gives up one's own slot, unless a message or an avatar has claimed it. */
export async function discardSlot(services: Services, key: string, ownerId: string) {
  const spent = await services.db
    .update(slots)
    .set({ state: 'spent' })
    .where(and(eq(slots.key, key), eq(slots.ownerId, ownerId), ne(slots.state, 'spent')))
    .returning({ key: slots.key });
  await eraseSlots(services, spent);
}
