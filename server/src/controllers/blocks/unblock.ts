import { BlockRequest } from '@farhail/protocol';
import { commit } from '../../domain/change';
import { deleteBlock } from '../../domain/contacts/blocking';
import { handler } from '../../middleware/handler';

export const unblock = handler({ params: BlockRequest }, ({ params, caller }, services) =>
  commit(services, (change) => deleteBlock(change, caller.userId, params.userId)),
);
