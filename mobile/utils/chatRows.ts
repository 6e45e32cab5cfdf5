import { isSameDay } from 'date-fns/isSameDay';
import type { RosterEntry } from './roster';
import { startsNewDay, type TimelineRow } from './timelineRows';

/** The members who joined on one day with no message between them, oldest first. */
export interface JoinRow {
  key: string;
  newcomers: RosterEntry[];
  /** The time of the first join. */
  joinedAt: string;
  startsDay: boolean;
}

export type ChatRow = TimelineRow | JoinRow;

export const isJoinRow = (row: ChatRow | undefined): row is JoinRow => !!row && 'newcomers' in row;

const getRowTime = (row: ChatRow) => (isJoinRow(row) ? row.joinedAt : row.message.createdAt);

/** Returns the unblocked `members` who joined after the user, oldest first. */
export function listNewcomers(members: RosterEntry[]): RosterEntry[] {
  const me = members.find(({ isMe }) => isMe);
  if (!me) return [];
  return members
    .filter(({ joinedAt, isBlocked }) => joinedAt > me.joinedAt && !isBlocked)
    .sort((first, second) => Date.parse(first.joinedAt) - Date.parse(second.joinedAt));
}

function appendJoin(rows: ChatRow[], newcomer: RosterEntry) {
  const { id, joinedAt } = newcomer;
  const lastRow = rows.at(-1);
  if (isJoinRow(lastRow) && isSameDay(lastRow.joinedAt, joinedAt)) lastRow.newcomers.push(newcomer);
  else rows.push({ key: `join ${id}`, newcomers: [newcomer], joinedAt, startsDay: true });
}

/** Recomputes the day separator of `row`, and ends a run of messages at each join. */
function updateBoundaries(row: ChatRow, index: number, rows: ChatRow[]): ChatRow {
  const previous = rows[index - 1];
  const startsDay = previous ? startsNewDay(getRowTime(previous), getRowTime(row)) : row.startsDay;
  if (isJoinRow(row)) return { ...row, startsDay };
  return {
    ...row,
    startsDay,
    startsRun: row.startsRun || isJoinRow(previous),
    endsRun: row.endsRun || isJoinRow(rows[index + 1]),
  };
}

/**
 * Merges the joins of `newcomers` into `messageRows` by time. Joins before the first message are
 * included only if `hasOldest`, since unloaded messages could lie between them.
 */
export function insertJoinRows(
  messageRows: TimelineRow[],
  newcomers: RosterEntry[],
  hasOldest: boolean,
): ChatRow[] {
  const rows: ChatRow[] = [];
  const remaining = [...newcomers];

  function appendJoinsBefore(time: number) {
    const laterIndex = remaining.findIndex(({ joinedAt }) => Date.parse(joinedAt) > time);
    const earlier = remaining.splice(0, laterIndex === -1 ? remaining.length : laterIndex);
    if (hasOldest || rows.length > 0) earlier.forEach((newcomer) => appendJoin(rows, newcomer));
  }

  for (const row of messageRows) {
    const { status, createdAt } = row.message;
    // Unsent messages stay at the end.
    appendJoinsBefore(status === 'sent' ? Date.parse(createdAt) : Infinity);
    rows.push(row);
  }
  appendJoinsBefore(Infinity);
  return rows.map(updateBoundaries);
}
