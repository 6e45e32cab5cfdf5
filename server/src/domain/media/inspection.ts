import type { Content } from '../../storage/mediaStore';
import type { Format } from './formats';

/** An upload that passed its checks: what to store, and what is known about it. */
export interface Inspected {
  content: Content;
  format: Format;
  width?: number;
  height?: number;
  durationMs?: number;
}

/** Validates a file by its content alone, and rejects with an `ApiError` that names what is wrong. */
export type Inspect = (upload: Content) => Promise<Inspected>;
