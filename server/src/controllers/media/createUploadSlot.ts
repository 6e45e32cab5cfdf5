import { SlotRequest, type UploadSlot } from '@farhail/protocol';
import { checkSize, openSlot } from '../../domain/media/slots';
import { handler } from '../../middleware/handler';

export const createUploadSlot = handler(
  { body: SlotRequest, rate: 'uploads' },
  async ({ body: { kind, size }, caller }, services): Promise<UploadSlot> => {
    if (size) checkSize(kind, size);
    const { key } = await openSlot(services, caller.userId, kind);
    return { mediaKey: key, uploadUrl: services.links.upload(key) };
  },
);
