import { accountOf } from '../../domain/accounts';
import { handler } from '../../middleware/handler';

export const showAccount = handler({}, ({ caller }, services) => accountOf(services, caller));
