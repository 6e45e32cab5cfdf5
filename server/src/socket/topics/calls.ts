import { SECOND } from '@farhail/protocol';
import { endExpiredCalls, listRingingCalls } from '../../domain/calls';
import type { Topic } from '../topic';

export const callTopic: Topic = {
  events: {},

  afterStart: (services) => services.tasks.repeat(SECOND, () => endExpiredCalls(services)),

  async afterWelcome({ principal, socket }, services) {
    for (const call of await listRingingCalls(services, principal.userId))
      socket.emit('call', call);
  },
};
