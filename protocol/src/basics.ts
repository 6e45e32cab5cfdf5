import { z } from 'zod';

export const Id = z.guid().toLowerCase();

/** Server time, as ISO 8601 in UTC with milliseconds, so that text order is time order. */
export const Timestamp = z.iso.datetime();

/** A message's number in its conversation. It starts at 1, and has a gap only after a restore. */
export const Seq = z.int32().nonnegative();

/** Every list reply. `next` is the value that fetches the following page, or null at the end. */
export interface Page<Item, Next = string> {
  items: Item[];
  next: Next | null;
}

/** Binary arrives as a Buffer in Node and as an ArrayBuffer on phones and in browsers. */
export type WireBytes = Uint8Array | ArrayBuffer;
