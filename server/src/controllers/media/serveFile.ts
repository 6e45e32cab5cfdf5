import { pipeline } from 'node:stream/promises';
import { SIGNED_URL_TTL_MS, ApiError, SECOND } from '@farhail/protocol';
import type { Request, Response } from 'express';
import { CONTENT_TYPES, splitFileName, type Format } from '../../domain/media/formats';
import { describeError, DependencyError } from '../../errors';
import type { Handler } from '../../middleware/handler';
import type { ByteRange } from '../../storage/mediaStore';

const throwStorageError = DependencyError.createRethrower('media store');
const createMissingFileError = () => new ApiError('not_found', 'This file is no longer available.');

// The app caches clips itself, and could not remove a deleted one from the system's HTTP cache.
const getCacheControl = (format: Format) =>
  format === 'm4a' ? 'no-store' : `private, max-age=${SIGNED_URL_TTL_MS / SECOND}, immutable`;

/** One range is honoured. HTTP lets a server answer anything else with the whole file. */
function parseRange(request: Request, size: number): ByteRange | 'unsatisfiable' | undefined {
  const ranges = request.range(size, { combine: true });
  if (typeof ranges !== 'object') return Number(ranges) === -1 ? 'unsatisfiable' : undefined;
  return ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

function writeHead(response: Response, format: Format, size: number, range?: ByteRange) {
  return response.writeHead(range ? 206 : 200, {
    'Content-Type': CONTENT_TYPES[format],
    'Content-Length': range ? range.end - range.start + 1 : size,
    'Accept-Ranges': 'bytes',
    'Cache-Control': getCacheControl(format),
    ...(range && { 'Content-Range': `bytes ${range.start}-${range.end}/${size}` }),
  });
}

/** The signed URL authorises the download, so it needs no database query. */
export const serveFile: Handler = async (request, response, services) => {
  const { urlSigner, store, clipMemoryCache, revokedMediaKeys } = services;
  const file = String(request.params.file);
  urlSigner.verify('download', file, request.query);
  const { key, format } = splitFileName(file);
  if (revokedMediaKeys.has(key)) throw createMissingFileError();

  const clip =
    format === 'm4a' ? await clipMemoryCache.fetch(key).catch(throwStorageError) : undefined;
  const size = clip?.length ?? (await store.size(key).catch(throwStorageError));
  if (size === null) throw createMissingFileError();
  const range = parseRange(request, size);
  if (range === 'unsatisfiable')
    return void response.writeHead(416, { 'Content-Range': `bytes */${size}` }).end();
  if (clip)
    return void writeHead(response, format, size, range).end(
      range ? clip.subarray(range.start, range.end + 1) : clip,
    );

  const bytes = await store.read(key, range).catch(throwStorageError);
  await pipeline(bytes, writeHead(response, format, size, range)).catch((error: unknown) => {
    // A player closes the connection whenever it seeks.
    if (describeError(error).code !== 'ERR_STREAM_PREMATURE_CLOSE') throwStorageError(error);
  });
};
