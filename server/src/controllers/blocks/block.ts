import { BlockRequest } from '@farhail/protocol';
import { commit } from '../../domain/change';
import { createBlock } from '../../domain/contacts/blocking';
import { handler } from '../../middleware/handler';

export const block = handler({ body: BlockRequest }, ({ body, caller }, services) =>
  commit(services, (change) => createBlock(change, caller.userId, body.userId)),
);
