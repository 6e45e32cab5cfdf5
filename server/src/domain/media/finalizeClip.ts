import { buffer } from 'node:stream/consumers';
import type { Loudness } from '@farhail/protocol';
import type { SlotRow } from '../../db/schema';
import { Outage } from '../../faults';
import type { Services } from '../../services';
import { finalizeUpload } from './finalizeUpload';
import { inspectClip } from './recordings';
import { lockSealedSlot, openSlot, reserveSlot } from './slots';

export interface ClipUpload {
  /** A reserved slot. */
  slot: SlotRow;
  bytes: Buffer;
}

/** Stores `bytes` with the gain for `loudness`. */
export function finalizeClip(services: Services, { slot, bytes }: ClipUpload, loudness?: Loudness) {
  return finalizeUpload(services, slot, bytes, (file) => inspectClip(file, loudness));
}

/**
 * Reads a clip that a `PUT` stored before its loudness was known, and reserves a new slot for it.
 * The original stays unchanged, so that a retried `send` cannot apply the gain twice.
 */
export async function copyStoredClip(
  services: Services,
  ownerId: string,
  mediaKey: string,
): Promise<ClipUpload> {
  await lockSealedSlot(services.db, mediaKey, ownerId, 'voice');
  const bytes = await services.store.read(mediaKey).then(buffer).catch(Outage.of('media store'));
  const { key } = await openSlot(services, ownerId, 'voice');
  return { slot: await reserveSlot(services, key, ownerId), bytes };
}
