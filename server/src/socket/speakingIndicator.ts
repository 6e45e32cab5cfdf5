import { SECOND, type Message, type Speaking } from '@farhail/protocol';
import { requireSender } from '../domain/memberAccess';
import { getRecipients, type Recipients } from '../domain/recipients';
import type { Services } from '../services';
import { usesClipFrames } from './clipFrames';
import type { ClientConnection } from './connections';
import type { ClientSocket } from './io';

// On all but slow links, the clip is delivered within this time of the release.
const DEFERRED_STOP_DELAY_MS = SECOND / 2;

/**
 * Room prefixes for foreground sockets. A client that sets `auth.clipFrames` ends the
 * indicator when the talker's clip arrives, which saves one socket write per listener.
 */
const EXPLICIT_STOP_PREFIX = 'watching:';
const IMPLICIT_STOP_PREFIX = 'watching-clips:';

/** Returns the room that `socket` is in while its app is visible. */
export function getForegroundRoom(socket: ClientSocket) {
  const prefix = usesClipFrames(socket) ? IMPLICIT_STOP_PREFIX : EXPLICIT_STOP_PREFIX;
  return prefix + socket.data.userId;
}

function emitSpeaking(
  { io }: Services,
  roomPrefix: string,
  { listening, quiet }: Recipients,
  event: Speaking & { userId: string },
) {
  const rooms = [...listening, ...quiet]
    .filter((userId) => userId !== event.userId)
    .map((userId) => roomPrefix + userId);
  if (rooms.length) io.to(rooms).emit('member.speaking', event);
}

const isSpeaking = ({ connections }: Services, userId: string, conversationId: string) =>
  connections.getByUser(userId).some(({ speakingIn }) => speakingIn.has(conversationId));

/** Emits `member.speaking` for the user of `connection` to the conversation's other members. */
export async function setSpeaking(
  { conversationId, speaking }: Speaking,
  { principal: { userId }, speakingIn, deferredStops }: ClientConnection,
  services: Services,
) {
  // A user who was removed while speaking may still send the stop.
  const wasSpeaking = !speaking && speakingIn.delete(conversationId);
  if (!wasSpeaking) await requireSender(services.db, conversationId, userId);
  if (speaking) speakingIn.add(conversationId);

  const recipients = await getRecipients(services.db, conversationId, userId);
  // A dead socket is detected late, when its user may be speaking on a new one.
  if (!speaking && isSpeaking(services, userId, conversationId)) return;
  const event = { conversationId, userId, speaking };
  emitSpeaking(services, EXPLICIT_STOP_PREFIX, recipients, event);
  if (speaking) return emitSpeaking(services, IMPLICIT_STOP_PREFIX, recipients, event);

  deferredStops.add(conversationId);
  services.tasks.runAfter(DEFERRED_STOP_DELAY_MS, async () => {
    if (deferredStops.delete(conversationId) && !isSpeaking(services, userId, conversationId))
      emitSpeaking(services, IMPLICIT_STOP_PREFIX, recipients, event);
  });
}

/** Call after delivering a clip: it replaces the deferred stop, and ends even a newer indicator. */
export function updateSpeakingAfterClip(
  services: Services,
  { conversationId, senderId: userId }: Message,
  recipients: Recipients,
) {
  if (!userId) return;
  for (const { deferredStops } of services.connections.getByUser(userId))
    deferredStops.delete(conversationId);
  if (isSpeaking(services, userId, conversationId))
    emitSpeaking(services, IMPLICIT_STOP_PREFIX, recipients, {
      conversationId,
      userId,
      speaking: true,
    });
}
