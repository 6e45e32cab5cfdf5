import type { ServerInfo } from '@farhail/protocol';
import { handler } from '../../middleware/handler';

export const showServerInfo = handler(
  {},
  async (_input, { supportEmail }): Promise<ServerInfo> => ({ supportEmail }),
);
