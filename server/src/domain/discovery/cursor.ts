// Groups talk, grow and are renamed between two requests, so a position in the ranking is not
// stable. A cursor lists the groups already returned instead, and the next page excludes them.
import { ApiError, MAX_GROUP_RESULTS } from '@farhail/protocol';
import { sql } from 'drizzle-orm';
import { conversations } from '../../db/schema';

/** In hex digits. Prefixes keep the longest cursor within the 8 KB that proxies allow a URL. */
const ID_PREFIX_LENGTH = 8;
const ID_PREFIX_PATTERN = new RegExp(`.{${ID_PREFIX_LENGTH}}`, 'g');
const CURSOR_PATTERN = /^(\d{1,2})\.([\w-]+)$/;

export interface Cursor {
  /** The index of the tier in which the previous page ended. */
  startTierIndex: number;
  idPrefixes: string[];
}

export const getIdPrefix = ({ id }: { id: string }) => id.slice(0, ID_PREFIX_LENGTH);

/** Written as `<> all(…)`, a long list would make the planner expect that no row passes. */
export const excludeIdPrefixes = (idPrefixes: string[]) =>
  idPrefixes.length
    ? sql`(left(${conversations.id}::text, ${ID_PREFIX_LENGTH}) = any(${sql.param(idPrefixes)}::text[]))::int <> 1`
    : undefined;

/** Returns null once `MAX_GROUP_RESULTS` groups have been returned. */
export function encodeCursor({ startTierIndex, idPrefixes }: Cursor): string | null {
  if (idPrefixes.length >= MAX_GROUP_RESULTS) return null;
  return `${startTierIndex}.${Buffer.from(idPrefixes.join(''), 'hex').toString('base64url')}`;
}

export function decodeCursor(text: string): Cursor {
  const [, tierIndex, encodedIds = ''] = CURSOR_PATTERN.exec(text) ?? [];
  const idPrefixes = Buffer.from(encodedIds, 'base64url').toString('hex').match(ID_PREFIX_PATTERN);
  if (!idPrefixes) throw new ApiError('invalid', 'These results are out of date. Search again.');
  return { startTierIndex: Number(tierIndex), idPrefixes };
}
