import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { DependencyError } from '@farhail/server';
import { Client, escapeIdentifier } from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/farhail_dev';

const ENV_FILE = new URL('../../.env', import.meta.url);

/** `DATABASE_URL` from the environment, else from `.env`, else the default. Its role needs CREATEDB. */
export function getDevDatabaseUrl(): string {
  const file: NodeJS.Dict<string> = existsSync(ENV_FILE)
    ? { ...parseEnv(readFileSync(ENV_FILE, 'utf8')) }
    : {};
  return process.env.DATABASE_URL || file.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Another database on the same server. */
export const getSiblingUrl = (url: string, name: string) =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

const getDatabaseName = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

/** Runs one statement on a connection of its own. `explainStartFailure` formats its errors. */
export async function queryOnce<Row extends object>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } catch (error) {
    throw new DependencyError('database', error);
  } finally {
    await client.end();
  }
}

/** Returns whether the database was created. */
export async function createDatabaseIfMissing(url: string): Promise<boolean> {
  const maintenance = getSiblingUrl(url, 'postgres');
  const name = getDatabaseName(url);
  const found = await queryOnce(maintenance, 'select from pg_database where datname = $1', [name]);
  if (found.length) return false;
  // Locale C exists everywhere and goes with UTF8, whatever the server was set up with.
  await queryOnce(
    maintenance,
    `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8' locale 'C'`,
  );
  return true;
}

export async function dropDatabase(url: string) {
  const maintenance = getSiblingUrl(url, 'postgres');
  const name = getDatabaseName(url);
  // `with (force)` would be refused whenever an autovacuum worker happens to be inside.
  await queryOnce(
    maintenance,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await queryOnce(maintenance, `drop database if exists ${escapeIdentifier(name)}`);
}
