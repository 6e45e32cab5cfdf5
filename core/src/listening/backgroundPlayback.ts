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

/** With autoPlayLocked on, keeps the app awake and playing. With it off, locks the queue and notifies once. */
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
  let hasNotified = false;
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

  function notifyOfWaitingClips() {
    const clip = queue.getHead();
    if (!releaseQueue || !clip || hasNotified) return;
    hasNotified = true;
    push.show({ kind: 'clip', conversationId: clip.conversationId });
  }

  function reconcileState() {
    const visible = lifecycle.isVisible();
    const { autoPlayLocked } = settings.state.getState();
    if (!autoPlayLocked) backgroundAudio.stop();
    // Android lets the media service start only from the foreground.
    else if (visible)
      backgroundAudio.start({ onHeartbeat: scheduler.tick, onPausedChange: setLockScreenPause });

    if (visible) {
      hasNotified = false;
      push.dismiss('clip');
      setLockScreenPause(false);
    }
    if (visible || autoPlayLocked) {
      releaseQueue?.();
      releaseQueue = null;
    } else {
      releaseQueue ??= playback.acquireQueueLock();
      notifyOfWaitingClips();
    }
    setLockScreenMetadata();
  }

  const subscriptions = [
    lifecycle.onVisibleChange(reconcileState),
    settings.state.subscribe(
      (current, previous) => current.autoPlayLocked !== previous.autoPlayLocked && reconcileState(),
    ),
    queue.state.subscribe(notifyOfWaitingClips),
    playback.state.subscribe((current, previous) => {
      // Android's notification shade can pause background audio while the app is visible.
      if (pausedFromLockScreen && !current.paused) reconcileState();
      else if (current.clip !== previous.clip || current.paused !== previous.paused)
        setLockScreenMetadata();
    }),
    device.player.onRemotePause?.(() => setLockScreenPause(true)),
    push.onReceive(({ kind }) => (hasNotified ||= kind === 'clip' && !lifecycle.isVisible())),
    push.onTap(({ kind }) => kind === 'clip' && playback.resume()),
  ];
  reconcileState();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe?.());
    backgroundAudio.stop();
    push.dismiss('clip');
  };
}
