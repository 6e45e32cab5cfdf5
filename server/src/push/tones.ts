import { MINUTE, type PushAlert } from '@farhail/protocol';
import { and, eq, isNotNull, isNull, notBetween, or } from 'drizzle-orm';
import type { Database } from '../db/database';
import { memberships, sessions } from '../db/schema';
import { isAnyOf } from '../db/sql';
import { describeError } from '../faults';
import type { Services } from '../services';

/** Clips this close to a phone's last tone belong to the same burst. */
const BURST_MS = MINUTE;

type Target = { pushToken: string | null };

async function alertEach({ pushSender, log }: Services, targets: Target[], alert: PushAlert) {
  const alertOne = async (pushToken: string) => {
    try {
      await pushSender?.send(pushToken, alert);
    } catch (error) {
      log.warn(
        { reason: describeError(error).message.replaceAll(pushToken, '[token]') },
        'A push failed',
      );
    }
  };
  await Promise.all(targets.flatMap(({ pushToken }) => (pushToken ? [alertOne(pushToken)] : [])));
}

/** These people's signed-in phones that a push can reach. */
export const pushablePhones = (db: Database, userIds: string[]) =>
  db
    .select({ sessionId: sessions.id, pushToken: sessions.pushToken })
    .from(sessions)
    .where(and(isAnyOf(sessions.userId, userIds), isNotNull(sessions.pushToken)));

/** Alerts every phone of one person at once, whatever it was sent before. */
export async function pushToPerson(services: Services, userId: string, alert: PushAlert) {
  if (services.pushSender)
    await alertEach(services, await pushablePhones(services.db, [userId]), alert);
}

/** Sounds the clip tone on those of these phones that still listen and have had none for this burst. */
export async function soundTone(services: Services, sessionIds: string[], conversationId: string) {
  if (!sessionIds.length) return;
  const now = Date.now();
  // A time far in the future was stored by a wrong clock, and must not throttle until then.
  const isOutsideWindow = notBetween(
    sessions.tonedAt,
    new Date(now - BURST_MS),
    new Date(now + BURST_MS),
  );
  const targets = await services.db
    .update(sessions)
    .set({ tonedAt: new Date(now) })
    .from(memberships)
    .where(
      and(
        isAnyOf(sessions.id, sessionIds),
        isNotNull(sessions.pushToken),
        or(isNull(sessions.tonedAt), isOutsideWindow),
        eq(memberships.conversationId, conversationId),
        eq(memberships.userId, sessions.userId),
        eq(memberships.muted, false),
      ),
    )
    .returning({ pushToken: sessions.pushToken });
  await alertEach(services, targets, { kind: 'clip', conversationId });
}

/** The phone is awake, so the next clip that it misses starts a new burst. */
export async function endBurst({ db, pushSender }: Services, sessionId: string) {
  if (!pushSender) return;
  await db
    .update(sessions)
    .set({ tonedAt: null })
    .where(and(eq(sessions.id, sessionId), isNotNull(sessions.tonedAt)));
}
