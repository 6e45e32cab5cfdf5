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
import { users } from './accounts';
import { moment } from './columns';
import { conversationReference } from './conversations';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: conversationReference(),
    seq: integer().notNull(),
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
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
  },
  (table) => [
    uniqueIndex().on(table.conversationId, table.seq),
    uniqueIndex().on(table.senderId, table.clientId),
    index().on(table.createdAt),
  ],
);
export type StoredMessage = typeof messages.$inferSelect;
