// Writes mobile/assets/tones/*.wav. Run it from the repository root: npx tsx dev/generateTones.ts
import { writeFileSync } from 'node:fs';
import type { ToneName } from '@farhail/core';

const SAMPLE_RATE = 24_000;
const ATTACK_SECONDS = 0.006;
const DECAY_SECONDS = 0.09;
const NOTE_SECONDS = 0.26;
const OVERTONE_GAIN = 0.18;

// Pitches in hertz, all in G major.
const [G4, D5, G5, B5, D6, G6] = [392, 587.33, 783.99, 987.77, 1174.66, 1567.98];

interface Melody {
  pitches: number[];
  /** From the start of one note to the start of the next. */
  stepSeconds: number;
  gain: number;
}

// Rising melodies report a success, and falling or low ones a problem.
const MELODIES: Record<ToneName, Melody> = {
  sent: { pitches: [G5, D6], stepSeconds: 0.07, gain: 0.22 },
  notSent: { pitches: [G4, G4, G4], stepSeconds: 0.17, gain: 0.34 },
  recordingStopped: { pitches: [G6, G5], stepSeconds: 0.11, gain: 0.26 },
  queueEnded: { pitches: [D5], stepSeconds: 0, gain: 0.16 },
  disconnected: { pitches: [G5, D5, G4], stepSeconds: 0.15, gain: 0.26 },
  reconnected: { pitches: [G4, D5, G5], stepSeconds: 0.12, gain: 0.24 },
  message: { pitches: [G6, G6], stepSeconds: 0.12, gain: 0.18 },
  speechFailed: { pitches: [B5, G5, B5, G5], stepSeconds: 0.06, gain: 0.2 },
};

/** Returns the amplitude of a struck note, `seconds` after its start. */
function getNoteAmplitude(hertz: number, seconds: number): number {
  if (seconds < 0 || seconds > NOTE_SECONDS) return 0;
  const attack = Math.min(1, seconds / ATTACK_SECONDS);
  const decay = Math.exp(-seconds / DECAY_SECONDS) - Math.exp(-NOTE_SECONDS / DECAY_SECONDS);
  const phase = 2 * Math.PI * hertz * seconds;
  return attack * decay * (Math.sin(phase) + OVERTONE_GAIN * Math.sin(2 * phase));
}

function renderMelody({ pitches, stepSeconds, gain }: Melody): number[] {
  const length = Math.round(((pitches.length - 1) * stepSeconds + NOTE_SECONDS) * SAMPLE_RATE);
  return Array.from({ length }, (_, sampleIndex) => {
    const amplitudes = pitches.map((hertz, noteIndex) =>
      getNoteAmplitude(hertz, sampleIndex / SAMPLE_RATE - noteIndex * stepSeconds),
    );
    return gain * amplitudes.reduce((sum, amplitude) => sum + amplitude);
  });
}

/** Encodes mono, 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const headerBytes = 44;
  const file = Buffer.alloc(headerBytes + 2 * samples.length);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channels
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(2 * SAMPLE_RATE, 28); // Bytes per second
  file.writeUInt16LE(2, 32); // Bytes per frame
  file.writeUInt16LE(16, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(file.length - headerBytes, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * 0x7fff), headerBytes + 2 * index),
  );
  return file;
}

for (const [name, melody] of Object.entries(MELODIES))
  writeFileSync(`mobile/assets/tones/${name}.wav`, encodeWav(renderMelody(melody)));
