import type { MessageKind } from '@farhail/protocol';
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
import { moment } from './columns';

/** A message can outlast its conversation or its sender for a while: see `leftovers`. */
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
    /** The media key and an extension: all that a link needs. */
    mediaFile: text(),
    posterFile: text(),
    width: integer(),
    height: integer(),
    durationMs: integer(),
    levels: smallint().array(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    createdAt: moment().notNull(),
    /** Null unless the clip waited in an outbox. */
    spokenAt: moment(),
  },
  (table) => [
    uniqueIndex().on(table.conversationId, table.seq),
    uniqueIndex().on(table.senderId, table.clientId),
    index().on(table.createdAt),
  ],
);
export type StoredMessage = typeof messages.$inferSelect;
