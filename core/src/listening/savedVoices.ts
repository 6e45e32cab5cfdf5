import { Message, Timestamp } from '@farhail/protocol';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device';
import type { RecordStore } from '../storage/records';
import { getConversationTitle, type ConversationStore } from '../conversations/conversationStore';
import type { Scheduler } from '../time/scheduler';
import type { ClipSource } from './clipSource';
import type { Playback } from './playback';

/** Holds its own copy of all it shows, since it outlives the message and the group. */
const SavedVoice = z.object({
  message: Message,
  conversationTitle: z.string(),
  localPath: z.string(),
  savedAt: Timestamp,
});
export type SavedVoice = z.infer<typeof SavedVoice>;

interface Dependencies {
  device: Device;
  scheduler: Scheduler;
  recordStore: RecordStore;
  directory: string;
  conversationStore: ConversationStore;
  source: ClipSource;
  playback: Playback;
}

export async function openSavedVoices({
  device,
  scheduler,
  recordStore,
  directory,
  conversationStore,
  source,
  playback,
}: Dependencies) {
  const stored = recordStore.openList('saved', SavedVoice);
  const loaded = await stored.load();
  /** Most recently saved first. */
  const state = createStore(() => ({ voices: loaded }));
  const excludeVoice = (messageId: string) =>
    state.getState().voices.filter((voice) => voice.message.id !== messageId);

  function storeVoices(voices: SavedVoice[]) {
    state.setState({ voices });
    return stored.save(() => state.getState().voices);
  }

  return {
    state,

    async save(message: Message) {
      if (state.getState().voices.some((voice) => voice.message.id === message.id)) return;
      const conversation = conversationStore.find(message.conversationId);
      const voice: SavedVoice = {
        message: Message.parse(message),
        conversationTitle: conversation ? getConversationTitle(conversation) : message.senderName,
        localPath: `${directory}/${message.id}.m4a`,
        savedAt: new Date(scheduler.serverNow()).toISOString(),
      };
      await device.documents.copyFrom(await source.loadClip(message), voice.localPath);
      await storeVoices([voice, ...excludeVoice(message.id)]).catch(async (error: unknown) => {
        state.setState({ voices: excludeVoice(message.id) });
        await device.documents.remove(voice.localPath);
        throw error;
      });
    },

    play: ({ message, localPath }: SavedVoice) =>
      playback.replay({ ...message, fileUri: device.documents.uri(localPath) }),

    async remove({ message, localPath }: SavedVoice) {
      if (playback.state.getState().clip?.fileUri === device.documents.uri(localPath))
        playback.skip();
      await storeVoices(excludeVoice(message.id));
      await device.documents.remove(localPath);
    },
  };
}
