import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn, createTagListColumn } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  userCode: text().notNull().unique('users_user_code_unique'),
  /** Empty until the profile is set up. */
  displayName: text().notNull().default(''),
  avatarFile: text(),
  interestTags: createTagListColumn(),
  hasAcceptedRules: boolean().notNull().default(false),
  /** Null unless the operator has suspended the account. Shown at sign-in. */
  suspensionReason: text(),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});

/** A foreign key to `users` that cascades on delete. */
export const createUserIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** One signed-in phone. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    pushToken: text(),
    /** The time of the last clip push. `resetPushThrottle` clears it. */
    lastPushAt: timestamp('toned_at', { withTimezone: true, precision: 3 }),
    deviceName: text(),
    lastUsedAt: createTimestampColumn().notNull().defaultNow(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.pushToken).where(isNotNull(table.pushToken)),
  ],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().notNull(),
    codeHash: text().notNull(),
    /** Keyed hash of the network address that requested the code. */
    requesterHash: text(),
    tries: integer().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.codeHash] })],
);

/** Token hashes of deleted accounts. They never expire, since a client can be offline for any time. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text().primaryKey(),
});
