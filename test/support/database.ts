import { randomBytes } from 'node:crypto';
import { explainStartFailure } from '@farhail/server';
import { Client } from 'pg';
import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
  dropDatabase,
  queryOnce,
  getSiblingUrl,
} from '../../dev/server/database';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** An empty throwaway database on the server at `DATABASE_URL`. A server migrates it when it starts. */
export async function createTestDatabase() {
  const url = getSiblingUrl(getDevDatabaseUrl(), `farhail_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url).catch((error) => {
    throw new Error(`${explainStartFailure(error)} Tests need a role with CREATEDB.`);
  });
  return {
    url,
    /** Resolves with the rows. */
    query: (text: string, values?: unknown[]) => queryOnce(url, text, values),
    drop: () => dropDatabase(url),

    /** Keeps the locks that a statement takes until `release`. */
    async hold(text: string, values?: unknown[]) {
      const client = new Client(url).on('error', () => {});
      await client.connect();
      await client.query('begin');
      await client.query(text, values);
      return { release: () => client.end() };
    },

    /** Gives an empty conversation a long history, from nobody, faster than sending it would. */
    fillWithTexts: (conversationId: string, count: number) =>
      queryOnce(
        url,
        `with filled as (update conversations set last_seq = $2 where id = $1)
         insert into messages (conversation_id, seq, client_id, kind, body, created_at)
         select $1, seq, gen_random_uuid(), 'text', seq, now() from generate_series(1, $2) seq`,
        [conversationId, count],
      ),
  };
}
