import { Id } from '@farhail/protocol';
import { z } from 'zod';
import type { RecordStore } from './storage/records';

/** Unsent Chat text by conversation id, persisted across restarts. */
export async function openDrafts(recordStore: RecordStore) {
  const stored = recordStore.openList('drafts', z.tuple([Id, z.string()]));
  const drafts = new Map(await stored.load());

  return {
    get: (conversationId: string): string => drafts.get(conversationId) ?? '',

    set(conversationId: string, text: string) {
      if (text) drafts.set(conversationId, text);
      else drafts.delete(conversationId);
      stored.scheduleSave(() => [...drafts]);
    },
  };
}
