import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { useAppNavigation } from './useAppNavigation';

/** The unheard clips that left the queue because they kept failing to load. */
export function useBypassedClips() {
  const { bypassedClips } = useClientSession();
  const { clips } = useStore(bypassedClips.state);
  const navigateTo = useAppNavigation();

  function openFirstClip() {
    const [firstClip] = clips;
    if (firstClip) navigateTo.chat(firstClip.conversationId, firstClip.seq);
  }

  return { count: clips.length, openFirstClip, dismissAlert: bypassedClips.clear };
}
