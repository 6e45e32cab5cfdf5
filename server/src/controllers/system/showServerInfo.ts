import type { ServerInfo } from '@farhail/protocol';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const showServerInfo = createAuthenticatedHandler(
  {},
  async (_input, { supportEmail }): Promise<ServerInfo> => ({ supportEmail }),
);
