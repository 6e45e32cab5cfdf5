import type { ConversationFacts, Notice, Role } from '@farhail/protocol';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference, users } from './accounts';
import { moment, tagList } from './columns';

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    type: text().$type<ConversationFacts['type']>().notNull(),
    name: text(),
    /** The name as `foldForSearch` gives it. */
    searchName: text().notNull().default(''),
    description: text(),
    tags: tagList(),
    isPublic: boolean().notNull().default(false),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** A direct conversation's two user ids, sorted, so that a pair only ever has one. */
    pairKey: text().unique('conversations_pair_key_unique'),
    memberCount: integer().notNull().default(0),
    /** The lowest seq that retention has left. */
    firstSeq: integer().notNull().default(1),
    /** The first seq since it last turned public: where history starts for those who walk in. */
    publicFromSeq: integer().notNull().default(1),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: moment(),
    createdAt: moment().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.ownerId),
    index('conversations_search_index')
      .using('gin', table.searchName.op('gin_trgm_ops'))
      .where(sql`${table.isPublic}`),
    index('conversations_tags_index')
      .using('gin', table.tags)
      .where(sql`${table.isPublic}`),
  ],
);
export type ConversationRow = typeof conversations.$inferSelect;

/** A column whose row goes when that conversation does. */
export const conversationReference = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: 'cascade' });

export const memberships = pgTable(
  'memberships',
  {
    conversationId: conversationReference(),
    userId: userReference(),
    role: text().$type<Role>().notNull().default('member'),
    muted: boolean().notNull().default(false),
    notice: jsonb().$type<Notice>(),
    joinedAt: moment()
      .notNull()
      .default(sql`clock_timestamp()`),
    /** The conversation's last seq at that moment. */
    joinedSeq: integer().notNull().default(0),
    /** The lowest seq this member may see. */
    firstSeq: integer().notNull().default(1),
    readSeq: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;

/** People who were removed from a group, and can come back only by invitation. */
export const removals = pgTable(
  'removals',
  { conversationId: conversationReference(), userId: userReference() },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId),
  ],
);
