import { SlotRequest, type UploadSlot } from '@farhail/protocol';
import { checkSize, createSlot } from '../../domain/media/slots';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const createUploadSlot = createAuthenticatedHandler(
  { body: SlotRequest, rate: 'uploads' },
  async ({ body: { kind, size }, principal }, services): Promise<UploadSlot> => {
    if (size) checkSize(kind, size);
    const { key } = await createSlot(services, principal.userId, kind);
    return { mediaKey: key, uploadUrl: services.urlSigner.upload(key) };
  },
);
