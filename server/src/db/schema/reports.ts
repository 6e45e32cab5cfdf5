import type { ReportReason } from '@farhail/protocol';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { createTimestampColumn } from './columns';
import type { ConversationRow } from './conversations';
import type { StoredMessage } from './messages';

/** A file in the media store, and the report's own copy, for which no URL is ever signed. */
export interface EvidenceFile {
  /** The original's media key and extension. */
  sourceFile: string;
  copyKey: string;
}

/** What the reporter could see at the time of the report. */
export interface Evidence {
  user?: Pick<typeof users.$inferSelect, 'id' | 'displayName' | 'avatarFile'>;
  conversation?: Pick<
    ConversationRow,
    'id' | 'type' | 'name' | 'description' | 'area' | 'isPublic' | 'ownerId'
  >;
  messages: (Pick<
    StoredMessage,
    'id' | 'senderId' | 'kind' | 'body' | 'mediaFile' | 'lat' | 'lng'
  > & { createdAt: string })[];
  files: EvidenceFile[];
}

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: text().$type<ReportReason>().notNull(),
    targetType: text().$type<'message' | 'person' | 'group'>().notNull(),
    /** No foreign key: a report outlives its target. */
    targetId: uuid().notNull(),
    evidence: jsonb().$type<Evidence>().notNull(),
    /** Null until the SMTP server has accepted the notification. */
    mailedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.reporterId, table.targetId), index().on(table.createdAt)],
);
export type ReportRow = typeof reports.$inferSelect;
