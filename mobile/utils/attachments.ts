import type { Attachment } from '@farhail/core';
import { MEDIA_LIMITS, MIB, PHOTO, ApiError, VIDEO } from '@farhail/protocol';
import type { Darkroom, Job, Shot, ShotKind, Size } from '../services/media/types';
import { formatMinutesSeconds, roundToSeconds } from './time';

const UNREADABLE = {
  photo: 'This photo can’t be read. It may be damaged, or not a JPEG, PNG, WebP or HEIC file.',
  video: 'This video can’t be read. It may be damaged, or not an MP4 or MOV file.',
};
const NOT_COMPRESSED =
  'This video couldn’t be converted. Check that your phone has free space, and keep Farhail open meanwhile.';

const pastLimit = (kind: ShotKind, measure: string) =>
  new ApiError('too_large', `This ${kind} is ${measure}. ${MEDIA_LIMITS[kind].refusal}`);

const refuseWith =
  (reason: string) =>
  (cause: unknown): never => {
    throw Object.assign(new ApiError('bad_media', reason), { cause });
  };

function withinLongEdge({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO.longEdgePx / Math.max(width, height));
  const scaled = (pixels: number) => Math.max(1, Math.round(pixels * scale));
  return { width: scaled(width), height: scaled(height) };
}

async function checkBytes(darkroom: Darkroom, { kind, uri }: Shot) {
  const bytes = await darkroom.bytesIn(uri);
  // Rounded up, so that a file just past the limit does not seem to be on it.
  const megabytes = Math.ceil((10 * bytes) / MIB) / 10;
  if (bytes > MEDIA_LIMITS[kind].maxBytes) throw pastLimit(kind, `${megabytes} MB`);
}

async function developPhoto(darkroom: Darkroom, uri: string): Promise<Attachment> {
  const photo = await darkroom.redraw(uri, withinLongEdge).catch(refuseWith(UNREADABLE.photo));
  return { kind: 'photo', ...photo };
}

async function measureVideo(darkroom: Darkroom, uri: string) {
  darkroom.discard((await darkroom.posterOf(uri)).uri);
  return Math.round(await darkroom.durationMsOf(uri));
}

async function developVideo(darkroom: Darkroom, original: string, job: Job): Promise<Attachment> {
  const durationMs = await measureVideo(darkroom, original).catch(refuseWith(UNREADABLE.video));
  // A camera that stops at the limit overshoots by a frame or two.
  if (roundToSeconds(durationMs) > roundToSeconds(VIDEO.maxMs))
    throw pastLimit('video', `${formatMinutesSeconds(durationMs)} long`);
  if (job.signal.aborted) throw new Error('The video is no longer wanted.');

  const uri = await darkroom.compress(original, job).catch(refuseWith(NOT_COMPRESSED));
  // Taken from the result, since a frame of the original may be many times larger.
  const poster = await darkroom.posterOf(uri).catch((error: unknown) => {
    // After a muxing error Android's compressor reports success, with an unreadable file.
    darkroom.discard(uri);
    return refuseWith(NOT_COMPRESSED)(error);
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

/** Makes a shot fit to send, or rejects with a refusal that says why not. */
export async function develop(darkroom: Darkroom, shot: Shot, job: Job): Promise<Attachment> {
  // Nobody can ask the camera for a smaller file, and it is about to shrink anyway.
  if (shot.source === 'library') await checkBytes(darkroom, shot);
  return (shot.kind === 'photo' ? developPhoto : developVideo)(darkroom, shot.uri, job);
}

export function discardDeveloped(darkroom: Darkroom, attachment: Attachment) {
  darkroom.discard(attachment.uri);
  if (attachment.kind === 'video' && attachment.posterUri) darkroom.discard(attachment.posterUri);
}

/** Returns the user-facing warning for a format that can be animated: conversion keeps one frame. */
export function getAnimationWarning({ mimeType }: Shot) {
  if (mimeType === 'image/gif') return 'A GIF becomes a still picture.';
  if (mimeType === 'image/webp') return 'If this picture is animated, it becomes a still.';
  return null;
}
