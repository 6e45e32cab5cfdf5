import { LoudnessQuery, UploadPartQuery, type Loudness } from '@farhail/protocol';
import type { Request } from 'express';
import type { SlotRow } from '../../db/schema';
import { finalizeUpload, getInspector } from '../../domain/media/finalizeUpload';
import {
  checkSize,
  createIncompleteUploadError,
  reopenSlot,
  reserveSlot,
} from '../../domain/media/slots';
import { bufferUpload } from '../../domain/media/bufferUpload';
import { concatParts, deletePart, deleteParts, storePart } from '../../domain/media/uploadParts';
import type { Handler } from '../../middleware/handler';
import { parse } from '../../middleware/parse';
import type { Services } from '../../services';
import { getContentSize } from '../../storage/mediaStore';

type Body = AsyncIterable<Buffer>;

/** Throws `upload_incomplete` if the connection closes before the end of the body. */
async function* readBody(request: Request): Body {
  try {
    // Not destroyed on an error, so that the client gets the response instead of a reset.
    yield* request.iterator({ destroyOnReturn: false }) as Body;
  } catch (error) {
    throw request.readableAborted ? createIncompleteUploadError() : error;
  }
}

function appendPart({ db, store }: Services, { key, kind }: SlotRow, offset: number, body: Body) {
  return bufferUpload(kind, body, async (part) => {
    const receivedBytes = offset + getContentSize(part);
    checkSize(kind, receivedBytes);
    await storePart(store, key, offset, part);
    if (await reopenSlot(db, key, receivedBytes)) return;
    // The slot was discarded meanwhile, so no cleanup would find this part.
    await deletePart(store, key, offset);
    throw createIncompleteUploadError();
  });
}

async function completeUpload(
  services: Services,
  slot: SlotRow,
  offset: number,
  body: Body,
  loudness?: Loudness,
) {
  const { store, tasks } = services;
  const inspect = getInspector(slot.kind, loudness);
  const file = concatParts(store, slot.key, offset, body);
  await bufferUpload(slot.kind, file, (upload) => finalizeUpload(services, slot, upload, inspect));
  if (offset > 0) tasks.run(deleteParts(store, slot.key));
}

export const uploadMedia: Handler = async (request, response, services) => {
  const key = String(request.params.key);
  const { offset, hasMore } = parse(UploadPartQuery, request.query);
  // A slow upload can outlast its URL. `reserveSlot` rejects an `offset` unless the upload has started.
  services.urlSigner.verify('upload', key, request.query, { allowExpired: offset > 0 });
  const slot = await reserveSlot(services, key, undefined, offset);
  try {
    // A rejected upload leaves its slot open, so attempts are rate-limited as well as slots.
    // Only the last part counts as an upload, since clips share that limit.
    await services.limiter.consumeQuota(hasMore ? 'requests' : 'uploads', slot.ownerId ?? key);
    checkSize(slot.kind, offset + Number(request.headers['content-length'] ?? 0));
    const body = readBody(request);
    if (hasMore) await appendPart(services, slot, offset, body);
    else await completeUpload(services, slot, offset, body, LoudnessQuery.parse(request.query));
  } catch (error) {
    request.resume();
    await reopenSlot(services.db, key, offset);
    throw error;
  }
  response.status(204).end();
};
