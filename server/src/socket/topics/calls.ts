import { SECOND } from '@farhail/protocol';
import { endRungOutCalls, ringingCallsOf } from '../../domain/calls';
import type { Topic } from '../topic';

export const callTopic: Topic = {
  events: {},

  afterStart: (services) => services.tasks.repeat(SECOND, () => endRungOutCalls(services)),

  async afterWelcome({ caller, socket }, services) {
    for (const call of await ringingCallsOf(services, caller.userId)) socket.emit('call', call);
  },
};
