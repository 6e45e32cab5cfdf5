import type { Attachment } from '@farhail/core';
import { MEDIA_LIMITS, MIB, PHOTO, ApiError, VIDEO } from '@farhail/protocol';
import type {
  MediaProcessor,
  ConversionJob,
  MediaAsset,
  MediaAssetKind,
  Size,
} from '../services/media/types';
import { formatMinutesSeconds, roundToSeconds } from './time';

const UNREADABLE_MESSAGES = {
  photo: 'This photo can’t be read. It may be damaged, or not a JPEG, PNG, WebP or HEIC file.',
  video: 'This video can’t be read. It may be damaged, or not an MP4 or MOV file.',
};
const COMPRESSION_FAILED_MESSAGE =
  'This video couldn’t be converted. Check that your phone has free space, and keep Farhail open meanwhile.';

const createTooLargeError = (kind: MediaAssetKind, formattedSize: string) =>
  new ApiError('too_large', `This ${kind} is ${formattedSize}. ${MEDIA_LIMITS[kind].errorMessage}`);

const createBadMediaHandler =
  (reason: string) =>
  (cause: unknown): never => {
    throw Object.assign(new ApiError('bad_media', reason), { cause });
  };

function fitToLongEdge({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO.longEdgePx / Math.max(width, height));
  const scalePixels = (pixels: number) => Math.max(1, Math.round(pixels * scale));
  return { width: scalePixels(width), height: scalePixels(height) };
}

async function checkFileSize(mediaProcessor: MediaProcessor, { kind, uri }: MediaAsset) {
  const bytes = await mediaProcessor.getSizeInBytes(uri);
  // Rounded up, so that a file just past the limit does not seem to be on it.
  const megabytes = Math.ceil((10 * bytes) / MIB) / 10;
  if (bytes > MEDIA_LIMITS[kind].maxBytes) throw createTooLargeError(kind, `${megabytes} MB`);
}

async function preparePhoto(mediaProcessor: MediaProcessor, uri: string): Promise<Attachment> {
  const photo = await mediaProcessor
    .reencodeImage(uri, fitToLongEdge)
    .catch(createBadMediaHandler(UNREADABLE_MESSAGES.photo));
  return { kind: 'photo', ...photo };
}

async function measureVideo(mediaProcessor: MediaProcessor, uri: string) {
  mediaProcessor.discard((await mediaProcessor.extractPosterFrame(uri)).uri);
  return Math.round(await mediaProcessor.getDurationMs(uri));
}

async function prepareVideo(
  mediaProcessor: MediaProcessor,
  originalUri: string,
  job: ConversionJob,
): Promise<Attachment> {
  const durationMs = await measureVideo(mediaProcessor, originalUri).catch(
    createBadMediaHandler(UNREADABLE_MESSAGES.video),
  );
  // A camera that stops at the limit overshoots by a frame or two.
  if (roundToSeconds(durationMs) > roundToSeconds(VIDEO.maxMs))
    throw createTooLargeError('video', `${formatMinutesSeconds(durationMs)} long`);
  if (job.signal.aborted) throw new Error('Video conversion was aborted.');

  const uri = await mediaProcessor
    .compress(originalUri, job)
    .catch(createBadMediaHandler(COMPRESSION_FAILED_MESSAGE));
  // Taken from the result, since a frame of the original may be many times larger.
  const poster = await mediaProcessor.extractPosterFrame(uri).catch((error: unknown) => {
    // After a muxing error Android's compressor reports success, with an unreadable file.
    mediaProcessor.discard(uri);
    return createBadMediaHandler(COMPRESSION_FAILED_MESSAGE)(error);
  });
  return {
    ...poster,
    kind: 'video',
    uri,
    contentType: 'video/mp4',
    durationMs,
    posterUri: poster.uri,
  };
}

/** Converts `asset` for sending, or rejects with an `ApiError` that has a user-facing reason. */
export async function prepareAttachment(
  mediaProcessor: MediaProcessor,
  asset: MediaAsset,
  job: ConversionJob,
): Promise<Attachment> {
  // A capture is exempt: the user cannot choose its size, and conversion reduces it.
  if (asset.source === 'library') await checkFileSize(mediaProcessor, asset);
  return (asset.kind === 'photo' ? preparePhoto : prepareVideo)(mediaProcessor, asset.uri, job);
}

export function deleteAttachmentFiles(mediaProcessor: MediaProcessor, attachment: Attachment) {
  mediaProcessor.discard(attachment.uri);
  if (attachment.kind === 'video' && attachment.posterUri)
    mediaProcessor.discard(attachment.posterUri);
}

/** Returns the user-facing warning for a format that can be animated: conversion keeps one frame. */
export function getAnimationWarning({ mimeType }: MediaAsset) {
  if (mimeType === 'image/gif') return 'A GIF becomes a still picture.';
  if (mimeType === 'image/webp') return 'If this picture is animated, it becomes a still.';
  return null;
}
