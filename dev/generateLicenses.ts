// Writes mobile/assets/licenses.json. Run it from the repository root: npx tsx dev/generateLicenses.ts
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const APP_WORKSPACES = ['mobile', 'core', 'protocol'];

/** Third-party work inside a package, under a licence that the package does not declare. */
const EMBEDDED_NOTICES = [
  {
    id: 'Material Icons',
    license: 'Apache-2.0',
    text: 'By Google, under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0',
  },
  {
    id: 'TAndroidLame',
    license: 'GPL-3.0',
    text: 'Linked by the video compressor on Android, under the GNU General Public License, version 3: https://www.gnu.org/licenses/gpl-3.0',
  },
];

interface Manifest {
  license: string;
  dependencies: Record<string, string>;
}

const readManifest = (directory: string) =>
  JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as Manifest;

/** Joins hard-wrapped lines, which would break raggedly on a phone. */
const unwrapParagraphs = (text: string) =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

function readNotice(workspace: string, packageName: string) {
  const hoistedDirectory = join('node_modules', packageName);
  const nestedDirectory = join(workspace, hoistedDirectory);
  const directory = existsSync(nestedDirectory) ? nestedDirectory : hoistedDirectory;
  const { license } = readManifest(directory);
  const text = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    .map(({ name }) => unwrapParagraphs(readFileSync(join(directory, name), 'utf8')))
    .join('\n\n');
  return { id: packageName, license, text: text || `Published under the ${license} licence.` };
}

const packageNotices = APP_WORKSPACES.flatMap((workspace) =>
  Object.keys(readManifest(workspace).dependencies)
    .filter((packageName) => !packageName.startsWith('@farhail/'))
    .map((packageName) => readNotice(workspace, packageName)),
);
const noticesById = new Map(
  [...packageNotices, ...EMBEDDED_NOTICES].map((notice) => [notice.id, notice]),
);
const notices = [...noticesById.values()].sort((a, b) => a.id.localeCompare(b.id, 'en'));
const texts = [...new Set(notices.map(({ text }) => text))];
const packages = notices.map(({ id, license, text }) => ({
  id,
  license,
  textIndex: texts.indexOf(text),
}));
writeFileSync('mobile/assets/licenses.json', `${JSON.stringify({ packages, texts }, null, 2)}\n`);
