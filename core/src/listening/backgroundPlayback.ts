import type { Disposer, Device } from '../device';
import type { Settings } from '../settings';
import { getConversationTitle, type ConversationStore } from '../conversations/conversationStore';
import type { Scheduler } from '../time/scheduler';
import type { Playback } from './playback';
import type { Queue } from './queue';

interface Dependencies {
  device: Device;
  scheduler: Scheduler;
  settings: Settings;
  conversationStore: ConversationStore;
  queue: Queue;
  playback: Playback;
}

/** With autoPlayLocked on, keeps the app awake and playing. With it off, clips wait behind one tone. */
export function manageBackgroundPlayback({
  device,
  scheduler,
  settings,
  conversationStore,
  queue,
  playback,
}: Dependencies): Disposer {
  const { lifecycle, backgroundAudio, push } = device;
  let releaseQueue: Disposer | null = null;
  let toneSounded = false;
  let pausedFromLockScreen = false;

  function setLockScreenPause(paused: boolean) {
    const wasPaused = pausedFromLockScreen;
    pausedFromLockScreen = paused;
    if (paused) playback.pause();
    else if (wasPaused) playback.resume();
  }

  function setLockScreenMetadata() {
    const { clip, paused } = playback.state.getState();
    const conversation = clip && conversationStore.find(clip.conversationId);
    if (paused) backgroundAudio.setLockScreenMetadata('Farhail', 'Listening is paused');
    else if (conversation)
      backgroundAudio.setLockScreenMetadata(getConversationTitle(conversation), clip.senderName);
    else backgroundAudio.setLockScreenMetadata('Farhail', 'Listening');
  }

  function announceWaitingClips() {
    const clip = queue.head();
    if (!releaseQueue || !clip || toneSounded) return;
    toneSounded = true;
    push.show({ kind: 'clip', conversationId: clip.conversationId });
  }

  function settle() {
    const visible = lifecycle.isVisible();
    const { autoPlayLocked } = settings.state.getState();
    if (!autoPlayLocked) backgroundAudio.stop();
    // Android lets the media service start only from the foreground.
    else if (visible)
      backgroundAudio.start({ onHeartbeat: scheduler.tick, onPausedChange: setLockScreenPause });

    if (visible) {
      toneSounded = false;
      push.dismiss('clip');
      setLockScreenPause(false);
    }
    if (visible || autoPlayLocked) {
      releaseQueue?.();
      releaseQueue = null;
    } else {
      releaseQueue ??= playback.acquireQueueLock();
      announceWaitingClips();
    }
    setLockScreenMetadata();
  }

  const subscriptions = [
    lifecycle.onVisibleChange(settle),
    settings.state.subscribe(
      (now, before) => now.autoPlayLocked !== before.autoPlayLocked && settle(),
    ),
    queue.state.subscribe(announceWaitingClips),
    playback.state.subscribe((now, before) => {
      // Android's notification shade can pause the standby while the app stays in front.
      if (pausedFromLockScreen && !now.paused) settle();
      else if (now.clip !== before.clip || now.paused !== before.paused) setLockScreenMetadata();
    }),
    push.onReceive(({ kind }) => (toneSounded ||= kind === 'clip' && !lifecycle.isVisible())),
    push.onTap(({ kind }) => kind === 'clip' && playback.resume()),
  ];
  settle();

  return () => {
    subscriptions.forEach((cancel) => cancel());
    backgroundAudio.stop();
    push.dismiss('clip');
  };
}
