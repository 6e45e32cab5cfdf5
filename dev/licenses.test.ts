import { expect, test } from 'vitest';
import coreManifest from '../core/package.json';
import licenses from '../mobile/assets/licenses.json';
import mobileManifest from '../mobile/package.json';
import protocolManifest from '../protocol/package.json';

test('About lists the licence of every direct dependency of the app', () => {
  const listedNames = licenses.packages.map(({ id }) => id);
  const missingNames = [mobileManifest, coreManifest, protocolManifest]
    .flatMap(({ dependencies }) => Object.keys(dependencies))
    .filter((name) => !name.startsWith('@farhail/') && !listedNames.includes(name));
  expect(missingNames, 'Run npx tsx dev/generateLicenses.ts').toEqual([]);
});
