import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { KIB } from '@farhail/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { claimedFragmentSamples } from './fragments';

test('each run of samples counts once, wherever reading the file in chunks cuts through it', async () => {
  const file = Buffer.alloc(16 * 64 * KIB);
  for (let run = 0; run < 15; run++) {
    const at = (run + 1) * 64 * KIB - run;
    file.write('trun', at);
    file.writeUInt32BE(1000, at + 8);
  }
  const folder = await mkdtemp(join(tmpdir(), 'farhail-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'video');
  await writeFile(path, file);

  expect(await claimedFragmentSamples({ path, size: file.length })).toBe(15_000);
  expect(await claimedFragmentSamples(file)).toBe(15_000);
});
