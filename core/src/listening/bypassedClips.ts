import { Message, MINUTE } from '@farhail/protocol';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { RecordStore } from '../storage/records';
import type { ClipSource } from './clipSource';
import type { Queue } from './queue';
import { isUnheard } from './queueState';

const BYPASS_TIMEOUT_MS = MINUTE;
const MAX_BYPASSED_CLIPS = 500;

const BypassedClip = Message.pick({ id: true, conversationId: true, seq: true });
type BypassedClip = z.infer<typeof BypassedClip>;

export type BypassedClips = Awaited<ReturnType<typeof openBypassedClips>>;

interface Dependencies {
  recordStore: RecordStore;
  queue: Queue;
}

/** Once the head has failed to load for a minute, returns the clips that block one that can play. */
export function selectClipsToBypass(queuedClips: Message[], source: ClipSource): Message[] {
  const [head, nextClip] = queuedClips;
  if (!head || !nextClip || source.getFailureDurationMs(head.id) < BYPASS_TIMEOUT_MS) return [];
  const playableIndex = queuedClips.findIndex(({ id }) => source.isCached(id));
  if (playableIndex < 1) return [];
  // Two failing clips indicate an outage, in which each further clip would cost another timeout.
  const isDependencyError = source.getFailureDurationMs(nextClip.id) > 0;
  return isDependencyError ? queuedClips.slice(0, playableIndex) : [head];
}

/** Lists the clips that left the queue because they kept failing to load, until they are heard. */
export async function openBypassedClips({ recordStore, queue }: Dependencies) {
  const records = recordStore.openCache('bypassed', BypassedClip);
  const storedClips = await records.load();
  const state = createStore(() => ({ clips: storedClips }));

  function setClips(clips: BypassedClip[]) {
    state.setState({ clips });
    records.scheduleSave(() => clips);
  }

  queue.state.subscribe((queueState) => {
    const { clips } = state.getState();
    const unheardClips = clips.filter((clip) => isUnheard(queueState, clip));
    if (unheardClips.length < clips.length) setClips(unheardClips);
  });

  return {
    state,
    add: ({ id, conversationId, seq }: BypassedClip) =>
      setClips([...state.getState().clips, { id, conversationId, seq }].slice(-MAX_BYPASSED_CLIPS)),
    clear: () => setClips([]),
  };
}
