/**
 * Changes the volume of mono AAC-LC without decoding it (ISO/IEC 14496-3, `raw_data_block`).
 *
 * A decoder scales all of a frame by its 8-bit `global_gain`, so adding 1 to that field in every frame
 * raises the clip by 1.5 dB and loses nothing. A frame starts with these bit fields:
 *
 *   any number of fill elements:  id = 6 (3 bits), byte count (4 bits, 8 more if 15), the bytes
 *   the single channel element:   id = 0 (3 bits), instance tag (4 bits), global_gain (8 bits)
 */

/** One step multiplies the amplitude by the fourth root of 2. */
export const GAIN_STEP_DB = 20 * Math.log10(2 ** 0.25);

const SINGLE_CHANNEL_ELEMENT_ID = 0;
const FILL_ELEMENT_ID = 6;
const EXTENDED_FILL_COUNT = 15;
const MAX_GLOBAL_GAIN = 255;

/** Reads up to 8 bits, which span at most two bytes. Bits past the end of `frame` read as 0. */
function readBits(frame: Uint8Array, bitOffset: number, bitCount: number): number {
  const byteIndex = Math.floor(bitOffset / 8);
  const bytePair = ((frame[byteIndex] ?? 0) << 8) | (frame[byteIndex + 1] ?? 0);
  return (bytePair >> (16 - (bitOffset % 8) - bitCount)) & (2 ** bitCount - 1);
}

/** Writes the 8 bits of `value`, most significant first. */
function writeByte(frame: Uint8Array, bitOffset: number, value: number) {
  const byteIndex = Math.floor(bitOffset / 8);
  const bytePair = new DataView(frame.buffer, frame.byteOffset + byteIndex, 2);
  const shift = 8 - (bitOffset % 8);
  bytePair.setUint16(0, (bytePair.getUint16(0) & ~(0xff << shift)) | (value << shift));
}

/** Returns the bit offset of `global_gain`, or null if `frame` has another layout. */
function findGlobalGain(frame: Uint8Array): number | null {
  let bitOffset = 0;
  function readField(bitCount: number) {
    const value = readBits(frame, bitOffset, bitCount);
    bitOffset += bitCount;
    return value;
  }

  let elementId = readField(3);
  while (elementId === FILL_ELEMENT_ID) {
    let byteCount = readField(4);
    if (byteCount === EXTENDED_FILL_COUNT) byteCount += readField(8) - 1;
    bitOffset += 8 * byteCount;
    elementId = readField(3);
  }
  const gainOffset = bitOffset + 4;
  const isInsideFrame = gainOffset + 8 < 8 * frame.length;
  return elementId === SINGLE_CHANNEL_ELEMENT_ID && isInsideFrame ? gainOffset : null;
}

/** Adds `gainSteps` to all `frames` in place, or to none if any of them has another layout. */
export function applyAacGain(frames: Uint8Array[], gainSteps: number) {
  const fields: { frame: Uint8Array; bitOffset: number }[] = [];
  for (const frame of frames) {
    const bitOffset = findGlobalGain(frame);
    if (bitOffset === null) return;
    fields.push({ frame, bitOffset });
  }
  for (const { frame, bitOffset } of fields) {
    const globalGain = readBits(frame, bitOffset, 8) + gainSteps;
    writeByte(frame, bitOffset, Math.min(Math.max(globalGain, 0), MAX_GLOBAL_GAIN));
  }
}
