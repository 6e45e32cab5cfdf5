import { readFile } from 'node:fs/promises';
import { PHOTO, ApiError } from '@farhail/protocol';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import type { ResizeOptions, Sharp } from 'sharp';
import type { Content } from '../../storage/mediaStore';
import type { Inspect, Inspected } from './inspection';

const AVATAR_EDGE_PX = 320;
const MAX_MEGAPIXELS = 120;
const SUPPORTED_EXTENSIONS = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];

// Each image occupies one of Node's four worker threads, which clips need for their disk writes.
const limitConcurrency = pLimit(2);

async function checkType(bytes: Buffer) {
  const type = await fileTypeFromBuffer(bytes);
  if (type?.ext === 'heic')
    throw new ApiError('bad_media', 'This photo is in HEIC format. Send it as a JPEG instead.');
  if (!type || !SUPPORTED_EXTENSIONS.includes(type.ext))
    throw new ApiError('bad_media', 'Photos must be JPEG, PNG, WebP, GIF or AVIF.');
}

/** Re-encoding removes all metadata. */
async function reencodeImage(image: Sharp, size: ResizeOptions): Promise<Inspected> {
  const { width, height, hasAlpha } = await image.metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw new ApiError('too_large', `Photos can have up to ${MAX_MEGAPIXELS} megapixels.`);
  image.resize({ ...size, withoutEnlargement: true });
  const encoded = hasAlpha ? image.png() : image.jpeg({ quality: 85 });
  const { data, info } = await encoded.toBuffer({ resolveWithObject: true });
  return {
    content: data,
    format: hasAlpha ? 'png' : 'jpg',
    width: info.width,
    height: info.height,
  };
}

async function inspectImage(upload: Content, edgePx: number, fit: ResizeOptions['fit']) {
  const bytes = Buffer.isBuffer(upload) ? upload : await readFile(upload.path);
  // Loaded on first use, since it takes 30 MB. No image is read twice, so the cache is off.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  try {
    await checkType(bytes);
    const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    return await reencodeImage(image, { width: edgePx, height: edgePx, fit });
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // Neither library has an error type for a malformed file.
    throw new ApiError('bad_media', 'This photo is damaged and can’t be read.');
  }
}

export const inspectPhoto: Inspect = (upload) =>
  limitConcurrency(() => inspectImage(upload, PHOTO.longEdgePx, 'inside'));

export const inspectAvatar: Inspect = (upload) =>
  limitConcurrency(() => inspectImage(upload, AVATAR_EDGE_PX, 'cover'));
