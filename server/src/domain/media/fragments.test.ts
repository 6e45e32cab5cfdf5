import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { KIB } from '@farhail/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { countDeclaredSamples } from './fragments';

test('counts a `trun` box once, even if it spans two read chunks', async () => {
  const file = Buffer.alloc(16 * 64 * KIB);
  for (let run = 0; run < 15; run++) {
    const offset = (run + 1) * 64 * KIB - run;
    file.write('trun', offset);
    file.writeUInt32BE(1000, offset + 8);
  }
  const directory = await mkdtemp(join(tmpdir(), 'farhail-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'video');
  await writeFile(path, file);

  expect(await countDeclaredSamples({ path, size: file.length })).toBe(15_000);
  expect(await countDeclaredSamples(file)).toBe(15_000);
});
