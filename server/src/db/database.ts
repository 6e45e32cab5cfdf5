import { ApiError, SECOND } from '@farhail/protocol';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Client, Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { backfillSearchColumns } from '../domain/discovery/searchColumns';
import { DependencyError } from '../errors';
import { detectRestore } from './detectRestore';

const MIGRATION_LOCK = 7001;
const CONNECT_TIMEOUT_MS = 10 * SECOND;
const QUERY_TIMEOUT_MS = 20 * SECOND;
const dialect = { casing: 'snake_case' } as const;

/** Runs queries: the pool, or one transaction. */
export type Database = Omit<NodePgDatabase, 'transaction'>;

export type Transact = <Result>(
  callback: (tx: Database) => Promise<Result>,
  config?: PgTransactionConfig,
) => Promise<Result>;

/** Applies migrations and detects a restore. Servers that start together run this one at a time. */
export async function prepareDatabase(url: string, migrationsDirectory: string, log: Logger) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // The query in progress rejects with the same error.
  client.on('error', () => {});
  try {
    await client.connect();
    const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
    if (rows[0]?.server_encoding !== 'UTF8') throw new Error('its encoding must be UTF8');
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await drizzle(client, dialect).transaction((tx) => detectRestore(tx, log));
    await backfillSearchColumns(drizzle(client, dialect));
  } catch (error) {
    throw new DependencyError('database', error);
  } finally {
    await client.end();
  }
}

export function openDatabase(url: string, log: Logger) {
  const pool = new Pool({
    connectionString: url,
    max: 10,
    // The first clip after an idle period should not wait for a new connection.
    min: 3,
    keepAlive: true,
    // Queries that a transaction starts together share one round trip.
    pipeline: true,
    // Compiling a long list's query takes far longer than running it.
    options: '-c jit=off',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // A server that crashes in a transaction must not keep a conversation locked.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  // A connection that is in use reports its loss through its next query.
  pool.on('connect', (client) => client.on('error', () => {}));

  // One for each connection, so that its prepared queries outlast a transaction.
  const handles = new WeakMap<PoolClient, NodePgDatabase>();

  // Drizzle's own pooled transaction would hand a timed-out connection back, still in mid-query.
  const transact: Transact = async (callback, config) => {
    const client = await pool.connect().catch(DependencyError.createRethrower('database'));
    const tx = handles.get(client) ?? drizzle(client, dialect);
    handles.set(client, tx);
    try {
      const result = await tx.transaction(() => callback(tx), config);
      client.release();
      return result;
    } catch (error) {
      client.release(!(error instanceof ApiError));
      throw error;
    }
  };

  const db: Database = drizzle(pool, dialect);
  return { db, transact, close: () => pool.end() };
}
