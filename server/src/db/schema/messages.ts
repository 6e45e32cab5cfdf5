import type { MessageKind } from '@farhail/protocol';
import { isNotNull, isNull } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';

/** `conversationId` and `senderId` have no foreign key: see `pendingDeletions`. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: uuid().notNull(),
    seq: integer().notNull(),
    senderId: uuid(),
    clientId: uuid().notNull(),
    kind: text().$type<MessageKind>().notNull(),
    body: text(),
    /** The media key and an extension, from which the signed URL is built. */
    mediaFile: text(),
    posterFile: text(),
    width: integer(),
    height: integer(),
    durationMs: integer(),
    levels: smallint().array(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    createdAt: createTimestampColumn().notNull(),
    /** Null unless the clip waited in an outbox. */
    spokenAt: createTimestampColumn(),
    /** Null unless deleted. The row stays, without content, to reserve its `seq` and `clientId`. */
    deletionRevision: integer(),
  },
  (table) => [
    uniqueIndex().on(table.conversationId, table.seq),
    uniqueIndex().on(table.senderId, table.clientId),
    index().on(table.createdAt),
    index()
      .on(table.conversationId, table.deletionRevision)
      .where(isNotNull(table.deletionRevision)),
  ],
);
export type StoredMessage = typeof messages.$inferSelect;

export const isNotDeleted = isNull(messages.deletionRevision);
