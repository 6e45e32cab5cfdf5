import { getAccount } from '../../domain/accounts';
import { handler } from '../../middleware/handler';

export const showAccount = handler({}, ({ caller }, services) => getAccount(services, caller));
