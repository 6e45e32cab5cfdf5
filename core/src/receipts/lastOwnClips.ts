import { Id, Seq, Timestamp, type Message } from '@farhail/protocol';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ConversationStore } from '../conversations/conversationStore';
import type { SessionEventEmitter } from '../sessionEvents';
import type { RecordStore } from '../storage/records';

const MAX_CONVERSATIONS = 50;

const OwnClip = z.object({ id: Id, conversationId: Id, seq: Seq, createdAt: Timestamp });
export type OwnClip = z.infer<typeof OwnClip>;

interface Dependencies {
  userId: string;
  recordStore: RecordStore;
  conversationStore: ConversationStore;
  sessionEvents: SessionEventEmitter;
}

/** The user's latest sent clip in each of the conversations where they last talked. */
export async function openLastOwnClips(dependencies: Dependencies) {
  const { userId, recordStore, conversationStore, sessionEvents } = dependencies;
  const records = recordStore.openCache('own-clips', OwnClip);
  const loaded = await records.load();
  const state = createStore(() => ({ clips: loaded }));

  function setClips(clips: OwnClip[]) {
    state.setState({ clips });
    records.scheduleSave(() => clips);
  }

  function trackMessage({ id, conversationId, seq, createdAt, kind, senderId }: Message) {
    if (kind !== 'voice' || senderId !== userId) return;
    const { clips } = state.getState();
    const previousClip = clips.find((clip) => clip.conversationId === conversationId);
    if (previousClip && previousClip.seq >= seq) return;
    const otherClips = clips.filter((clip) => clip !== previousClip);
    const newClip = { id, conversationId, seq, createdAt };
    setClips([newClip, ...otherClips].slice(0, MAX_CONVERSATIONS));
  }

  sessionEvents.on('sent', trackMessage);
  sessionEvents.on('messages', (_conversationId, messages) => messages.forEach(trackMessage));
  sessionEvents.on('messagesDeleted', () =>
    setClips(state.getState().clips.filter((clip) => !conversationStore.isMessageDeleted(clip))),
  );
  return { state };
}
