// Exports the release's iOS and Android bundles, and fails if anything for development is in them.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { MIB } from '@farhail/protocol';
import { straysIn } from './bundleStrays';
import { expoInRelease } from './expoCli';

// React Native ships no Hermes compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
const scratch = mkdtempSync(join(tmpdir(), 'farhail-bundles-'));
const output = join(scratch, 'dist');

const read = (path: string) => readFileSync(join(output, path));
const megabytes = (...files: Buffer[]) => Number((Buffer.concat(files).length / MIB).toFixed(2));

function inspect({ bundle, assets }: { bundle: string; assets: { path: string }[] }) {
  const code = read(bundle);
  const map = JSON.parse(read(`${bundle}.map`).toString());
  return {
    strays: straysIn(code, map.sources),
    sizes: {
      form: hasCompiler ? 'bytecode' : 'JavaScript',
      modules: map.sources.length,
      MB: megabytes(code),
      'MB gzipped': megabytes(gzipSync(code)),
      'MB of assets': megabytes(...assets.map(({ path }) => read(path))),
    },
  };
}

try {
  const flags = [
    '--source-maps',
    '--output-dir',
    output,
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ];
  // Metro caches the server address with the code, so this made-up one gets a cache of its own.
  expoInRelease(['export', ...flags], { TMPDIR: scratch });

  const { fileMetadata } = JSON.parse(read('metadata.json').toString());
  const table = {};
  for (const platform of ['ios', 'android']) {
    const { strays, sizes } = inspect(fileMetadata[platform]);
    table[platform] = sizes;
    strays.forEach((stray) => console.error(`The ${platform} bundle holds ${stray}.`));
    if (strays.length) process.exitCode = 1;
  }
  console.table(table);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
