import { Speaking, Visibility } from '@farhail/protocol';
import { getRecipients } from '../../domain/recipients';
import { requireSender } from '../../domain/guard';
import type { Services } from '../../services';
import { watchingRoom } from '../notifier';
import type { ClientConnection } from '../connections';
import { listener, type Topic } from '../topic';

async function announce(
  { conversationId, speaking }: Speaking,
  connection: ClientConnection,
  { db, io, connections }: Services,
) {
  const { userId } = connection.caller;
  // Someone who was removed in mid-sentence may still say that they have stopped.
  const wasSpeaking = !speaking && connection.speakingIn.delete(conversationId);
  if (!wasSpeaking) await requireSender(db, conversationId, userId);
  if (speaking) connection.speakingIn.add(conversationId);

  const { listening, quiet } = await getRecipients(db, conversationId, userId);
  // A dead socket is noticed late, when its owner may be talking on a new one.
  const goesOn =
    !speaking && connections.of(userId).some(({ speakingIn }) => speakingIn.has(conversationId));
  if (goesOn) return;
  const others = [...listening, ...quiet].filter((id) => id !== userId);
  if (others.length)
    io.to(others.map(watchingRoom)).emit('member.speaking', { conversationId, userId, speaking });
}

export const speakingTopic: Topic = {
  events: {
    'member.speaking': listener({ schema: Speaking, lane: 'speaking' }, announce),
    visibility: listener({ schema: Visibility, rate: null }, ({ visible }, { socket, caller }) =>
      socket[visible ? 'join' : 'leave'](watchingRoom(caller.userId)),
    ),
  },

  afterDisconnect: (connection, services) =>
    connection.lanes.speaking(async () => {
      for (const conversationId of connection.speakingIn)
        await announce({ conversationId, speaking: false }, connection, services);
    }, Infinity),
};
