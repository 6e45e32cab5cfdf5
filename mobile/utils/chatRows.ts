import type { Member } from '@farhail/protocol';
import { endOfDay } from 'date-fns/endOfDay';
import { startsNewDay, type TimelineRow } from './timelineRows';

/** The members who joined on one day with no message between them, oldest first. */
export interface JoinRow {
  key: string;
  newcomers: Member[];
  /** The time of the first join. */
  joinedAt: string;
  startsDay: boolean;
}

export type ChatRow = TimelineRow | JoinRow;

export const isJoinRow = (row: ChatRow | undefined): row is JoinRow => !!row && 'newcomers' in row;

const getRowTime = (row: ChatRow) => (isJoinRow(row) ? row.joinedAt : row.message.createdAt);

const compareText = (first: string, second: string) =>
  Number(first > second) - Number(first < second);

/** Returns the unblocked `members` who joined after `userId`, oldest first. */
export function listNewcomers(members: Member[], userId: string, blockedIds: string[]): Member[] {
  const ownJoinedAt = members.find((member) => member.userId === userId)?.joinedAt;
  if (!ownJoinedAt) return [];
  const blockedIdSet = new Set(blockedIds);
  // The server's UTC timestamps sort as text, which saves parsing those of a large group.
  return members
    .filter((member) => member.joinedAt > ownJoinedAt && !blockedIdSet.has(member.userId))
    .sort((first, second) => compareText(first.joinedAt, second.joinedAt));
}

/** Removes and returns the leading `newcomers` who joined at or before `timestamp`. */
function takeJoinsUntil(newcomers: Member[], timestamp: string): Member[] {
  const laterIndex = newcomers.findIndex(({ joinedAt }) => joinedAt > timestamp);
  return newcomers.splice(0, laterIndex === -1 ? newcomers.length : laterIndex);
}

/** Returns one row for each local day on which any of `newcomers` joined. */
function buildJoinRows(newcomers: Member[]): JoinRow[] {
  const rows: JoinRow[] = [];
  const remaining = [...newcomers];
  for (let first = remaining.shift(); first; first = remaining.shift()) {
    const { userId, joinedAt } = first;
    const sameDayNewcomers = [
      first,
      ...takeJoinsUntil(remaining, endOfDay(joinedAt).toISOString()),
    ];
    rows.push({ key: `join ${userId}`, newcomers: sameDayNewcomers, joinedAt, startsDay: true });
  }
  return rows;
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
  newcomers: Member[],
  hasOldest: boolean,
): ChatRow[] {
  const rows: ChatRow[] = [];
  const remaining = [...newcomers];

  function appendJoins(joins: Member[]) {
    if (hasOldest || rows.length > 0) rows.push(...buildJoinRows(joins));
  }

  for (const row of messageRows) {
    const { status, createdAt } = row.message;
    // Unsent messages stay at the end.
    appendJoins(status === 'sent' ? takeJoinsUntil(remaining, createdAt) : remaining.splice(0));
    rows.push(row);
  }
  appendJoins(remaining);
  return rows.map(updateBoundaries);
}
