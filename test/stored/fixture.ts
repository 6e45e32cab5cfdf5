import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { FakePhone } from '../support/memory/phone';
import type { Home } from '../support/server';

const FIXTURES = new URL('../fixtures/stored/', import.meta.url);
// Comments, psql's own commands, and settings that another version of PostgreSQL may not know.
const NOT_PORTABLE = /^(--|\\|SET ).*\n|^\n/gm;
// Version 1.0.1 recorded these fields, which no longer exist.
const REMOVED_FIELDS = ['restores', 'restoredAt'];

export const releases = () => readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

/** One release's database, media and phone, and what they showed when they were written. */
export function fixtureOf(release: string) {
  const at = (name: string) => new URL(`${release}/${name}`, FIXTURES);
  const read = (name: string) => readFileSync(at(name), 'utf8');
  const writeJson = (name: string, value: object) =>
    writeFileSync(at(name), `${JSON.stringify(value, null, 2)}\n`);

  return {
    expected: () =>
      JSON.parse(read('expected.json'), (key, value) =>
        REMOVED_FIELDS.includes(key) ? undefined : value,
      ),

    write({ database, mediaDir }: Home, { disk }: FakePhone, expected: object) {
      const flags = ['--column-inserts', '--no-owner', '--no-privileges', '--no-comments'];
      const dump = execFileSync('pg_dump', [...flags, database.url], { encoding: 'utf8' });
      rmSync(at(''), { recursive: true, force: true });
      mkdirSync(at(''), { recursive: true });
      writeFileSync(at('database.sql'), dump.replace(NOT_PORTABLE, ''));
      cpSync(mediaDir, at('media'), { recursive: true });
      const files = [...disk.files].map(([uri, bytes]) => [
        uri,
        Buffer.from(bytes).toString('base64'),
      ]);
      writeJson('phone.json', { secrets: [...disk.secrets], values: [...disk.values], files });
      writeJson('expected.json', expected);
    },

    async restoreServer({ database, mediaDir }: Home) {
      await database.query(read('database.sql'));
      cpSync(at('media'), mediaDir, { recursive: true });
    },

    restorePhone({ disk }: FakePhone) {
      const { secrets, values, files } = JSON.parse(read('phone.json'));
      for (const [key, secret] of secrets) disk.secrets.set(key, secret);
      for (const [key, value] of values) disk.values.set(key, value);
      for (const [uri, text] of files)
        disk.files.set(uri, new Uint8Array(Buffer.from(text, 'base64')));
    },
  };
}
