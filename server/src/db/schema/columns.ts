import type { InterestTag } from '@farhail/protocol';
import { text, timestamp } from 'drizzle-orm/pg-core';

/** Milliseconds, like the protocol's timestamps, so that a value survives the round trip. */
export const createTimestampColumn = (name = '') =>
  timestamp(name, { withTimezone: true, precision: 3 });

export const createTagListColumn = () =>
  text().array().$type<InterestTag[]>().notNull().default([]);
