import { sql } from 'drizzle-orm';
import type { Handler } from '../../middleware/handler';

export const health: Handler = async (_request, response, { db }) => {
  await db.execute(sql`select`);
  response.json({ status: 'ok' });
};
