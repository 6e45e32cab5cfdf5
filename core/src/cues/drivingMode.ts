import { getSpokenAt, MINUTE } from '@farhail/protocol';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { getConversationTitle, type ConversationStore } from '../conversations/conversationStore';
import type { PlaybackState } from '../listening/playbackState';
import type { Queue } from '../listening/queue';
import { isUnheard } from '../listening/queueState';
import type { LocalMessage } from '../localMessage';
import { RETARGET_DELAY_MS } from '../talk/replyTarget';
import type { CuePlayer, CuePlayerDependencies } from './cuePlayer';

const OLD_CLIP_AGE_MS = 10 * MINUTE;
const INTRO_CUE_KEY = 'intro';

export type DrivingMode = ReturnType<typeof createDrivingMode>;

export interface DrivingModeDependencies extends CuePlayerDependencies {
  conversationStore: ConversationStore;
  queue: Queue;
}

const isPlayingUnheardClip = ({ phase, isFirstListen }: PlaybackState) =>
  phase === 'playing' && isFirstListen;

/** Says each unheard clip's conversation and age, and moves the talk button to that conversation. */
export function createDrivingMode(dependencies: DrivingModeDependencies, cuePlayer: CuePlayer) {
  const { device, scheduler, settings, playback, queue, conversationStore } = dependencies;
  const retargetTimer = scheduler.createTimer(() => retargetButton(playback.state.getState().clip));
  // The conversation that an intro named, until another is named or selected.
  let announcedId: string | null = null;
  // True while the current clip retries after a phone call interrupted it. Retries have no intro.
  let isRetrying = false;

  function resetAnnouncedUnless(conversationId: string | null) {
    if (announcedId !== conversationId) announcedId = null;
  }

  function formatTitle({ conversationId }: LocalMessage): string | null {
    const conversation = conversationStore.find(conversationId);
    if (!conversation || conversationId === announcedId) return null;
    return getConversationTitle(conversation);
  }

  function formatAge(clip: LocalMessage): string | null {
    const now = scheduler.serverNow();
    const spokenAt = Date.parse(getSpokenAt(clip));
    const isResuming = queue.state.getState().startedClip?.id === clip.id;
    if (isResuming || now - spokenAt <= OLD_CLIP_AGE_MS) return null;
    return formatDistanceStrict(spokenAt, now, { addSuffix: true, roundingMethod: 'floor' });
  }

  function formatIntro(clip: LocalMessage): string {
    return isRetrying ? '' : [formatTitle(clip), formatAge(clip)].filter(Boolean).join(', ');
  }

  /** Returns `prefix` and the title of the active conversation, or '' if there is none. */
  function formatDestination(prefix: string): string {
    const { tunedTo } = settings.state.getState();
    const conversation = tunedTo && conversationStore.find(tunedTo);
    return conversation ? `${prefix} ${getConversationTitle(conversation)}` : '';
  }

  function playIntro(clip: LocalMessage, startPlayer: () => void) {
    if (!settings.state.getState().isDriving) return startPlayer();
    // Enqueued even with nothing to say, so that the clip waits for earlier speech.
    cuePlayer.enqueueCue({
      key: INTRO_CUE_KEY,
      tone: 'speechFailed',
      getSpeech: () => formatIntro(clip),
      isRelevant: () => formatIntro(clip) !== '',
      onEnd(outcome) {
        // Without speech, the tone precedes every clip that the button would not answer.
        const isActive = clip.conversationId === settings.state.getState().tunedTo;
        if (outcome === 'spoken' || (isActive && !isRetrying)) announcedId = clip.conversationId;
        else resetAnnouncedUnless(clip.conversationId);
        startPlayer();
      },
    });
  }

  function retargetButton(clip: LocalMessage | null) {
    const { isDriving, tunedTo } = settings.state.getState();
    if (!isDriving || !clip || clip.conversationId !== announcedId) return;
    const conversation = conversationStore.find(clip.conversationId);
    if (!conversation?.canSend || conversation.isPublic) return;
    if (conversation.id !== tunedTo) settings.change({ tunedTo: conversation.id });
  }

  /** The button moves only while a clip plays. A press stops the clip, so it never moves in a hold. */
  function handlePlaybackChange(current: PlaybackState, previous: PlaybackState) {
    const isSameClip = current.clip?.id === previous.clip?.id;
    if (isSameClip && current.phase === previous.phase) return;
    cuePlayer.cancelCue(INTRO_CUE_KEY);
    retargetTimer.clear();
    if (current.phase === 'interrupted') {
      // The phone call may have covered the intro.
      announcedId = null;
      isRetrying = true;
    } else if (!isSameClip || current.phase === 'idle') {
      isRetrying = false;
    }
    if (isPlayingUnheardClip(current)) retargetTimer.set(RETARGET_DELAY_MS);
    // A clip that is shorter than the delay moves the button when it ends.
    const hasClipEnded = previous.clip && !isUnheard(queue.state.getState(), previous.clip);
    if (hasClipEnded && isPlayingUnheardClip(previous)) retargetButton(previous.clip);
  }

  function handleModeChange() {
    announcedId = null;
    if (settings.state.getState().isDriving) device.speech.prepare();
  }

  playback.setIntroHandler(playIntro);
  playback.state.subscribe(handlePlaybackChange);
  settings.state.subscribe((current, previous) => {
    if (current.isDriving !== previous.isDriving) handleModeChange();
    if (current.tunedTo !== previous.tunedTo) resetAnnouncedUnless(current.tunedTo);
  });
  handleModeChange();

  return {
    resetAnnouncedUnless,
    formatDestination,
    isDestinationAnnounced: () => announcedId === settings.state.getState().tunedTo,
  };
}
