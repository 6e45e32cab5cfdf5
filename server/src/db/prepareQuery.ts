import { sql, type Placeholder } from 'drizzle-orm';
import type { Database } from './database';

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

type QueryParameter = string | string[] | number | Date | null;

// PostgreSQL plans an unnamed statement for the values of each execution.
const UNNAMED = '';

/**
 * Builds a query's SQL once per `db`. Use it for the queries of every clip and every connect, where
 * building costs the server more than running. `buildQuery` gets one placeholder per argument.
 */
export function prepareQuery<Placeholders extends Placeholder[], Result>(
  buildQuery: (
    db: Database,
    ...placeholders: Placeholders
  ) => { prepare(name: string): Statement<Result> },
) {
  const placeholders = Array.from({ length: buildQuery.length - 1 }, (_, index) =>
    sql.placeholder(String(index)),
  ) as Placeholders;
  const statements = new WeakMap<Database, Statement<Result>>();
  return (db: Database, ...values: { [Index in keyof Placeholders]: QueryParameter }) => {
    const statement = statements.get(db) ?? buildQuery(db, ...placeholders).prepare(UNNAMED);
    statements.set(db, statement);
    return statement.execute(Object.fromEntries(values.entries()));
  };
}
