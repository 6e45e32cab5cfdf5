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

export const readMediaFixture = (name: string, mimeType: string): PickedFile => ({
  name,
  mimeType,
  buffer: readFileSync(new URL(`../../fixtures/media/${name}`, import.meta.url)),
});

/** The left half is red, and the right half has the colour `right`. */
export const createTwoColourImage = (width: number, height: number, right = '#00f') =>
  sharp({ create: { width: width / 2, height, channels: 3, background: '#f00' } }).extend({
    right: width / 2,
    background: right,
  });

/** Decoders ignore trailing bytes, so the padding changes only the file size. */
export const padToMegabytes = (megabytes: number, bytes: Buffer) =>
  Buffer.concat([bytes], megabytes * MIB);

/** Returns an image's size, and the colours of its first and last pixel, as in `f00f`. */
export async function inspectImage(bytes: Buffer) {
  const { format, width, height, exif } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).ensureAlpha().raw().toBuffer();
  const corners = [pixels.subarray(0, 4), pixels.subarray(-4)].map((pixel) =>
    [...pixel].map((value) => (value > 127 ? 'f' : '0')).join(''),
  );
  return { format, width, height, corners, hasMetadata: !!exif };
}

/** Picks `file`, which may be a path, from an open attachment menu. */
export async function pickFile({ page }: Phone, file: PickedFile | string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await (await chooser).setFiles(file);
}

export const expectImageLoaded = (within: Locator, width: number) =>
  expect
    .poll(() => within.locator('img').evaluateAll((all) => all.map((img) => img.naturalWidth)))
    .toEqual([width]);
