import { MINUTE, SECOND } from '@farhail/protocol';
import { and, between, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { isNotDeleted, memberships, messages, users } from '../db/schema';
import { getOnlyRow } from '../db/sql';
import { getRecipients, getMemberIds } from '../domain/recipients';
import { toMessage } from '../domain/messageView';
import { profileColumns } from '../domain/profiles';
import type { Services } from '../services';
import { deliverLocally } from './delivery';
import { disconnectEndedSessions } from './disconnectEndedSessions';

const POLL_INTERVAL_MS = 3 * SECOND;
// A more recent message may still be in transit through Redis.
const MIN_AGE_MS = 3 * SECOND;
// `createdAt` is set before the commit, so consecutive polls overlap by more than the query timeouts.
const OVERLAP_MS = 2 * MINUTE;

async function getDatabaseTime(db: Database) {
  const { rows } = await db.execute<{ now: string }>(sql`select to_json(now()) as now`);
  return Date.parse(getOnlyRow(rows).now);
}

const selectMessagesBetween = (db: Database, startTime: number, endTime: number) =>
  db
    .select({ id: messages.id, createdAt: messages.createdAt })
    .from(messages)
    .where(and(between(messages.createdAt, new Date(startTime), new Date(endTime)), isNotDeleted))
    .orderBy(messages.createdAt);

/** Delivers a stored message to the current members who had joined before it was sent. */
async function deliverStoredMessage(services: Services, messageId: string) {
  const { db, urlSigner } = services;
  const [row] = await db
    .select({ message: messages, sender: profileColumns })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(and(eq(messages.id, messageId), isNotDeleted));
  if (!row) return;
  const { conversationId, senderId, seq } = row.message;
  const recipients = await getRecipients(db, conversationId, senderId);
  const memberIds = new Set(await getMemberIds(db, conversationId, lt(memberships.joinedSeq, seq)));
  const wasMember = (userId: string) => memberIds.has(userId);
  deliverLocally(services, toMessage(row.message, row.sender, urlSigner), {
    listening: recipients.listening.filter(wasMember),
    quiet: recipients.quiet.filter(wasMember),
    blocking: recipients.blocking.filter(wasMember),
  });
}

/**
 * Polls the database for messages that never came through Redis, and delivers them. Their server
 * was disconnected from Redis, or exited after the commit, and may never be able to report that.
 */
export async function pollMissedMessages(services: Services) {
  const { db, deliveredMessages, tasks } = services;
  let lastPollTime = await getDatabaseTime(db);
  let lastPollUptimeMs = performance.now();
  // Clients fetch messages from before this server's start when they connect.
  const earlierMessages = await selectMessagesBetween(db, lastPollTime - OVERLAP_MS, lastPollTime);
  for (const { id, createdAt } of earlierMessages) deliveredMessages.set(id, createdAt.getTime());

  tasks.repeat(POLL_INTERVAL_MS, async () => {
    const now = await getDatabaseTime(db);
    const uptimeMs = performance.now();
    // Bounded by the monotonic clock, so that a jump of the database clock cannot widen the range.
    const startTime = Math.max(lastPollTime, now - (uptimeMs - lastPollUptimeMs)) - OVERLAP_MS;
    const recent = await selectMessagesBetween(db, startTime, now - MIN_AGE_MS);
    const missed = recent.filter(({ id }) => !deliveredMessages.has(id));
    // Sign-outs were lost along with these messages.
    if (missed.length) await disconnectEndedSessions(services);
    for (const { id } of missed) await deliverStoredMessage(services, id);

    lastPollTime = now;
    lastPollUptimeMs = uptimeMs;
    for (const [id, createdAt] of deliveredMessages)
      if (createdAt < now - OVERLAP_MS) deliveredMessages.delete(id);
  });
}
