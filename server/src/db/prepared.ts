import { sql, type Placeholder } from 'drizzle-orm';
import type { Database } from './database';

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

// Without a name, PostgreSQL still plans each run for its own values.
const UNNAMED = '';

/**
 * For the queries behind every clip and every connect, where building the SQL costs the server more
 * than running it. `build` gets a placeholder for each value that the result is called with.
 */
export function prepared<Places extends Placeholder[], Result>(
  build: (db: Database, ...places: Places) => { prepare(name: string): Statement<Result> },
) {
  const places = Array.from({ length: build.length - 1 }, (_, at) =>
    sql.placeholder(String(at)),
  ) as Places;
  const statements = new WeakMap<Database, Statement<Result>>();
  return (db: Database, ...values: { [At in keyof Places]: string | number | Date | null }) => {
    const statement = statements.get(db) ?? build(db, ...places).prepare(UNNAMED);
    statements.set(db, statement);
    return statement.execute(Object.fromEntries(values.entries()));
  };
}
