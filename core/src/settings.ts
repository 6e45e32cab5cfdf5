import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { RecordStore } from './storage/records';

export const PLAYBACK_RATES = [1, 1.5, 2] as const;
export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

const Preferences = z.object({
  receiveAll: z.boolean().default(true),
  autoPlayLocked: z.boolean().default(true),
  /** For clips that had to wait. */
  playbackRate: z.literal(PLAYBACK_RATES).default(1),
  /** The conversation on Talk. It stays set when that one is gone, so Talk can ask for a choice. */
  tunedTo: z.string().nullable().default(null),
  /** True while the app picked `tunedTo` and the user has neither selected one nor sent a clip. */
  isSelectionProvisional: z.boolean().default(false),
  playsTones: z.boolean().default(true),
  isDriving: z.boolean().default(false),
  /** Groups whose welcome card was closed. */
  dismissedWelcomes: z.array(z.string()).default([]),
  /** The language that Find groups ranks by: null for any, and undefined for the phone's. */
  searchLanguage: z.string().nullish(),
  searchArea: z.string().default(''),
});
export type Preferences = z.infer<typeof Preferences>;

const DEFAULTS = Preferences.parse({});

export type Settings = Awaited<ReturnType<typeof openSettings>>;

export async function openSettings(recordStore: RecordStore) {
  const stored = recordStore.openList('settings', Preferences);
  const [preferences = DEFAULTS] = await stored.load();
  const state = createStore<Preferences>(() => preferences);

  function change(patch: Partial<Preferences>) {
    stored.scheduleSave(() => [state.getState()]);
    state.setState(patch);
  }

  return {
    state,
    change,
    selectConversation: (conversationId: string) =>
      change({ tunedTo: conversationId, isSelectionProvisional: false }),
  };
}
