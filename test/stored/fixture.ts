import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { FakePhone } from '../support/memory/phone';
import type { ServerStorage } from '../support/server';

const FIXTURES_DIRECTORY = new URL('../fixtures/stored/', import.meta.url);
// Comments, psql's own commands, and settings that another version of PostgreSQL may not know.
const NON_PORTABLE_LINE_PATTERN = /^(--|\\|SET ).*\n|^\n/gm;
// Version 1.0.1 recorded these fields, which no longer exist.
const REMOVED_FIELDS = ['restores', 'restoredAt'];

export const listReleases = () =>
  readdirSync(FIXTURES_DIRECTORY).filter((name) => /^\d/.test(name));

/** The database, media and phone storage of `release`, and the views recorded with them. */
export function getFixture(release: string) {
  const resolvePath = (name: string) => new URL(`${release}/${name}`, FIXTURES_DIRECTORY);
  const readText = (name: string) => readFileSync(resolvePath(name), 'utf8');
  const writeJson = (name: string, value: object) =>
    writeFileSync(resolvePath(name), `${JSON.stringify(value, null, 2)}\n`);

  return {
    readExpected: () =>
      JSON.parse(readText('expected.json'), (key, value) =>
        REMOVED_FIELDS.includes(key) ? undefined : value,
      ),

    write({ database, mediaDir }: ServerStorage, { disk }: FakePhone, expected: object) {
      const flags = ['--column-inserts', '--no-owner', '--no-privileges', '--no-comments'];
      const dump = execFileSync('pg_dump', [...flags, database.url], { encoding: 'utf8' });
      rmSync(resolvePath(''), { recursive: true, force: true });
      mkdirSync(resolvePath(''), { recursive: true });
      writeFileSync(resolvePath('database.sql'), dump.replace(NON_PORTABLE_LINE_PATTERN, ''));
      cpSync(mediaDir, resolvePath('media'), { recursive: true });
      const files = [...disk.files].map(([uri, bytes]) => [
        uri,
        Buffer.from(bytes).toString('base64'),
      ]);
      writeJson('phone.json', { secrets: [...disk.secrets], values: [...disk.values], files });
      writeJson('expected.json', expected);
    },

    async restoreServer({ database, mediaDir }: ServerStorage) {
      await database.query(readText('database.sql'));
      cpSync(resolvePath('media'), mediaDir, { recursive: true });
    },

    restorePhone({ disk }: FakePhone) {
      const { secrets, values, files } = JSON.parse(readText('phone.json'));
      for (const [key, secret] of secrets) disk.secrets.set(key, secret);
      for (const [key, value] of values) disk.values.set(key, value);
      for (const [uri, text] of files)
        disk.files.set(uri, new Uint8Array(Buffer.from(text, 'base64')));
    },
  };
}
