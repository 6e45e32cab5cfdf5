import { readFileSync } from 'node:fs';
import { MIB } from '@farhail/protocol';
import { expect, type Locator } from '@playwright/test';
import sharp from 'sharp';
import type { Phone } from './phone';

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const fixture = (name: string, mimeType: string): PickedFile => ({
  name,
  mimeType,
  buffer: readFileSync(new URL(`../../fixtures/media/${name}`, import.meta.url)),
});

/** Red on the left, and on the right blue or see-through. */
export const twoHalves = (width: number, height: number, right = '#00f') =>
  sharp({ create: { width: width / 2, height, channels: 3, background: '#f00' } }).extend({
    right: width / 2,
    background: right,
  });

/** Readers stop at the end of the picture, so what follows only adds to the size. */
export const paddedTo = (megabytes: number, bytes: Buffer) =>
  Buffer.concat([bytes], megabytes * MIB);

/** A picture's size, and the colours of its first and last pixel, as in `f00f`. */
export async function describePicture(bytes: Buffer) {
  const { format, width, height, exif } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).ensureAlpha().raw().toBuffer();
  const corners = [pixels.subarray(0, 4), pixels.subarray(-4)].map((pixel) =>
    [...pixel].map((value) => (value > 127 ? 'f' : '0')).join(''),
  );
  return { format, width, height, corners, hasMetadata: !!exif };
}

/** From an open menu. `file` may also be a path. */
export async function choose({ page }: Phone, file: PickedFile | string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await (await chooser).setFiles(file);
}

export const expectDrawn = (within: Locator, width: number) =>
  expect
    .poll(() => within.locator('img').evaluateAll((all) => all.map((img) => img.naturalWidth)))
    .toEqual([width]);
