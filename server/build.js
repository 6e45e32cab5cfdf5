import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

// The protocol is TypeScript source, so it goes into the bundle; all else is installed beside it.
const { outputFiles } = await build({
  entryPoints: ['src/index.ts'],
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@farhail/')),
  write: false,
});

// Swapped in whole, so that a server starting during a build never reads half a file.
const draft = `dist/index.js.${process.pid}`;
await mkdir('dist', { recursive: true });
await writeFile(draft, outputFiles[0].contents);
await rename(draft, 'dist/index.js');
