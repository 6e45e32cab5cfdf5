import type { ConversationMetadata, Notice, Role } from '@farhail/protocol';
import { isNotNull, sql, type SQLWrapper } from 'drizzle-orm';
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

export const withoutSpaces = (column: SQLWrapper) => sql`replace(${column}, ' ', '')`;

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    type: text().$type<ConversationMetadata['type']>().notNull(),
    name: text(),
    /** The name as `foldForSearch` gives it. */
    searchName: text().notNull().default(''),
    /** The name as the trigram index needs it: see `searchKeyOf`. */
    searchKey: text().notNull().default(''),
    description: text(),
    tags: tagList(),
    /** Every combination of its tags: see `tagSetsOf`. */
    tagSets: integer().array().notNull().default([]),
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
    /** The counter for `revision` and for each membership's. */
    lastRevision: integer().notNull().default(1),
    /** The revision of the metadata. */
    revision: integer().notNull().default(1),
    /** The idempotency key of the request that created the group. */
    clientId: uuid(),
    /**
     * When it last talked in public. Ranking indexes this in place of `lastMessageAt`, so that only
     * an hour's first message touches any index of this table.
     */
    talkedHour: moment().generatedAlwaysAs(
      sql`case when is_public and last_seq >= public_from_seq then date_trunc('hour', last_message_at at time zone 'UTC') at time zone 'UTC' end`,
    ),
    createdAt: moment().notNull().defaultNow(),
  },
  (table) => {
    const isListed = sql`${table.isPublic}`;
    const letters = withoutSpaces(table.searchName);
    // Every search would have to read through a list of pending entries.
    const atOnce = { fastupdate: 'off' };
    return [
      index().on(table.ownerId),
      index().on(table.talkedHour),
      index('conversations_size_index').on(table.memberCount, table.id).where(isListed),
      index('conversations_name_index')
        .on(sql`length(${letters})`, letters)
        .where(isListed),
      index('conversations_search_index')
        .using('gin', table.searchKey.op('gin_trgm_ops'))
        .with(atOnce)
        .where(isListed),
      index('conversations_tags_index').using('gin', table.tagSets).with(atOnce).where(isListed),
    ];
  },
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
    invitedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    joinedAt: moment()
      .notNull()
      .default(sql`clock_timestamp()`),
    /** The conversation's last seq at that moment. */
    joinedSeq: integer().notNull().default(0),
    /** The lowest seq this member may see. */
    firstSeq: integer().notNull().default(1),
    readSeq: integer().notNull().default(0),
    revision: integer().notNull().default(1),
    /** Seqs sent during a block that this member has since removed. They never count as unread. */
    blockedSeqs: integer().array().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId),
    index().on(table.invitedBy).where(isNotNull(table.invitedBy)),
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

/** The pages that someone has scrolled past in one search for groups. */
export const shownPages = pgTable(
  'shown_pages',
  {
    searchId: uuid().notNull(),
    page: integer().notNull(),
    groupIds: uuid().array().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.searchId, table.page] })],
);
