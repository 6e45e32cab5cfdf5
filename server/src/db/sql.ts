import { sql, type Placeholder, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, but as one parameter however long the list is. */
export const isAnyOf = (column: SQLWrapper, ids: readonly string[] | Placeholder) =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

export const subtractFromNow = (ms: number) => new Date(Date.now() - ms);

/** Returns the row of a statement that always yields exactly one. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('A statement that always returns a row returned none.');
  return row;
}
