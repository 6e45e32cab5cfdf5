import type { ConversationMetadata, Notice, Role } from '@farhail/protocol';
import { getTableColumns, isNotNull, sql, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { createUserIdColumn, users } from './accounts';
import { createTimestampColumn, createTagListColumn } from './columns';

export const removeSpaces = (column: SQLWrapper) => sql`replace(${column}, ' ', '')`;

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Derived from a group's name, description and area by `updateSearchColumns`. */
const searchColumns = {
  /** The folded name. */
  searchName: text().notNull().default(''),
  /** Each spelling of the name, with and without its spaces: " fleet north fleetnorth ". */
  searchText: text(),
  /** The name's characters and character pairs, for text that pg_trgm cannot index. */
  searchBigrams: text().array(),
  nameVector: tsvector(),
  /** The description and the area. */
  detailsVector: tsvector(),
  areaTokens: text().array(),
  /** The folded parts of the area: "Headingley, North Leeds" has "headingley" and "leeds". */
  placeNames: text().array(),
};

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    type: text().$type<ConversationMetadata['type']>().notNull(),
    name: text(),
    description: text(),
    /** An ISO 639-1 code. */
    language: text(),
    area: text(),
    tags: createTagListColumn(),
    ...searchColumns,
    isPublic: boolean().notNull().default(false),
    /** Set by the operator. The owner cannot make the group public. */
    isForcedPrivate: boolean().notNull().default(false),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** A direct conversation's two user ids, sorted, so that a pair only ever has one. */
    pairKey: text().unique('conversations_pair_key_unique'),
    memberCount: integer().notNull().default(0),
    /** The lowest seq that has not expired. */
    firstSeq: integer().notNull().default(1),
    /** The first seq since it last turned public: history starts here for uninvited members. */
    publicFromSeq: integer().notNull().default(1),
    /** The last seq when it last turned private. Receipts up to this one list no users. */
    lastPublicSeq: integer().notNull().default(0),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: createTimestampColumn(),
    /** The counter for `revision`, `deletionRevision` and each membership's revision. */
    lastRevision: integer().notNull().default(1),
    /** The revision of the metadata. */
    revision: integer().notNull().default(1),
    /** The revision of the latest deletion of messages, or 0. */
    deletionRevision: integer().notNull().default(0),
    /** The idempotency key of the request that created the group. */
    clientId: uuid(),
    /**
     * The hour of the last public message. Ranking indexes this instead of `lastMessageAt`, so only
     * an hour's first message touches any index of this table.
     */
    lastActiveHour: createTimestampColumn('talked_hour').generatedAlwaysAs(
      sql`case when is_public and last_seq >= public_from_seq then date_trunc('hour', last_message_at at time zone 'UTC') at time zone 'UTC' end`,
    ),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => {
    const isListed = sql`${table.isPublic}`;
    const compactName = removeSpaces(table.searchName);
    // With fastupdate, every search would read the index's list of pending entries.
    const createGinIndex = (name: string, column: Partial<ExtraConfigColumn>) =>
      index(name).using('gin', column).with({ fastupdate: 'off' }).where(isListed);
    return [
      index().on(table.ownerId),
      index().on(table.lastActiveHour),
      index('conversations_size_index').on(table.memberCount, table.id).where(isListed),
      index('conversations_name_index')
        .on(sql`length(${compactName})`, compactName)
        .where(isListed),
      createGinIndex('conversations_search_text_index', table.searchText.op('gin_trgm_ops')),
      createGinIndex('conversations_search_bigrams_index', table.searchBigrams),
      createGinIndex('conversations_name_vector_index', table.nameVector),
      createGinIndex('conversations_details_vector_index', table.detailsVector),
      createGinIndex('conversations_area_tokens_index', table.areaTokens),
      createGinIndex('conversations_area_index', table.area.op('gin_trgm_ops')),
      // Not partial, because PostgreSQL never intersects two indexes that have the same predicate.
      index().on(table.language, table.lastActiveHour),
      index('conversations_tags_index').using('gin', table.tags).with({ fastupdate: 'off' }),
    ];
  },
);
export type ConversationRow = Omit<typeof conversations.$inferSelect, keyof typeof searchColumns>;

/** Selects a `ConversationRow`. The search columns are large, and only SQL conditions use them. */
export const conversationColumns = Object.fromEntries(
  Object.entries(getTableColumns(conversations)).filter(([key]) => !(key in searchColumns)),
) as Pick<typeof conversations, keyof ConversationRow>;

/** A foreign key to `conversations` that cascades on delete. */
export const createConversationIdColumn = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: 'cascade' });

export const memberships = pgTable(
  'memberships',
  {
    conversationId: createConversationIdColumn(),
    userId: createUserIdColumn(),
    role: text().$type<Role>().notNull().default('member'),
    muted: boolean().notNull().default(false),
    notice: jsonb().$type<Notice>(),
    invitedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    joinedAt: createTimestampColumn()
      .notNull()
      .default(sql`clock_timestamp()`),
    /** The conversation's `lastSeq` at `joinedAt`. */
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

/** Users who were removed from a group, and can rejoin only by invitation. */
export const removals = pgTable(
  'removals',
  { conversationId: createConversationIdColumn(), userId: createUserIdColumn() },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId),
  ],
);
