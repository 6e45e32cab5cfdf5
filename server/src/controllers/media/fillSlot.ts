import { finalizeUpload } from '../../domain/media/finalizeUpload';
import { checkSize, reopenSlot, reserveSlot } from '../../domain/media/slots';
import { stageUpload } from '../../domain/media/staging';
import type { Handler } from '../../middleware/handler';

export const fillSlot: Handler = async (request, response, services) => {
  const key = String(request.params.key);
  services.links.verify('upload', key, request.query);
  const slot = await reserveSlot(services, key);
  try {
    // A refused upload leaves its slot open, so tries have to count as well as slots.
    await services.limiter.spend('uploads', slot.ownerId ?? key);
    checkSize(slot.kind, Number(request.headers['content-length'] ?? 0));
    // Left open on a refusal, so that the phone gets the reason and not a broken connection.
    const body = request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>;
    await stageUpload(slot.kind, body, (upload) => finalizeUpload(services, slot, upload));
  } catch (error) {
    request.resume();
    await reopenSlot(services.db, key);
    throw error;
  }
  response.status(204).end();
};
