import { Speaking, Visibility } from '@farhail/protocol';
import { getForegroundRoom, setSpeaking } from '../speakingIndicator';
import { createEventHandler, type Topic } from '../topic';

export const speakingTopic: Topic = {
  events: {
    'member.speaking': createEventHandler({ schema: Speaking, queue: 'speaking' }, setSpeaking),
    visibility: createEventHandler({ schema: Visibility, rate: null }, ({ visible }, { socket }) =>
      socket[visible ? 'join' : 'leave'](getForegroundRoom(socket)),
    ),
  },

  afterDisconnect: (connection, services) =>
    connection.queues.speaking(async () => {
      for (const conversationId of connection.speakingIn)
        await setSpeaking({ conversationId, speaking: false }, connection, services);
    }, Infinity),
};
