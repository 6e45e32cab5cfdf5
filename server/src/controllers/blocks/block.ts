import { BlockRequest } from '@farhail/protocol';
import { commit } from '../../domain/change';
import { imposeBlock } from '../../domain/contacts/blocking';
import { handler } from '../../middleware/handler';

export const block = handler({ body: BlockRequest }, ({ body, caller }, services) =>
  commit(services, (change) => imposeBlock(change, caller.userId, body.userId)),
);
