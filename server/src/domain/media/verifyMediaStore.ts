import { desc, eq, isNotNull, and } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { messages, slots } from '../../db/schema';
import { DependencyError } from '../../errors';
import type { Services } from '../../services';

const SAMPLE_SIZE = 20;

/** Returns the media keys of the newest messages and of some avatars. */
async function sampleMediaKeys(db: Database) {
  const messageSlots = await db
    .select({ key: slots.key })
    .from(slots)
    .innerJoin(messages, eq(messages.id, slots.messageId))
    .where(isNotNull(slots.file))
    .orderBy(desc(messages.createdAt))
    .limit(SAMPLE_SIZE);
  const avatarSlots = await db
    .select({ key: slots.key })
    .from(slots)
    .where(and(isNotNull(slots.avatarOf), isNotNull(slots.file)))
    .limit(SAMPLE_SIZE);
  return [...messageSlots, ...avatarSlots].map(({ key }) => key);
}

/** Throws if the database refers to files and `store` has none of a sample: it is the wrong store. */
export async function verifyMediaStore({ db, store }: Services) {
  const keys = await sampleMediaKeys(db);
  if (!keys.length) return;
  for (const key of keys) {
    const size = await store.size(key).catch(DependencyError.createRethrower('media store'));
    if (size !== null) return;
  }
  throw new DependencyError(
    'media store',
    `it lacks the files that the database lists, such as ${keys[0]}`,
  );
}
