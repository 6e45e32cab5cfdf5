import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

// The protocol is TypeScript source, so it goes into the bundles; all else is installed beside them.
const { outputFiles } = await build({
  entryPoints: { index: 'src/index.ts', admin: 'src/admin/index.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@farhail/')),
  write: false,
});

await mkdir('dist', { recursive: true });
for (const { path, contents } of outputFiles) {
  // Written atomically, so that a server starting during a build never reads a partial file.
  const tempPath = `${path}.${process.pid}`;
  await writeFile(tempPath, contents);
  await rename(tempPath, path);
}
