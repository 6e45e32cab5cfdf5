import { MINUTE, type PushAlert } from '@farhail/protocol';
import { and, eq, isNotNull, isNull, notBetween, or } from 'drizzle-orm';
import type { Database } from '../db/database';
import { memberships, sessions } from '../db/schema';
import { isAnyOf } from '../db/sql';
import { describeError } from '../errors';
import type { Services } from '../services';

/** The minimum time between two clip pushes to one session. */
const CLIP_PUSH_INTERVAL_MS = MINUTE;

type PushTarget = { pushToken: string | null };

async function sendPushes({ pushSender, log }: Services, targets: PushTarget[], alert: PushAlert) {
  const sendPush = async (pushToken: string) => {
    try {
      await pushSender?.send(pushToken, alert);
    } catch (error) {
      log.warn(
        { reason: describeError(error).message.replaceAll(pushToken, '[token]') },
        'A push failed',
      );
    }
  };
  await Promise.all(targets.flatMap(({ pushToken }) => (pushToken ? [sendPush(pushToken)] : [])));
}

/** Returns the sessions of `userIds` that have a push token. */
export const listPushTargets = (db: Database, userIds: string[]) =>
  db
    .select({ sessionId: sessions.id, pushToken: sessions.pushToken })
    .from(sessions)
    .where(and(isAnyOf(sessions.userId, userIds), isNotNull(sessions.pushToken)));

/** Sends `alert` to every session of `userId`, without throttling. */
export async function pushToUser(services: Services, userId: string, alert: PushAlert) {
  if (services.pushSender)
    await sendPushes(services, await listPushTargets(services.db, [userId]), alert);
}

/** Pushes to each of `sessionIds` that is not throttled and has not muted `conversationId`. */
export async function sendClipPush(
  services: Services,
  sessionIds: string[],
  conversationId: string,
) {
  if (!sessionIds.length) return;
  const now = Date.now();
  // A time far in the future was stored by a wrong clock, and must not throttle until then.
  const isOutsideWindow = notBetween(
    sessions.lastPushAt,
    new Date(now - CLIP_PUSH_INTERVAL_MS),
    new Date(now + CLIP_PUSH_INTERVAL_MS),
  );
  const targets = await services.db
    .update(sessions)
    .set({ lastPushAt: new Date(now) })
    .from(memberships)
    .where(
      and(
        isAnyOf(sessions.id, sessionIds),
        isNotNull(sessions.pushToken),
        or(isNull(sessions.lastPushAt), isOutsideWindow),
        eq(memberships.conversationId, conversationId),
        eq(memberships.userId, sessions.userId),
        eq(memberships.muted, false),
      ),
    )
    .returning({ pushToken: sessions.pushToken });
  await sendPushes(services, targets, { kind: 'clip', conversationId });
}

/** Lets the next clip that `sessionId` misses be pushed at once. */
export async function resetPushThrottle({ db, pushSender }: Services, sessionId: string) {
  if (!pushSender) return;
  await db
    .update(sessions)
    .set({ lastPushAt: null })
    .where(and(eq(sessions.id, sessionId), isNotNull(sessions.lastPushAt)));
}
