import { randomBytes } from 'node:crypto';
import { explainStartFailure } from '@farhail/server';
import {
  createDatabaseIfMissing,
  devDatabaseUrl,
  dropDatabase,
  queryOnce,
  siblingUrl,
} from '../../dev/server/database';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** An empty throwaway database on the server at `DATABASE_URL`. A server migrates it when it starts. */
export async function createTestDatabase() {
  const url = siblingUrl(devDatabaseUrl(), `farhail_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url).catch((error) => {
    throw new Error(`${explainStartFailure(error)} Tests need a role with CREATEDB.`);
  });
  return {
    url,
    /** Resolves with the rows. */
    query: (text: string, values?: unknown[]) => queryOnce(url, text, values),
    drop: () => dropDatabase(url),
  };
}
