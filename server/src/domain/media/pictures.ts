import { readFile } from 'node:fs/promises';
import { PHOTO, ApiError } from '@farhail/protocol';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import type { ResizeOptions } from 'sharp';
import type { Content } from '../../storage/mediaStore';
import type { Inspect, Inspected } from './inspection';

const AVATAR_EDGE_PX = 320;
const MAX_MEGAPIXELS = 120;
const READABLE = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];

// Each picture occupies one of Node's four worker threads, which clips need for their disk writes.
const limitConcurrency = pLimit(2);

async function checkType(bytes: Buffer) {
  const type = await fileTypeFromBuffer(bytes);
  if (type?.ext === 'heic')
    throw new ApiError('bad_media', 'This photo is in HEIC format. Send it as a JPEG instead.');
  if (!type || !READABLE.includes(type.ext))
    throw new ApiError('bad_media', 'Photos must be JPEG, PNG, WebP, GIF or AVIF.');
}

/** Drawing a picture afresh turns it upright and leaves all its metadata behind. */
async function redraw(bytes: Buffer, size: ResizeOptions): Promise<Inspected> {
  await checkType(bytes);
  // Loaded with the first picture, since it takes 30 MB. None is seen twice, so nothing is cached.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const picture = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height, hasAlpha } = await picture.metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw new ApiError('too_large', `Photos can have up to ${MAX_MEGAPIXELS} megapixels.`);
  picture.resize({ ...size, withoutEnlargement: true });
  const encoded = hasAlpha ? picture.png() : picture.jpeg({ quality: 85 });
  const { data, info } = await encoded.toBuffer({ resolveWithObject: true });
  return {
    content: data,
    format: hasAlpha ? 'png' : 'jpg',
    width: info.width,
    height: info.height,
  };
}

const inspector =
  (edgePx: number, fit: ResizeOptions['fit']): Inspect =>
  (upload: Content) =>
    limitConcurrency(async () => {
      const bytes = Buffer.isBuffer(upload) ? upload : await readFile(upload.path);
      return redraw(bytes, { width: edgePx, height: edgePx, fit }).catch((error: unknown) => {
        throw error instanceof ApiError
          ? error
          : new ApiError('bad_media', 'This photo is damaged and can’t be read.');
      });
    });

export const inspectPhoto = inspector(PHOTO.longEdgePx, 'inside');
export const inspectAvatar = inspector(AVATAR_EDGE_PX, 'cover');
